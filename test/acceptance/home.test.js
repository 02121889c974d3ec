import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle, startPhone} from '../support/startPhone';

const getSwitch = () => screen.getByRole('switch', {name: 'Control panel'});
const toggleSwitch = () => pressControl('switch', 'Control panel');
const grantOverlay = phone => phone.permissions.grant('overlay');

async function answerOverlayPage(phone, isGranted) {
  await pressButton('Continue');
  await runAndSettle(() => phone.permissions.answerPage(isGranted));
}

describe('on a fresh install', () => {
  test('turning the panel on explains the permission before any system page', async () => {
    const {phone} = await renderPhone();

    await toggleSwitch();

    expect(screen.getByRole('heading', {name: 'Allow the control panel'})).toBeOnTheScreen();
    expect(phone.screen.getForeground()).toEqual({type: 'ownApp'});
  });

  test('denying the overlay leaves the switch off and Setup check red', async () => {
    const {phone} = await renderPhone();

    await toggleSwitch();
    await answerOverlayPage(phone, false);

    expect(getSwitch()).not.toBeChecked();
    await pressButton(/^Setup check/);
    expect(screen.getByLabelText(/^Display over other apps, not allowed/)).toBeOnTheScreen();
  });

  test('granting the overlay starts the service and shows the handle', async () => {
    const {phone} = await renderPhone();

    await pressButton('Turn on control panel');
    await answerOverlayPage(phone, true);

    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(phone.overlay.isHandleVisible()).toBe(true);
  });

  test('a start that Android rejects leaves the switch off and says so', async () => {
    const {phone} = await renderPhone({setUp: grantOverlay});
    phone.overlay.setStartRejected(true);

    await toggleSwitch();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't start the panel. Try again.");
  });
});

describe('the notification offer', () => {
  test('leads to the explanation, with the panel already running', async () => {
    const {phone} = await renderPhone({setUp: grantOverlay});

    await toggleSwitch();
    await pressButton('Add');

    expect(screen.getByRole('heading', {name: 'Allow notifications'})).toBeOnTheScreen();
    expect(phone.overlay.getState().isServiceRunning).toBe(true);
  });

  test('is not repeated when the panel is turned on again', async () => {
    await renderPhone({setUp: grantOverlay, settings: {hasCompletedSetup: true}});

    await toggleSwitch();

    expect(screen.queryByRole('button', {name: 'Add'})).not.toBeOnTheScreen();
  });

  test('is not made before API 33', async () => {
    await renderPhone({preset: 'xiaomi-30', setUp: grantOverlay});

    await toggleSwitch();

    expect(screen.queryByRole('button', {name: 'Add'})).not.toBeOnTheScreen();
  });
});

describe('while the panel is on', () => {
  test('"Open panel" opens it', async () => {
    const {phone} = await renderPhone({isReady: true});

    await pressButton('Open panel');

    expect(phone.overlay.getState().panelPhase).toBe('open');
  });

  test('the switch turns it off', async () => {
    const {phone} = await renderPhone({isReady: true});

    await toggleSwitch();

    expect(getSwitch()).not.toBeChecked();
    expect(phone.overlay.isHandleVisible()).toBe(false);
  });

  test('an overlay permission revoked in Settings shows "Needs permission" on return', async () => {
    const {phone} = await renderPhone({isReady: true});

    await runAndSettle(phone.screen.pressHome);
    phone.permissions.revoke('overlay', {isAnnounced: false});
    await runAndSettle(phone.screen.openOwnApp);

    expect(screen.getByText('Needs permission')).toBeOnTheScreen();
  });

  test('granting the revoked permission restarts it', async () => {
    const {phone} = await renderPhone({isReady: true});
    await runAndSettle(() => phone.permissions.revoke('overlay'));

    await pressButton('Allow');
    await answerOverlayPage(phone, true);

    expect(screen.getByText('Running')).toBeOnTheScreen();
  });

  test('refusing the revoked permission turns the switch off', async () => {
    const {phone} = await renderPhone({isReady: true});
    await runAndSettle(() => phone.permissions.revoke('overlay'));

    await pressButton('Allow');
    await answerOverlayPage(phone, false);

    expect(getSwitch()).not.toBeChecked();
  });

  test('"Stopped" does not show before Android has reported the service', async () => {
    await renderPhone({isReady: true, setUp: phone => phone.faults.hold('overlay', 'getState')});

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });
});

describe('after a Motorola kills the process', () => {
  async function reopenAfterKill() {
    const info = {manufacturer: 'motorola', brand: 'motorola'};
    const {phone} = await startPhone({isReady: true, info});
    phone.killProcess();
    phone.screen.openOwnApp();
    return renderPhone({phone});
  }

  test('Home shows "Stopped"', async () => {
    await reopenAfterKill();

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  test('Restart brings the handle back', async () => {
    const {phone} = await reopenAfterKill();

    await pressButton('Restart');

    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(phone.overlay.isHandleVisible()).toBe(true);
  });

  test('Home links to the Motorola guide', async () => {
    await reopenAfterKill();

    await pressButton(/^Keep Sidelight running/);

    expect(screen.getByRole('button', {name: 'Phone maker, Motorola'})).toBeOnTheScreen();
  });
});

describe('after a stored record is corrupted', () => {
  const corruptLayout = phone => phone.keyValueStore.set('layout', '{');

  test('Home names the record', async () => {
    await renderPhone({setUp: corruptLayout});

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't read your layout/);
  });

  test('"Got it" removes the notice', async () => {
    await renderPhone({setUp: corruptLayout});

    await pressButton('Got it');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
