import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {launchBrowser, VIEWPORTS} from './support/browser.mjs';
import {findClippedPanelLabels, findControlDefects} from './support/controls.mjs';
import {inspectScene} from './support/inspectScene.mjs';

const SCENE_DIRECTORY = join(__dirname, '../../scripts/scenes');

const scenes = readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
  require(join(SCENE_DIRECTORY, fileName)).scenes.map(scene => [
    `${basename(fileName, '.mjs')}-${scene.name}`,
    scene,
  ]),
);
const panelScenes = scenes.filter(([, scene]) => scene.scenario === 'panel');

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

function inspectAtSize(scene, viewport, inspect) {
  return inspectScene(browser, process.env.PREVIEW_URL, scene, {viewport}, inspect);
}

test.concurrent.each(scenes)(
  'every control in %s has a role, a label and a 48 dp target',
  async (_name, scene) => {
    expect(await inspectAtSize(scene, VIEWPORTS.phone, findControlDefects)).toEqual([]);
  },
);

test.concurrent.each(panelScenes)('no label in %s is clipped at 320 dp', async (_name, scene) => {
  expect(await inspectAtSize(scene, VIEWPORTS.small, findClippedPanelLabels)).toEqual([]);
});
