import {getCenter, getPanel, openPanel, waitForAnimations, waitUntil} from './support/actions.mjs';
import {VIEWPORTS} from './support/browser.mjs';
import {findControlDefects} from './support/controls.mjs';
import {
  findOverlappingTiles,
  getEditorTile,
  holdAtEdge,
  liftTile,
  openLayoutEditor,
  openTileGallery,
  pressButton,
} from './support/layoutEditor.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const GRID_LABELS = [
  '3 columns, 4 rows',
  '4 columns, 4 rows',
  '4 columns, 5 rows',
  '5 columns, 5 rows',
];

const openPhone = setUpPhones();

async function openEditor(options) {
  const page = await openPhone({scenario: 'ready', ...options});
  await openLayoutEditor(page);
  return page;
}

async function releaseAt(page, {x, y}) {
  await page.mouse.move(x, y, {steps: 40});
  await waitForAnimations(page);
  await page.mouse.up();
  await waitForAnimations(page);
}

async function dragOnCanvasToFirstCell(page, label) {
  const {x, y, width, height} = await getEditorTile(page, 'Wi-Fi').boundingBox();
  await liftTile(page, label);
  await releaseAt(page, {x: x + width / 4, y: y + height / 2});
}

async function dragInListToFirstRow(page, label) {
  await pressButton(page, 'Show as list');
  await waitForAnimations(page);
  const row = await getEditorTile(page, label).boundingBox();
  const grip = {x: row.x + row.width + 24, y: row.y + row.height / 2};
  const {y} = await getCenter(getEditorTile(page, 'Wi-Fi'));
  await page.mouse.move(grip.x, grip.y);
  await page.mouse.down();
  await waitForAnimations(page);
  await releaseAt(page, {x: grip.x, y});
}

function getPanelTileBox(page, label) {
  return getPanel(page)
    .getByRole('button', {name: new RegExp(`^${label},`)})
    .boundingBox();
}

test.each([
  ['on the canvas', dragOnCanvasToFirstCell],
  ['in the list', dragInListToFirstRow],
])('the panel shows Bluetooth first and at 2×1 after a drag %s', async (_, dragToFirstSlot) => {
  const page = await openEditor();
  await dragToFirstSlot(page, 'Bluetooth');
  await page.getByRole('radiogroup', {name: 'Size of Bluetooth'}).getByText('2×1').click();
  await pressButton(page, 'Save');
  await openPanel(page);

  const bluetooth = await getPanelTileBox(page, 'Bluetooth');
  const wifi = await getPanelTileBox(page, 'Wi-Fi');
  expect(bluetooth).toEqual({...wifi, x: expect.any(Number)});
  expect(bluetooth.x).toBeLessThan(wifi.x);
});

test.each([
  ['a small screen', {viewport: VIEWPORTS.small}],
  ['a landscape screen', {viewport: VIEWPORTS.landscape}],
  ['a canvas that is scrolled', {viewport: VIEWPORTS.small, fontScale: 2}],
])('a drop hits its cell on %s', async (_description, pageOptions) => {
  const page = await openEditor(pageOptions);
  await getEditorTile(page, 'Camera').scrollIntoViewIfNeeded();
  const target = await getCenter(getEditorTile(page, 'Sound'));
  await liftTile(page, 'Camera');
  await releaseAt(page, target);

  await waitUntil(async () => {
    const {x, y} = await getCenter(getEditorTile(page, 'Camera'));
    expect(Math.hypot(x - target.x, y - target.y)).toBeLessThan(1);
  });
});

test('the other tiles move aside before the drop', async () => {
  const page = await openEditor();
  const origin = await getCenter(getEditorTile(page, 'Bluetooth'));
  const target = await getCenter(getEditorTile(page, 'Sound'));
  await liftTile(page, 'Bluetooth');
  await page.mouse.move(target.x, target.y, {steps: 12});

  await waitUntil(async () => {
    expect((await getCenter(getEditorTile(page, 'Sound'))).x).toBeCloseTo(origin.x, 0);
  });
});

test('holding a tile at the edge turns past the last page to a new one', async () => {
  const page = await openEditor();
  const center = await getCenter(getEditorTile(page, 'Brightness'));
  await liftTile(page, 'Camera');
  await holdAtEdge(page, 3);
  await releaseAt(page, center);

  await waitUntil(async () => {
    const tile = getEditorTile(page, 'Camera');
    expect(await tile.getAttribute('aria-label')).toBe('Camera, 1×1, page 3');
    expect((await getCenter(tile)).x).toBeLessThan(center.x);
    expect((await getCenter(tile)).x).toBeGreaterThan(0);
  });
});

test('the canvas opens on the page of the tile that the list edited', async () => {
  const page = await openEditor();
  await pressButton(page, 'Show as list');
  await getEditorTile(page, 'Calendar').click();
  await page.getByRole('radio', {name: '2×1'}).click();
  await pressButton(page, 'Show as grid');

  await waitUntil(async () => {
    const {x} = await getCenter(getEditorTile(page, 'Calendar'));
    expect(x).toBeLessThan(VIEWPORTS.phone.width / 2);
  });
});

test('the list scrolls to a tile that was just added', async () => {
  const page = await openEditor();
  await pressButton(page, 'Show as list');
  await openTileGallery(page);
  await pressButton(page, 'Add Alarm');

  await waitUntil(async () => {
    const row = await getCenter(getEditorTile(page, 'Alarm'));
    const toolbar = await getCenter(page.getByRole('radiogroup', {name: 'Size of Alarm'}));
    expect(row.y).toBeLessThan(toolbar.y);
  });
});

describe.each([
  ['a phone', {viewport: VIEWPORTS.phone}],
  ['a small phone', {viewport: VIEWPORTS.small}],
  ['a small phone with large text', {viewport: VIEWPORTS.small, fontScale: 2}],
  ['a phone in landscape', {viewport: VIEWPORTS.landscape}],
])('on %s', (_, options) => {
  test.each(GRID_LABELS)('the targets of %s are 48 dp and do not overlap', async gridLabel => {
    const page = await openEditor(options);
    await page.getByRole('radio', {name: gridLabel}).click();
    await waitForAnimations(page);

    expect(await findControlDefects(page)).toEqual([]);
    expect(await findOverlappingTiles(page)).toEqual([]);
  });
});

test('Next page slides the second page into the canvas', async () => {
  const page = await openEditor();
  const {x: firstColumnX} = await getEditorTile(page, 'Wi-Fi').boundingBox();

  await pressButton(page, 'Next page');

  await waitUntil(async () => {
    expect((await getEditorTile(page, 'Calendar').boundingBox()).x).toBeCloseTo(firstColumnX, 0);
  });
});

test('the app picker mounts only a window of 1,000 apps', async () => {
  const page = await openPhone({scenario: 'ready'});
  await page.evaluate(() => window.sidelight.phone.apps.installMany(1000));
  await openLayoutEditor(page);
  await openTileGallery(page);
  await page.getByRole('button', {name: /^Choose an app/}).click();
  await page.getByRole('radio', {name: 'App 0001'}).waitFor();

  expect(await page.getByRole('radio', {name: /^App \d/}).count()).toBeLessThan(60);
});
