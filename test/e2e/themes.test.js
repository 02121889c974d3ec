import jsQR from 'jsqr';
import {dragPointer, getCenter, waitForAnimations, waitUntil} from './support/actions.mjs';
import {VIEWPORTS} from './support/browser.mjs';
import {findControlDefects} from './support/controls.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();
const selectOption = (page, name) => page.getByRole('radio', {name, exact: true}).click();
const getPreview = page => page.getByRole('img', {name: /^Panel preview/}).last();
const getSavedThemes = page =>
  page.evaluate(() => window.sidelight.runtime.dataStore.getState().themes);

async function openFrostEditor(options) {
  const page = await openPhone({scenario: 'ready', ...options});
  await page.getByRole('tab', {name: 'Themes'}).click();
  await pressButton(page, 'Frost, active');
  await waitForAnimations(page);
  return page;
}

async function openAccentPicker(page) {
  await selectOption(page, 'Colors');
  await pressButton(page, /^Accent color/);
}

async function saveAsMyTheme(page, name) {
  await pressButton(page, 'Save as my theme');
  await page.getByLabel('Theme name').fill(name);
  await pressButton(page, 'Save');
}

/** Decodes the pixels that Chromium draws for the share sheet's QR code. */
async function scanSharedQrCode(page) {
  await pressButton(page, 'Share');
  await waitForAnimations(page);
  const png = await page.getByRole('img', {name: 'Theme QR code'}).screenshot();
  const {pixels, width, height} = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const {data} = context.getImageData(0, 0, image.width, image.height);
    return {pixels: data, width: image.width, height: image.height};
  }, png.toString('base64'));
  return jsQR(pixels, width, height)?.data;
}

test('a deleted theme comes back identical from its rendered QR code', async () => {
  const page = await openFrostEditor({deviceScaleFactor: 2});
  await openAccentPicker(page);
  await selectOption(page, 'Orange');
  await saveAsMyTheme(page, 'Night Blue');
  const [savedTheme] = await getSavedThemes(page);
  const code = await scanSharedQrCode(page);
  await page.keyboard.press('Escape');
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');

  await pressButton(page, 'Import a theme');
  await page.getByLabel('Theme code').fill(code);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save as my theme');
  await pressButton(page, 'Save');

  expect(await getSavedThemes(page)).toEqual([
    {...savedTheme, id: expect.any(String), createdAt: expect.any(String)},
  ]);
});

test('the QR code of a theme with a 30-emoji name decodes on a small phone', async () => {
  const page = await openFrostEditor({viewport: VIEWPORTS.small, deviceScaleFactor: 3});
  await saveAsMyTheme(page, '👨‍👩‍👧‍👦'.repeat(30));

  const scannedCode = await scanSharedQrCode(page);

  expect(scannedCode).toBe(await page.getByText(/^CC1\./).textContent());
});

test('a drag past the corner of the shade area selects the pure hue', async () => {
  const page = await openFrostEditor();
  await openAccentPicker(page);
  const saturation = page.getByRole('slider', {name: 'Saturation'});

  await dragPointer(page, await getCenter(saturation), {x: VIEWPORTS.phone.width - 20, y: 200});

  expect(await page.getByLabel('Accent color').inputValue()).toBe('#FF0000');
});

test('the preview follows a drag before the finger lifts', async () => {
  const page = await openFrostEditor();
  const previousMarkup = await getPreview(page).innerHTML();
  const start = await getCenter(page.getByRole('slider', {name: 'Transparency'}));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 60, start.y, {steps: 4});

  await waitUntil(async () => expect(await getPreview(page).innerHTML()).not.toBe(previousMarkup));
});

test.each(Object.keys(VIEWPORTS))(
  'the preview stays in view beside the last control in the %s viewport',
  async viewportName => {
    const viewport = VIEWPORTS[viewportName];
    const page = await openFrostEditor({viewport});

    await page.getByRole('slider', {name: 'Blur'}).scrollIntoViewIfNeeded();

    const {y, height} = await getPreview(page).boundingBox();
    expect(height).toBeGreaterThan(150);
    expect(y).toBeGreaterThan(0);
    expect(y + height).toBeLessThan(viewport.height);
  },
);

test('the color picker has 48 dp targets on a small phone', async () => {
  const page = await openFrostEditor({viewport: VIEWPORTS.small});

  await openAccentPicker(page);

  expect(await findControlDefects(page)).toEqual([]);
});

test('the Blur slider is in view without scrolling in landscape', async () => {
  const page = await openFrostEditor({viewport: VIEWPORTS.landscape});

  const slider = await getCenter(page.getByRole('slider', {name: 'Blur'}));

  const preview = await getPreview(page).boundingBox();
  expect(slider.y).toBeLessThan(preview.y + preview.height);
});
