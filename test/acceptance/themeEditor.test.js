import '@shopify/flash-list/jestSetup';
import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_THEME} from '../../src/domain/builtInThemes';
import {isThemeReadable} from '../../src/domain/themes/themeContrast';
import {getActiveTheme} from '../../src/services/activeTheme';
import {installBackButton, pressButton} from '../support/appActions';
import {dragSlider, getSlider} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';
import {
  chooseMenuItem,
  createOwnTheme,
  enterText,
  getActiveThemeId,
  getSavedThemes,
  openTheme,
  renderEditor,
  renderGallery,
  saveAsMyTheme,
  selectOption,
} from '../support/themeActions';

const NIGHT_BLUE = createOwnTheme();
const WITH_NIGHT_BLUE = {data: {themes: [NIGHT_BLUE]}};

async function openColorPicker(title) {
  await selectOption('Colors');
  await pressButton(new RegExp(`^${title}`));
}

describe('Apply', () => {
  test('activates an unedited built-in theme without copying it', async () => {
    const {runtime} = await renderEditor('Voltage');

    await pressButton('Apply');

    expect(screen.getByRole('button', {name: 'Voltage, active'})).toBeOnTheScreen();
    expect(getSavedThemes(runtime)).toEqual([]);
  });

  test('saves an edited built-in theme as a copy and activates the copy', async () => {
    const {runtime} = await renderEditor('Frost');
    await dragSlider('Blur', 5);

    await pressButton('Apply');
    await pressButton('Save and apply');

    expect(getActiveTheme(runtime)).toMatchObject({name: 'My Frost', blur: 5, builtIn: false});
  });

  test('updates and activates an edited theme of the user', async () => {
    const {runtime} = await renderEditor('Night Blue', WITH_NIGHT_BLUE);
    await dragSlider('Blur', 5);

    await pressButton('Apply');

    expect(getSavedThemes(runtime)).toEqual([{...NIGHT_BLUE, blur: 5}]);
    expect(getActiveThemeId(runtime)).toBe(NIGHT_BLUE.id);
  });

  test('keeps Dynamic following the wallpaper', async () => {
    const {phone, runtime} = await renderEditor('Dynamic');
    await pressButton('Apply');
    const previousAccent = getActiveTheme(runtime).accent;

    await runAndSettle(() => phone.wallpaper.setColors(['#1E8A3C']));

    expect(getActiveTheme(runtime).accent).not.toBe(previousAccent);
  });

  test('turns an edit of Dynamic into a fixed theme', async () => {
    const {phone, runtime} = await renderEditor('Dynamic');
    await dragSlider('Blur', 5);
    await pressButton('Apply');
    await pressButton('Save and apply');
    const appliedTheme = getActiveTheme(runtime);

    await runAndSettle(() => phone.wallpaper.setColors(['#1E8A3C']));

    expect(getActiveTheme(runtime)).toEqual({...appliedTheme, dynamic: false});
  });
});

describe('a locked theme', () => {
  const queryProScreen = () => screen.queryByRole('heading', {name: 'Sidelight Pro'});

  async function renderLockedEditor() {
    const session = await renderGallery();
    await selectOption('Neon');
    await openTheme('Outrun');
    return session;
  }

  test('leads to Pro on Apply', async () => {
    const {runtime} = await renderLockedEditor();

    await pressButton('Apply');

    expect(queryProScreen()).toBeOnTheScreen();
    expect(getActiveThemeId(runtime)).toBe(DEFAULT_THEME.id);
  });

  test('stays locked as a saved copy', async () => {
    await renderLockedEditor();
    await saveAsMyTheme('Mine');

    await pressButton('Apply');

    expect(queryProScreen()).toBeOnTheScreen();
  });

  test('keeps its edits through the purchase', async () => {
    const {phone, runtime} = await renderLockedEditor();
    await dragSlider('Blur', 5);
    await pressButton('Apply');
    phone.prompts.queueAnswer('purchase', 'success');
    await pressButton(/^Buy/);
    await pressButton('Done');

    await pressButton('Apply');
    await pressButton('Save and apply');

    expect(getActiveTheme(runtime)).toMatchObject({name: 'My Outrun', blur: 5});
  });
});

