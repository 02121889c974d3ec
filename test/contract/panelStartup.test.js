import {transformSync} from '@babel/core';
import {inlineRequiresPlugin} from 'metro-transform-plugins';
import {existsSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import metroConfig from '../../metro.config';
import {findCaptures, ROOT_DIRECTORY} from './readProject';

// Worklets is not listed: MMKV's Nitro runtime loads it at every start, whatever the app imports.
const APP_ONLY_LIBRARY =
  /^@react-navigation|^@shopify|blur$|^react-native-(draggable|gesture|nitro-image|reanimated|screens|vision)/;
const IMPORT_SOURCE = /^(?:import|export) (?!type )[^;]*?'([^']+)';$/gm;

function readSource(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

function resolveImport(importerPath, source) {
  return ['.ts', '.tsx', '']
    .map(extension => join(dirname(importerPath), source + extension))
    .find(path => existsSync(join(ROOT_DIRECTORY, path)));
}

/** Follows `import` statements, and so not the `require` calls with which index.js loads a root. */
function listImportedFiles(entryPaths) {
  const paths = new Set(entryPaths);
  for (const path of paths) {
    findCaptures(readSource(path), IMPORT_SOURCE)
      .filter(source => source.startsWith('.'))
      .forEach(source => paths.add(resolveImport(path, source)));
  }
  return [...paths];
}

/** The modules that evaluating the file evaluates, once Metro has inlined its requires. */
function listEagerRequires(path) {
  const {code} = transformSync(readSource(path), {cwd: ROOT_DIRECTORY, filename: path});
  const sources = [];
  const collectRequires = {
    visitor: {
      CallExpression(call) {
        if (call.node.callee.name === 'require' && !call.getFunctionParent()) {
          sources.push(call.node.arguments[0].value);
        }
      },
    },
  };
  const inlined = transformSync(code, {configFile: false, plugins: [inlineRequiresPlugin]});
  transformSync(inlined.code, {configFile: false, plugins: [collectRequires]});
  return sources;
}

function listEagerAppLibraries(paths) {
  const isAppOnly = source => APP_ONLY_LIBRARY.test(source);
  return paths
    .filter(path => findCaptures(readSource(path), IMPORT_SOURCE).some(isAppOnly))
    .flatMap(listEagerRequires)
    .filter(isAppOnly);
}

const panelFiles = listImportedFiles(['index.js', 'src/panel/PanelRoot.tsx']);

test('the panel and the headless task import no screen and no navigator', () => {
  expect(panelFiles.filter(path => /^src\/(App\.|screens|navigation)/.test(path))).toEqual([]);
});

test('the panel and the headless task evaluate no library that only the app needs', () => {
  expect(listEagerAppLibraries(panelFiles)).toEqual([]);
});

test('the same check finds such libraries in the app', () => {
  expect(listEagerAppLibraries(listImportedFiles(['src/App.tsx']))).not.toEqual([]);
});

test('Metro inlines requires, as the check assumes', async () => {
  const {transform} = await metroConfig.transformer.getTransformOptions();

  expect(transform.inlineRequires).toBe(true);
});
