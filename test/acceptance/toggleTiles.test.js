import {fireEvent, screen} from '@testing-library/react-native';
import {getTile, openPanel, press, queryPanel, renderPanel} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

describe('Wi-Fi', () => {
  test('on a newer system the badge reads "Opens panel"', async () => {
    await renderPanel();

    expect(getTile('Wi-Fi')).toHaveAccessibleName('Wi-Fi, On, Opens panel');
    expect(getTile('Wi-Fi')).toHaveTextContent(/Opens panel/);
  });

  test('on a newer system a tap opens the internet panel', async () => {
    const {phone} = await renderPanel();

    await press(getTile('Wi-Fi'));

    expect(phone.screen.getForeground().intent).toEqual({
      action: 'android.settings.panel.action.INTERNET_CONNECTIVITY',
    });
    expect(queryPanel()).toBeNull();
  });

  test('on Android 8 a tap switches it directly', async () => {
    const {phone} = await renderPanel({preset: 'basic-26'});

    await press(getTile('Wi-Fi'));

    expect(phone.connectivity.getState().wifi).toBe('off');
    expect(getTile('Wi-Fi')).toHaveAccessibleName('Wi-Fi, Off, Direct');
  });

  test('a long press opens its settings page', async () => {
    const {phone} = await renderPanel();

    await fireEvent(getTile('Wi-Fi'), 'longPress');
    await runAndSettle();

    expect(phone.screen.getForeground().intent).toEqual({action: 'android.settings.WIFI_SETTINGS'});
  });
});

test.each([
  ['xiaomi-30', 'Direct'],
  ['samsung-34', 'Opens panel'],
])('Bluetooth on %s has the badge "%s"', async (preset, badge) => {
  await renderPanel({preset});

  expect(getTile('Bluetooth')).toHaveTextContent(new RegExp(badge));
});

test('missing hardware shows "Not supported"', async () => {
  await renderPanel({preset: 'basic-26'});

  expect(getTile('NFC')).toHaveAccessibleName('NFC, Not supported');
});

test('a tile follows a change made elsewhere', async () => {
  const {phone} = await renderPanel();

  await runAndSettle(() => phone.display.setState({isAutoRotate: true}));

  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, On, Direct');
});

test('a tile shows its new state before the phone answers', async () => {
  const {phone} = await renderPanel();
  phone.faults.hold('display', 'setAutoRotate');

  await press(getTile('Auto-rotate'));

  expect(phone.display.getState().isAutoRotate).toBe(false);
  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, On, Direct');
});

test('a failed write reverts the tile and gives a reason', async () => {
  const {phone} = await renderPanel();
  phone.faults.inject('display', 'setAutoRotate', 'unavailable');

  await press(getTile('Auto-rotate'));

  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, Off, Direct');
  expect(screen.getByText("Auto-rotate isn't responding. Try again.")).toBeOnTheScreen();
});

test('a write that the phone ignores reverts the tile and gives a reason', async () => {
  await renderPanel({setUp: phone => phone.display.setIgnoringWrites(true)});

  await press(getTile('Auto-rotate'));

  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, Off, Direct');
  expect(screen.getByText(/didn't accept the change to Auto-rotate/)).toBeOnTheScreen();
});

test('a tap during the refresh after opening acts on the fresh state', async () => {
  const {phone} = await renderPanel({isOpen: false});
  const releaseRead = phone.faults.hold('display', 'getState');
  await openPanel(phone);
  await press(getTile('Auto-rotate'));
  phone.display.setState({isAutoRotate: true});

  await runAndSettle(releaseRead);

  expect(phone.display.getState().isAutoRotate).toBe(false);
});

test('a tile without its grant shows a lock and opens the explanation', async () => {
  const {phone} = await renderPanel({
    setUp: ({permissions}) => permissions.revoke('writeSettings'),
  });
  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, Off, Needs access');

  await press(getTile('Auto-rotate'));

  expect(phone.getCalls('appWindow', 'open')[0].args).toEqual(['permission:writeSettings']);
});

test('an unannounced revocation puts the lock on the tile at the next tap', async () => {
  const {phone} = await renderPanel();
  phone.permissions.revoke('writeSettings', {isAnnounced: false});

  await press(getTile('Auto-rotate'));

  expect(getTile('Auto-rotate')).toHaveAccessibleName('Auto-rotate, Off, Needs access');
});

describe('sound', () => {
  async function collectRingModes(phone, tapCount) {
    const ringModes = [];
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await press(getTile('Sound'));
      ringModes.push(phone.audio.getState().ringMode);
    }
    return ringModes;
  }

  test('taps cycle through vibrate, silent and ring', async () => {
    const {phone} = await renderPanel();

    expect(await collectRingModes(phone, 3)).toEqual(['vibrate', 'silent', 'ring']);
  });

  test('without DND access silent is skipped, with the reason', async () => {
    const {phone} = await renderPanel({setUp: ({permissions}) => permissions.revoke('dndAccess')});

    expect(await collectRingModes(phone, 2)).toEqual(['vibrate', 'ring']);
    expect(screen.getByText('Silent mode needs Do Not Disturb access.')).toBeOnTheScreen();
  });
});

describe('Do Not Disturb', () => {
  test('a tap turns it on', async () => {
    const {phone} = await renderPanel();

    await press(getTile('Do Not Disturb'));

    expect(phone.dnd.getState().isOn).toBe(true);
  });

  test("another app's rule stays on, and the system page is offered", async () => {
    const {phone} = await renderPanel({setUp: ({dnd}) => dnd.setExternalRule(true)});

    await press(getTile('Do Not Disturb'));
    expect(getTile('Do Not Disturb')).toHaveAccessibleName('Do Not Disturb, On, Direct');
    await press(screen.getByRole('button', {name: 'Settings'}));

    expect(phone.screen.getForeground().intent.action).toMatch(/ZEN_MODE/);
  });

  test('DND that silent mode turned on can be turned off', async () => {
    const {phone} = await renderPanel();
    await press(getTile('Sound'));
    await press(getTile('Sound'));

    await press(getTile('Do Not Disturb'));

    expect(phone.dnd.getState().isOn).toBe(false);
  });
});