describe('saving', () => {
  test('a drag writes nothing to storage', async () => {
    const {phone} = await renderEditor('Night Blue', WITH_NIGHT_BLUE);
    const writeCount = phone.keyValueStore.getWriteCount();

    await dragSlider('Transparency', 10, 20, 30);

    expect(phone.keyValueStore.getWriteCount()).toBe(writeCount);
  });

  test('the shape, the corner radius and the style are saved', async () => {
    const {runtime} = await renderEditor('Frost');
    await selectOption('Shape');
    await selectOption('Square');
    await dragSlider('Corner radius', 40);
    await selectOption('Colors');
    await selectOption('Neon');

    await saveAsMyTheme('Boxy');

    expect(getSavedThemes(runtime)).toMatchObject([
      {tileShape: 'square', cornerRadius: 40, style: 'neon'},
    ]);
  });

  test('a name of 30 emoji is accepted', async () => {
    const {runtime} = await renderEditor('Frost');

    await saveAsMyTheme('👩‍🚀'.repeat(30));

    expect(getSavedThemes(runtime)).toMatchObject([{name: '👩‍🚀'.repeat(30)}]);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('the name "%s" is refused with "%s"', async (name, message) => {
    const {runtime} = await renderEditor('Frost');

    await saveAsMyTheme(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSavedThemes(runtime)).toEqual([]);
  });

  test('a failed save is shown and keeps the typed name', async () => {
    const {phone} = await renderEditor('Frost');
    phone.keyValueStore.throwAfterWrites(0);

    await saveAsMyTheme('Mine');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Theme name')).toHaveDisplayValue('Mine');
  });

  test('a copy leaves its original unchanged', async () => {
    const {runtime} = await renderEditor('Night Blue', WITH_NIGHT_BLUE);
    await dragSlider('Blur', 5);

    await chooseMenuItem('Save as a copy');
    await pressButton('Save');

    expect(getSavedThemes(runtime)).toHaveLength(2);
    expect(getSavedThemes(runtime)).toContainEqual(NIGHT_BLUE);
  });

  test('a rename neither saves nor loses the other edits', async () => {
    const {runtime} = await renderEditor('Night Blue', WITH_NIGHT_BLUE);
    await dragSlider('Blur', 5);

    await chooseMenuItem('Rename');
    await enterText('Theme name', '夜');
    await pressButton('Rename');

    expect(getSavedThemes(runtime)).toEqual([{...NIGHT_BLUE, name: '夜'}]);
    expect(getSlider('Blur')).toHaveAccessibilityValue({text: '5'});
  });
});

describe('leaving', () => {
  test('asks first when there are edits', async () => {
    await renderEditor('Frost');
    await dragSlider('Blur', 5);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('does not ask once the edits are saved', async () => {
    await renderEditor('Night Blue', WITH_NIGHT_BLUE);
    await dragSlider('Blur', 5);
    await pressButton('Save changes');

    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Themes'})).toBeOnTheScreen();
  });
});

describe('deleting the active theme', () => {
  const options = {...WITH_NIGHT_BLUE, settings: {activeThemeId: NIGHT_BLUE.id}};

  test('activates the default theme', async () => {
    const {runtime} = await renderEditor('Night Blue', options);

    await chooseMenuItem('Delete');

    expect(getSavedThemes(runtime)).toEqual([]);
    expect(getActiveThemeId(runtime)).toBe(DEFAULT_THEME.id);
  });

  test('is reverted by Undo', async () => {
    const {runtime} = await renderEditor('Night Blue', options);
    await chooseMenuItem('Delete');

    await pressButton('Undo');

    expect(getActiveTheme(runtime)).toEqual(NIGHT_BLUE);
  });
});

describe('the color picker', () => {
  test('takes a pasted hex color', async () => {
    const {runtime} = await renderEditor('Frost');
    await openColorPicker('Accent color');

    await enterText('Accent color', ' 3d9bff ');
    await saveAsMyTheme('Mine');

    expect(getSavedThemes(runtime)).toMatchObject([{accent: '#3D9BFF'}]);
  });

  test('explains text that is not a color', async () => {
    await renderEditor('Frost');
    await openColorPicker('Accent color');

    await enterText('Accent color', 'blue');
    await fireEvent(screen.getByLabelText('Accent color'), 'blur');

    expect(screen.getByText(/Enter a hex color/)).toBeOnTheScreen();
  });

  test('shows a chosen swatch in the hex field', async () => {
    await renderEditor('Frost');
    await openColorPicker('Accent color');

    await selectOption('Orange');

    expect(screen.getByLabelText('Accent color')).toHaveDisplayValue('#FF9F0A');
  });

  test('keeps a hue that was chosen on white when TalkBack raises the saturation', async () => {
    await renderEditor('Frost');
    await openColorPicker('Accent color');

    await dragSlider('Hue', 240);
    await fireEvent(getSlider('Saturation'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(screen.getByLabelText('Accent color')).toHaveDisplayValue('#F2F2FF');
  });

  test("closes on the system's Back and keeps the color", async () => {
    const pressBack = installBackButton();
    await renderEditor('Frost');
    await openColorPicker('Accent color');
    await selectOption('Orange');

    await pressBack();

    expect(screen.getByRole('button', {name: 'Accent color, #FF9F0A'})).toBeOnTheScreen();
  });
});

describe('the background', () => {
  test('one gradient stop changes without the others', async () => {
    const {runtime} = await renderEditor('Frost');
    const [first, , last] = DEFAULT_THEME.bgColors;

    await pressButton(/^Gradient color 2/);
    await selectOption('Black');
    await saveAsMyTheme('Mine');

    expect(getSavedThemes(runtime)).toMatchObject([{bgColors: [first, '#000000', last]}]);
  });

  test('a gradient keeps its stops while another type is tried', async () => {
    const {runtime} = await renderEditor('Frost');

    await selectOption('Color');
    await selectOption('Gradient');
    await saveAsMyTheme('Mine');

    expect(getSavedThemes(runtime)).toMatchObject([{bgColors: DEFAULT_THEME.bgColors}]);
  });

  test('a gallery image is saved with its dominant color', async () => {
    const {phone, runtime} = await renderEditor('Frost');
    const picture = phone.gallery.addPicture({colors: ['#204060', '#204060', '#FFCC00']});
    phone.prompts.queueAnswer('gallery', picture);

    await selectOption('Image');
    await saveAsMyTheme('Mine');

    expect(getSavedThemes(runtime)).toMatchObject([
      {bgType: 'image', bgColors: ['#204060'], bgImageUri: phone.themeImages.getUris()[0]},
    ]);
  });

  test('cancelling the gallery keeps the background', async () => {
    const {phone} = await renderEditor('Frost');
    phone.prompts.queueAnswer('gallery', null);

    await selectOption('Image');

    expect(screen.getByRole('radio', {name: 'Gradient'})).toBeChecked();
  });

  test('an unreadable picture is reported', async () => {
    const {phone} = await renderEditor('Frost');
    phone.faults.inject('themeImages', 'pickImage', 'unavailable');

    await selectOption('Image');

    expect(screen.getByText(/Couldn't use that picture/)).toBeOnTheScreen();
  });

  test('a phone without window blur says so', async () => {
    await renderEditor('Frost', {preset: 'basic-26'});

    expect(screen.getByText(/can't blur other apps/)).toBeOnTheScreen();
  });
});

test('the controls return as they were after the preview was enlarged', async () => {
  await renderEditor('Frost');
  await selectOption('Shape');

  await pressButton('Enlarge preview');
  expect(screen.queryByRole('radio', {name: 'Shape'})).toBeNull();
  await pressButton('Show controls');

  expect(screen.getByRole('radio', {name: 'Shape'})).toBeChecked();
});

test("the system's Back leaves the enlarged preview, not the editor", async () => {
  const pressBack = installBackButton();
  await renderEditor('Frost');
  await pressButton('Enlarge preview');

  await pressBack();

  expect(screen.getByRole('radio', {name: 'Shape'})).toBeOnTheScreen();
});

test('one tap fixes text that an edit made hard to read', async () => {
  const {runtime} = await renderEditor('Frost');
  await openColorPicker('Text color');
  await selectOption('Navy');

  await pressButton('Fix readability');
  await saveAsMyTheme('Mine');

  expect(screen.queryByText('Text may be hard to read')).toBeNull();
  expect(isThemeReadable(getSavedThemes(runtime)[0])).toBe(true);
});
