import '@shopify/flash-list/jestSetup';
import {screen} from '@testing-library/react-native';
import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {decodeShareCode, encodeShareCode} from '../../src/domain/shareCode';
import {pressButton} from '../support/appActions';
import {dragSlider} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';
import {
  chooseMenuItem,
  createOwnTheme,
  enterText,
  getSavedThemes,
  renderEditor,
  renderGallery,
  saveAsMyTheme,
  selectOption,
} from '../support/themeActions';

const NIGHT_BLUE = createOwnTheme();
const CODE = encodeShareCode(NIGHT_BLUE);
const INVALID_CODE_TEXT = "This code isn't a valid theme";

const queryPreview = () => screen.queryByRole('img', {name: 'Panel preview: Night Blue'});

async function renderImport(options) {
  const session = await renderGallery(options);
  await pressButton('Import a theme');
  return session;
}

async function previewCode(text) {
  await enterText('Theme code', text);
  await pressButton('Preview');
}

test('a theme that is saved, shared, deleted and imported comes back identical', async () => {
  const {runtime} = await renderEditor('Frost');
  await dragSlider('Transparency', 12);
  await saveAsMyTheme('Night Blue');
  const [savedTheme] = getSavedThemes(runtime);
  await pressButton('Share');
  await pressButton('Copy code');
  await pressButton('Dismiss');
  await chooseMenuItem('Delete');

  await pressButton('Import a theme');
  await pressButton('Paste from clipboard');
  await pressButton('Save as my theme');
  await pressButton('Save');

  const [importedTheme] = getSavedThemes(runtime);
  expect(importedTheme.id).not.toBe(savedTheme.id);
  expect(getSavedThemes(runtime)).toEqual([
    {...savedTheme, id: importedTheme.id, createdAt: importedTheme.createdAt},
  ]);
});

test('the system share sheet gets the code of the theme with its edits', async () => {
  const {phone} = await renderEditor('Frost');
  await dragSlider('Blur', 5);
  phone.prompts.queueAnswer('share', true);

  await pressButton('Share');
  await pressButton('Share code');

  const [sharedText] = phone.sharing.getSharedTexts();
  expect(decodeShareCode(sharedText).theme).toMatchObject({name: 'Frost', blur: 5});
});

describe('import by paste', () => {
  test('"hello" shows the error and creates no theme', async () => {
    const {runtime} = await renderImport();

    await previewCode('hello');

    expect(screen.getByText(INVALID_CODE_TEXT)).toBeOnTheScreen();
    expect(getSavedThemes(runtime)).toEqual([]);
  });

  test('a huge clipboard is refused', async () => {
    const {phone} = await renderImport();
    phone.sharing.setClipboard(CODE.padEnd(5_000_000));

    await pressButton('Paste from clipboard');

    expect(screen.getByText(INVALID_CODE_TEXT)).toBeOnTheScreen();
  });

  test('a code inside a message is previewed and not yet saved', async () => {
    const {runtime} = await renderImport();

    await previewCode(`Try this: ${CODE} so good!`);

    expect(queryPreview()).toBeOnTheScreen();
    expect(getSavedThemes(runtime)).toEqual([]);
  });

  test('leaving the preview without saving asks first', async () => {
    await renderImport();
    await previewCode(CODE);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a theme with the same name is not overwritten', async () => {
    const existingTheme = createOwnTheme({blur: 1});
    const {runtime} = await renderImport({data: {themes: [existingTheme]}});
    await previewCode(CODE);

    await saveAsMyTheme('Night Blue');

    expect(getSavedThemes(runtime)).toHaveLength(2);
    expect(getSavedThemes(runtime)).toContainEqual(existingTheme);
  });

  test('a premium theme stays locked even when its code says it is free', async () => {
    const premiumTheme = BUILT_IN_THEMES.find(theme => theme.premium);
    await renderImport();
    await previewCode(encodeShareCode({...premiumTheme, premium: false}));

    await pressButton('Apply');

    expect(screen.getByRole('heading', {name: 'Sidelight Pro'})).toBeOnTheScreen();
  });

  test('a theme with unreadable text gets the warning', async () => {
    await renderImport();

    await previewCode(encodeShareCode(createOwnTheme({textColor: '#202040'})));

    expect(screen.getByText('Text may be hard to read')).toBeOnTheScreen();
  });
});

describe('import by camera', () => {
  async function renderCamera() {
    const session = await renderImport({isReady: true});
    await selectOption('Use camera');
    return session;
  }

  test("a theme's code opens its preview and releases the camera", async () => {
    const {phone} = await renderCamera();

    await runAndSettle(() => phone.qrCodes.showCode(CODE));

    expect(queryPreview()).toBeOnTheScreen();
    expect(phone.qrCodes.isCameraActive()).toBe(false);
  });

  test('another code shows the error and scanning continues', async () => {
    const {phone} = await renderCamera();

    await runAndSettle(() => phone.qrCodes.showCode('hello'));

    expect(screen.getByText(INVALID_CODE_TEXT)).toBeOnTheScreen();
    expect(phone.qrCodes.isCameraActive()).toBe(true);
  });
});

describe('import from a picture', () => {
  async function scanPicture(phone, qrCodes) {
    phone.prompts.queueAnswer('gallery', phone.gallery.addPicture({qrCodes}));
    await pressButton('Scan a picture');
  }

  test("finds the theme's code among other codes", async () => {
    const {phone} = await renderImport();

    await scanPicture(phone, ['hello', CODE]);

    expect(queryPreview()).toBeOnTheScreen();
  });

  test('shows the error when no code is a theme', async () => {
    const {phone} = await renderImport();

    await scanPicture(phone, ['hello']);

    expect(screen.getByText(INVALID_CODE_TEXT)).toBeOnTheScreen();
  });
});
