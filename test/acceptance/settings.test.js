import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

async function openSettings(options) {
  const session = await renderPhone({isReady: true, ...options});
  await pressButton('Settings');
  return session;
}

test('the settings launch target opens Settings', async () => {
  const {phone} = await renderPhone({isReady: true});

  await runAndSettle(() => phone.appWindow.open('settings'));

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test("an appearance is applied to the app's window", async () => {
  const {phone} = await openSettings();

  await pressControl('radio', 'Dark');

  expect(phone.appWindow.getAppearance()).toBe('dark');
});

test('haptic feedback can be turned off', async () => {
  const {runtime} = await openSettings();

  await pressControl('switch', /^Haptic feedback/);

  expect(runtime.dataStore.getState().settings.hapticsEnabled).toBe(false);
});

test('a setting that cannot be saved says so', async () => {
  const {phone} = await openSettings();
  phone.keyValueStore.throwAfterWrites(0);

  await pressControl('radio', 'Dark');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});

test("the version is the installed app's", async () => {
  await openSettings({info: {appVersion: '2.3.4'}});

  expect(screen.getByLabelText('Version, 2.3.4')).toBeOnTheScreen();
});

test('Privacy explains the permissions', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(screen.getByText('Reads QR codes while the scanner is open.')).toBeOnTheScreen();
});

test("a library's row opens its license text", async () => {
  await openSettings();
  await pressButton('Open-source licenses');

  await pressButton('AndroidX, Apache-2.0');

  expect(screen.getByText(/^2\. Grant of Copyright License/)).toBeOnTheScreen();
});

describe('Add to home screen', () => {
  test('pins the chosen widget', async () => {
    const {phone} = await openSettings();
    phone.prompts.queueAnswer('pinWidget', true);

    await pressButton('Add Mini panel to home screen');

    expect(phone.homeWidgets.getWidgets()).toEqual(['miniPanel']);
    expect(screen.getByText('1 widget on your home screen.')).toBeOnTheScreen();
  });

  test.each([
    ['cannot pin', phone => phone.homeWidgets.setCanPinWidget(false)],
    ['fails', phone => phone.faults.inject('homeWidgets', 'requestPinWidget', 'unavailable')],
  ])('gives the manual steps when the launcher %s', async (_condition, setUp) => {
    await openSettings({setUp});

    await pressButton('Add Open panel to home screen');

    expect(screen.getByText('Drag “Open panel” to where you want it.')).toBeOnTheScreen();
  });
});

describe('Add to Quick Settings', () => {
  test('confirms the added tile', async () => {
    const {phone} = await openSettings();
    phone.prompts.queueAnswer('addTile', true);

    await pressButton(/^Add to Quick Settings/);

    expect(screen.getByText('Added to Quick Settings')).toBeOnTheScreen();
  });

  test('says when the tile is already there', async () => {
    await openSettings({setUp: phone => phone.homeWidgets.setTileAdded(true)});

    await pressButton(/^Add to Quick Settings/);

    expect(screen.getByText('Already in Quick Settings')).toBeOnTheScreen();
  });

  test('gives the manual steps before API 33', async () => {
    await openSettings({preset: 'xiaomi-30'});

    await pressButton(/^Add to Quick Settings/);

    expect(screen.getByText('Tap the pencil or Edit.')).toBeOnTheScreen();
  });
});
