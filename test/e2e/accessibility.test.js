import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {waitForAnimations} from './support/actions.mjs';
import {launchBrowser, VIEWPORTS} from './support/browser.mjs';
import {findClippedPanelLabels, findControlDefects} from './support/controls.mjs';
import {inspectScene} from './support/inspectScene.mjs';
import {findPanelTargetDefects} from './support/panelTargets.mjs';

const SCENE_DIRECTORY = join(__dirname, '../../scripts/scenes');

const scenes = readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
  require(join(SCENE_DIRECTORY, fileName)).scenes.map(scene => [
    `${basename(fileName, '.mjs')}-${scene.name}`,
    scene,
  ]),
);
const panelScenes = scenes.filter(([, scene]) => scene.scenario === 'panel');
const appScenes = scenes.filter(([, scene]) => scene.scenario !== 'panel');

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

function inspectOnPhone(scene, inspect) {
  return inspectScene(
    browser,
    process.env.PREVIEW_URL,
    scene,
    {viewport: VIEWPORTS.phone},
    inspect,
  );
}

test.concurrent.each(appScenes)(
  'every control in %s has a role, a label and a 48 dp target',
  async (_name, scene) => {
    expect(await inspectOnPhone(scene, findControlDefects)).toEqual([]);
  },
);

/** Resizes the page, which costs far less than a visit for each size. */
async function findPanelDefectsAtEverySize(page) {
  const defects = [];
  for (const name of ['phone', 'small', 'landscape']) {
    await page.setViewportSize(VIEWPORTS[name]);
    await waitForAnimations(page);
    const messages = [
      ...(await findControlDefects(page)),
      ...(await findPanelTargetDefects(page)),
      ...(await findClippedPanelLabels(page)),
    ];
    defects.push(...messages.map(message => `${name}: ${message}`));
  }
  return defects;
}

test.concurrent.each(panelScenes)(
  '%s has labeled, separate 48 dp targets and no clipped text at 360 dp, 320 dp and in landscape',
  async (_name, scene) => {
    expect(await inspectOnPhone(scene, findPanelDefectsAtEverySize)).toEqual([]);
  },
);
