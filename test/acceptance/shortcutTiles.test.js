import {fireEvent, screen} from '@testing-library/react-native';
import {SHORTCUT_KEYS} from '../../src/domain/tileKeys';
import {pressButton} from '../support/appActions';
import {OTHER_APP, renderOverOtherApp} from '../support/renderOverOtherApp';
import {
  createLayout,
  getTile,
  openPanel,
  press,
  queryPanel,
  renderPanel,
} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

const NOTES = 'com.example.notes';
const TUNES = 'com.example.tunes';

const getForegroundPackage = phone => phone.screen.getForeground().packageName;
const chooseApp = label => press(screen.getByRole('radio', {name: label}));

async function longPressTile(label) {
  await fireEvent(getTile(label), 'longPress');
  await runAndSettle();
}

describe('shortcuts', () => {
  const data = {layout: createLayout(...SHORTCUT_KEYS)};

  test.each([
    ['Camera', 'com.example.camera'],
    ['Calculator', 'com.example.calculator'],
    ['Alarm', 'com.example.clock'],
    ['Timer', 'com.example.clock'],
  ])('%s opens %s and closes the panel', async (label, packageName) => {
    const {phone} = await renderPanel({data});

    await press(getTile(label));

    expect(getForegroundPackage(phone)).toBe(packageName);
    expect(queryPanel()).toBeNull();
  });

  test('without a handler, the user chooses an app and it opens', async () => {
    const {phone} = await renderOverOtherApp({data});

    await press(getTile('Notes'));
    await chooseApp('Notes');

    expect(getForegroundPackage(phone)).toBe(NOTES);
  });

  test('the chosen app opens directly the next time', async () => {
    const {phone} = await renderOverOtherApp({data});
    await press(getTile('Notes'));
    await chooseApp('Notes');
    await runAndSettle(() => phone.screen.pressHome());
    await openPanel(phone);

    await press(getTile('Notes'));

    expect(getForegroundPackage(phone)).toBe(NOTES);
  });

  test('leaving the picker returns to the app that the user was in', async () => {
    const {phone} = await renderOverOtherApp({data});
    await press(getTile('Notes'));

    await pressButton('Back');

    expect(phone.screen.getForeground()).toEqual(OTHER_APP);
  });

  test('a long press changes the app', async () => {
    const {runtime} = await renderOverOtherApp({data});

    await longPressTile('Timer');
    await chooseApp('Tunes');

    expect(runtime.dataStore.getState().settings.shortcutApps).toEqual({timer: TUNES});
  });

  test("a shortcut can return to the phone's default", async () => {
    const {phone} = await renderOverOtherApp({data, settings: {shortcutApps: {timer: TUNES}}});

    await longPressTile('Timer');
    await pressButton('Use default');

    expect(getForegroundPackage(phone)).toBe('com.example.clock');
  });

  test('an uninstalled choice asks again', async () => {
    const {phone} = await renderOverOtherApp({data, settings: {shortcutApps: {notes: NOTES}}});
    await runAndSettle(() => phone.apps.uninstall(NOTES));

    await press(getTile('Notes'));

    expect(screen.getByText(/no longer installed/)).toBeOnTheScreen();
  });

  test('a choice that cannot be saved keeps the picker open', async () => {
    const {phone} = await renderOverOtherApp({data});
    await press(getTile('Notes'));
    phone.keyValueStore.throwAfterWrites(0);

    await chooseApp('Notes');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(phone.screen.getForeground().type).toBe('ownApp');
  });
});

describe('app tiles', () => {
  const data = {layout: createLayout(['app', {packageName: TUNES}])};

  test('a tap opens the app', async () => {
    const {phone} = await renderPanel({data});

    await press(getTile('Tunes'));

    expect(getForegroundPackage(phone)).toBe(TUNES);
  });

  test("a long press opens the app's info page", async () => {
    const {phone} = await renderPanel({data});

    await longPressTile('Tunes');

    expect(phone.intents.getStarted()).toMatchObject([{data: `package:${TUNES}`}]);
  });

  test('a removed app says "Not installed"', async () => {
    const {phone} = await renderPanel({data});

    await runAndSettle(() => phone.apps.uninstall(TUNES));

    expect(getTile('App')).toHaveAccessibleName('App, Not installed');
  });

  test('a tap on a removed app offers the layout editor', async () => {
    const {phone} = await renderPanel({data, setUp: ({apps}) => apps.uninstall(TUNES)});

    await press(getTile('App'));
    await pressButton('Edit');

    expect(phone.appWindow.getLaunchTarget()).toBe('layout');
  });

  test('a reinstalled app gets its tile back', async () => {
    const {phone} = await renderPanel({data, setUp: ({apps}) => apps.uninstall(TUNES)});

    await runAndSettle(() => phone.apps.install({label: 'Tunes'}));

    expect(getTile('Tunes')).toHaveAccessibleName('Tunes, Direct');
  });

  test('a failed lookup is repeated when the panel opens', async () => {
    const setUp = ({faults}) => faults.inject('apps', 'findApp', 'unavailable');
    const {phone} = await renderPanel({data, setUp, isOpen: false});
    phone.faults.clear();

    await openPanel(phone);

    expect(getTile('Tunes')).toBeOnTheScreen();
  });
});
