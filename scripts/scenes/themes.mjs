import {waitForAnimations} from '../../test/e2e/support/actions.mjs';

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();
const selectOption = (page, name) => page.getByRole('radio', {name, exact: true}).click();
const pressMatch = (page, pattern) => page.getByRole('button', {name: pattern}).click();

const LONGEST_NAME = 'Wonderful Warm Morning Meadows';

const openGallery = page => page.getByRole('tab', {name: 'Themes'}).click();

async function openFilter(page, filterName) {
  await openGallery(page);
  await selectOption(page, filterName);
}

async function openEditor(page, filterName = 'Glass', themeName = 'Frost') {
  await openFilter(page, filterName);
  await pressMatch(page, new RegExp(`^${themeName}`));
  await waitForAnimations(page);
}

async function openColorPicker(page, title) {
  await openEditor(page, 'Neon', 'Voltage');
  await selectOption(page, 'Colors');
  await pressMatch(page, new RegExp(`^${title}`));
}

async function saveTheme(page, name) {
  await openEditor(page, 'Glass', 'Lagoon');
  await pressButton(page, 'Save as my theme');
  await page.getByLabel('Theme name').fill(name);
  await pressButton(page, 'Save');
}

/** In landscape and on a tablet the preview cannot grow, and has no button. */
async function enlargePreview(page) {
  const button = page.getByRole('button', {name: 'Enlarge preview'});
  if (await button.isVisible()) {
    await button.click();
  }
}

async function openImport(page) {
  await openGallery(page);
  await pressButton(page, 'Import a theme');
}

/** Runs `steps` in order. */
function createScene(name, ...steps) {
  async function run(page) {
    for (const step of steps) {
      await step(page);
    }
  }
  return {name, scenario: 'ready', run};
}

export const scenes = [
  createScene('gallery', openGallery),
  createScene('gallery-cute', page => openFilter(page, 'Cute')),
  createScene('gallery-dynamic', page => openFilter(page, 'Dynamic')),
  createScene('gallery-empty', page => openFilter(page, 'My themes')),
  createScene('editor', openEditor),
  {...createScene('editor-no-blur', openEditor), device: 'basic-26'},
  createScene(
    'editor-shape-locked',
    page => openEditor(page, 'Gradient', 'Hyperspace'),
    page => selectOption(page, 'Shape'),
  ),
  createScene(
    'editor-colors',
    page => openEditor(page, 'Cute', 'Mochi'),
    page => selectOption(page, 'Colors'),
  ),
  createScene(
    'editor-image',
    page => openEditor(page, 'Minimal', 'Graphite'),
    page => selectOption(page, 'Image'),
    page => pressButton(page, 'Sunset'),
  ),
  createScene('editor-enlarged', openEditor, enlargePreview),
  createScene('picker', page => openColorPicker(page, 'Accent color')),
  createScene(
    'picker-unreadable',
    page => openColorPicker(page, 'Text color'),
    page => page.getByLabel('Text color').fill('#35509A'),
  ),
  createScene(
    'picker-invalid',
    page => openColorPicker(page, 'Accent color'),
    page => page.getByLabel('Accent color').fill('teal?'),
    page => page.getByLabel('Accent color').blur(),
  ),
  createScene(
    'name-invalid',
    openEditor,
    page => pressButton(page, 'Save as my theme'),
    page => page.getByLabel('Theme name').fill(`${LONGEST_NAME} in May`),
    page => pressButton(page, 'Save'),
  ),
  createScene('saved-long-name', page => saveTheme(page, LONGEST_NAME)),
  createScene('name', openEditor, page => pressButton(page, 'Save as my theme')),
  createScene(
    'menu',
    page => saveTheme(page, 'Night Blue'),
    page => pressButton(page, 'More options'),
  ),
  createScene('share', openEditor, page => pressButton(page, 'Share')),
  createScene('import', openImport),
  createScene(
    'import-invalid',
    openImport,
    page => page.getByLabel('Theme code').fill('hello'),
    page => pressButton(page, 'Preview'),
  ),
  createScene('import-camera', openImport, page => selectOption(page, 'Use camera')),
  createScene(
    'import-no-camera',
    page => page.evaluate(() => window.sidelight.phone.qrCodes.setHasCamera(false)),
    openImport,
    page => selectOption(page, 'Use camera'),
  ),
];
