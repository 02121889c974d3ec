import {getCenter, waitForAnimations} from '../../test/e2e/support/actions.mjs';
import {
  getEditorTile,
  holdAtEdge,
  liftTile,
  openLayoutEditor,
  openTileGallery,
  pressButton,
} from '../../test/e2e/support/layoutEditor.mjs';

function createScene(name, run, setUp) {
  return {
    name,
    scenario: 'ready',
    async run(page) {
      if (setUp) {
        await page.evaluate(setUp);
      }
      await openLayoutEditor(page);
      await run?.(page);
    },
  };
}

async function searchGallery(page, query) {
  await openTileGallery(page);
  await page.getByRole('searchbox').fill(query);
}

async function openAppPicker(page) {
  await openTileGallery(page);
  await page.getByRole('button', {name: /^Choose an app/}).click();
}

export const scenes = [
  createScene('canvas'),
  createScene('selected', page => getEditorTile(page, 'Flashlight').click()),
  createScene('dragging', async page => {
    const {x, y} = await getCenter(getEditorTile(page, 'Flashlight'));
    await liftTile(page, 'Bluetooth');
    await page.mouse.move(x + 20, y + 20, {steps: 10});
  }),
  createScene('new-page', async page => {
    await liftTile(page, 'Camera');
    await holdAtEdge(page, 3);
  }),
  createScene('five-columns', page => page.getByRole('radio', {name: '5 columns'}).click()),
  createScene('removed', async page => {
    await page.getByRole('radio', {name: '3 columns'}).click();
    await waitForAnimations(page);
    await getEditorTile(page, 'Music').click();
    await pressButton(page, 'Remove Music');
  }),
  createScene('long-name', async page => {
    await getEditorTile(page, 'Do Not Disturb').click();
    await pressButton(page, 'Remove Do Not Disturb');
  }),
  createScene('save-failed', async page => {
    await page.getByRole('radio', {name: '5 columns'}).click();
    await page.evaluate(() => window.sidelight.phone.keyValueStore.throwAfterWrites(0));
    await pressButton(page, 'Save');
  }),
  createScene('list', async page => {
    await pressButton(page, 'Show as list');
    await waitForAnimations(page);
    await getEditorTile(page, 'Music').click();
  }),
  createScene('list-added', async page => {
    await pressButton(page, 'Show as list');
    await openTileGallery(page);
    await pressButton(page, 'Add Alarm');
  }),
  createScene('opening', page => pressButton(page, 'Position & animation')),
  createScene('gallery', openTileGallery),
  createScene('gallery-search', page => searchGallery(page, 'cl')),
  createScene('gallery-no-match', page => searchGallery(page, 'zzz')),
  createScene('app-picker', openAppPicker),
  createScene('app-picker-loading', openAppPicker, () => {
    window.sidelight.phone.faults.hold('apps', 'listApps');
  }),
  createScene('app-picker-error', openAppPicker, () => {
    window.sidelight.phone.faults.inject('apps', 'listApps', 'unavailable');
  }),
  createScene('discard', async page => {
    await page.getByRole('radio', {name: '5 columns'}).click();
    await pressButton(page, 'Cancel');
  }),
  createScene('empty', undefined, () => {
    const {dataStore} = window.sidelight.runtime;
    dataStore.commit({layout: {...dataStore.getState().layout, tiles: []}});
  }),
];
