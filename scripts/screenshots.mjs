// Usage: npm run screenshots -- [name-filter...] [--variant name]... [--output directory]
//
// Each file in scripts/scenes/ exports `scenes`, an array of {name, scenario?, device?, run?(page)}.
// A scene is written to <output>/<variant>/<file>-<name>.png, and a contact sheet of each file's
// scenes to <output>/<file>-<variant>.png. A filter matches any part of `<file>-<name>`.
import {readdir} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {parseArgs} from 'node:util';
import {waitForAnimations} from '../test/e2e/support/actions.mjs';
import {
  closePhonePage,
  launchBrowser,
  openPhonePage,
  VIEWPORTS,
} from '../test/e2e/support/browser.mjs';
import {startPreviewServer} from '../test/e2e/support/startPreviewServer.mjs';
import {writeContactSheet} from './contactSheet.mjs';

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url);

const VARIANTS = {
  light: {viewport: VIEWPORTS.phone, colorScheme: 'light'},
  dark: {viewport: VIEWPORTS.phone, colorScheme: 'dark'},
  'small-light': {viewport: VIEWPORTS.small, colorScheme: 'light'},
  'small-dark': {viewport: VIEWPORTS.small, colorScheme: 'dark'},
  'landscape-light': {viewport: VIEWPORTS.landscape, colorScheme: 'light'},
  'landscape-dark': {viewport: VIEWPORTS.landscape, colorScheme: 'dark'},
};

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      variant: {type: 'string', multiple: true, default: Object.keys(VARIANTS)},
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

async function captureScene(browser, previewUrl, {scenario, device, run}, variant, outputPath) {
  const options = {scenario, device, deviceScaleFactor: 2, ...variant};
  const page = await openPhonePage(browser, previewUrl, options);
  try {
    await waitForAnimations(page);
    await run?.(page);
    await waitForAnimations(page);
    return await page.screenshot({path: outputPath, animations: 'disabled'});
  } finally {
    await closePhonePage(page);
  }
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
try {
  for (const feature of features) {
    for (const variantName of variantNames) {
      await captureFeature(browser, server.url, feature, variantName, outputDirectory);
    }
  }
} finally {
  await browser.close();
  await server.close();
}
