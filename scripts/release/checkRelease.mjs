import {execFile} from 'node:child_process';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {buildBundle, PROJECT_DIRECTORY} from './buildBundle.mjs';
import {findAppOnlyModules} from './findAppOnlyModules.mjs';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getMegabytes = path => statSync(path).size / 1e6;

/** Uses the flags of React Native's Gradle plugin. */
async function compileBytecode(bundlePath) {
  const directory = join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
  const outputPath = `${bundlePath}.hbc`;
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map', '-out', outputPath];
  await promisify(execFile)(join(directory, HERMESC_PATHS[process.platform]), [
    ...flags,
    bundlePath,
  ]);
  return outputPath;
}

/** Builds both release bundles into build/ and returns the rows for `printResults`. */
export async function checkRelease() {
  const appBundle = await buildBundle({entry: 'index.js', name: 'app'});
  const [bytecodePath, panelBundle] = await Promise.all([
    compileBytecode(appBundle.path),
    buildBundle({entry: 'src/panel/PanelRoot.tsx', name: 'panel', isMinified: true}),
  ]);
  const appOnlyPaths = findAppOnlyModules(appBundle);
  return [
    {name: 'Whole app, Hermes bytecode', value: getMegabytes(bytecodePath), unit: 'MB', max: 4.5},
    {name: 'PanelRoot.tsx, minified', value: getMegabytes(panelBundle.path), unit: 'MB', max: 1.8},
    {
      name: 'App-only modules evaluated by the panel and the task',
      value: appOnlyPaths.length,
      max: 0,
      note: appOnlyPaths.slice(0, 3).join(', '),
    },
  ];
}
