// Usage: npm run screenshots -- [name-filter...] [--variant name]... [--output directory]
//
// Each file in scripts/scenes/ exports `scenes`, an array of {name, scenario?, device?, run?(page)}.
// A scene is written to <output>/<variant>/<file>-<name>.png, and a contact sheet of each file's
// scenes to <output>/<file>-<variant>.png. A filter matches any part of `<file>-<name>`. The
// variants `large-text` and `tablet` are rendered only on request.
import {readdir} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {basename, join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {launchBrowser, VIEWPORTS} from '../test/e2e/support/browser.mjs';
import {inspectScene} from '../test/e2e/support/inspectScene.mjs';
import {startPreviewServer} from '../test/e2e/support/startPreviewServer.mjs';
import {writeContactSheet} from './contactSheet.mjs';

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url);
const SCENE_TIMEOUT_MS = 120_000;

const DEFAULT_VARIANTS = {
  light: {viewport: VIEWPORTS.phone, colorScheme: 'light'},
  dark: {viewport: VIEWPORTS.phone, colorScheme: 'dark'},
  'small-light': {viewport: VIEWPORTS.small, colorScheme: 'light'},
  'small-dark': {viewport: VIEWPORTS.small, colorScheme: 'dark'},
  'landscape-light': {viewport: VIEWPORTS.landscape, colorScheme: 'light'},
  'landscape-dark': {viewport: VIEWPORTS.landscape, colorScheme: 'dark'},
};

const VARIANTS = {
  ...DEFAULT_VARIANTS,
  // The panel limits its own text to font scale 1.3.
  'large-text': {viewport: VIEWPORTS.phone, colorScheme: 'light', fontScale: 2},
  tablet: {viewport: VIEWPORTS.tablet, colorScheme: 'dark'},
};

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      variant: {type: 'string', multiple: true, default: Object.keys(DEFAULT_VARIANTS)},
      output: {type: 'string', default: 'screenshots'},
    },
  });
  const unknownVariant = values.variant.find(name => !Object.hasOwn(VARIANTS, name));
  if (unknownVariant !== undefined) {
    throw new Error(
      `Unknown --variant "${unknownVariant}". Expected one of: ${Object.keys(VARIANTS).join(', ')}`,
    );
  }
  return {filters: positionals, variantNames: values.variant, outputDirectory: values.output};
}

async function loadFeatures(filters) {
  const features = [];
  for (const fileName of (await readdir(SCENE_DIRECTORY)).filter(name => name.endsWith('.mjs'))) {
    const featureName = basename(fileName, '.mjs');
    const {scenes} = await import(new URL(fileName, SCENE_DIRECTORY));
    const matchingScenes = scenes
      .map(scene => ({...scene, name: `${featureName}-${scene.name}`}))
      .filter(({name}) => filters.length === 0 || filters.some(filter => name.includes(filter)));
    if (matchingScenes.length > 0) {
      features.push({name: featureName, scenes: matchingScenes});
    }
  }
  if (features.length === 0) {
    throw new Error(`No scene name contains any of: ${filters.join(', ')}`);
  }
  return features;
}

/** Chromium's renderer can hang, and Playwright's `evaluate` has no timeout. */
async function rejectAfterTimeout() {
  await sleep(SCENE_TIMEOUT_MS, null, {ref: false});
  throw new Error(`The page did not finish within ${SCENE_TIMEOUT_MS} ms`);
}

function captureScene(browser, previewUrl, scene, variant, outputPath) {
  const capture = inspectScene(
    browser,
    previewUrl,
    scene,
    {deviceScaleFactor: 2, ...variant},
    page => page.screenshot({path: outputPath, animations: 'disabled'}),
  );
  return Promise.race([capture, rejectAfterTimeout()]);
}

/** A scene that fails is reported and sets the exit code; the other scenes are still captured. */
async function captureFeature(browser, previewUrl, feature, variantName, outputDirectory) {
  const variant = VARIANTS[variantName];
  const screenshots = [];
  for (const scene of feature.scenes) {
    const outputPath = join(outputDirectory, variantName, `${scene.name}.png`);
    try {
      const png = await captureScene(browser, previewUrl, scene, variant, outputPath);
      screenshots.push({name: scene.name, png});
    } catch (error) {
      console.error(`Scene ${scene.name} failed in variant ${variantName}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  if (screenshots.length > 0) {
    const sheetPath = join(outputDirectory, `${feature.name}-${variantName}.png`);
    await writeContactSheet(browser, screenshots, variant.viewport, sheetPath);
    console.log(`${sheetPath} (${screenshots.length} of ${feature.scenes.length} scenes)`);
  }
}

const {filters, variantNames, outputDirectory} = parseOptions();
const features = await loadFeatures(filters);
const browser = await launchBrowser();
const server = await startPreviewServer();
const pendingJobs = features.flatMap(feature =>
  variantNames.map(variantName => ({feature, variantName})),
);

async function runPendingJobs() {
  while (pendingJobs.length > 0) {
    const {feature, variantName} = pendingJobs.shift();
    await captureFeature(browser, server.url, feature, variantName, outputDirectory);
  }
}

try {
  await Promise.all(Array.from({length: availableParallelism()}, runPendingJobs));
} finally {
  await browser.close();
  await server.close();
}
