import {transformSync} from '@babel/core';
import {inlineRequiresPlugin} from 'metro-transform-plugins';
import metroConfig from '../../metro.config';
import {listImportedFiles, listImportSources, readSource} from '../support/importGraph';
import {ROOT_DIRECTORY} from './readProject';

// Worklets is not listed: MMKV's Nitro runtime loads it at every start, whatever the app imports.
const APP_ONLY_LIBRARY =
  /^@react-navigation|^@shopify|blur$|^react-native-(draggable|gesture|nitro-image|reanimated|screens|vision)/;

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
    .filter(path => listImportSources(path).some(isAppOnly))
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
