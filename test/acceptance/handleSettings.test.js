import {screen} from '@testing-library/react-native';
import {DEFAULT_HANDLE_CONFIG, HANDLE_HEIGHTS_DP} from '../../src/domain/handle';
import {pressButton, pressControl} from '../support/appActions';
import {dragSlider, getSlider, moveSlider, queryPanel} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const GAME = 'com.example.blockdrop';

const getStoredHandle = runtime => runtime.dataStore.getState().handle;
const getCornerSwitch = () => screen.getByRole('switch', {name: /^Corner swipe/});
const revokePermission = key => phone => phone.permissions.revoke(key);

async function openSettings({handle, ...options} = {}) {
  const data = {handle: {...DEFAULT_HANDLE_CONFIG, ...handle}};
  const session = await renderPhone({isReady: true, data, ...options});
  await pressButton(/^Handle,/);
  return session;
}

async function answerPermissionPage(phone, isGranted) {
  await pressButton(/^(Continue|Agree)$/);
  await runAndSettle(() => phone.permissions.answerPage(isGranted));
}

describe('the handle', () => {
  test("takes the chosen side and size, and Home's row names them", async () => {
    const {phone} = await openSettings();

    await pressControl('radio', 'Left');
    await pressControl('radio', 'Large');
    await pressButton('Back');

    expect(phone.overlay.getHandleOptions()).toMatchObject({
      side: 'left',
      heightDp: HANDLE_HEIGHTS_DP.large,
    });
    expect(screen.getByRole('button', {name: 'Handle, Left edge, large'})).toBeOnTheScreen();
  });

  test.each([
    ['Vertical position', 'positionPct'],
    ['Opacity', 'opacityPct'],
    ['Distance from edge', 'edgeInsetDp'],
  ])('follows a drag of "%s", which is stored only on release', async (label, field) => {
    const {phone, runtime} = await openSettings();

    await moveSlider(label, 20, 30);
    await runAndSettle();
    expect(phone.overlay.getHandleOptions()[field]).toBe(30);
    expect(getStoredHandle(runtime)).toEqual(DEFAULT_HANDLE_CONFIG);

    await dragSlider(label, 32);
    expect(getStoredHandle(runtime)[field]).toBe(32);
  });

  test('moves on the illustration during a drag', async () => {
    await openSettings();

    await moveSlider('Vertical position', 80);

    expect(screen.getByRole('img', {name: /^Handle preview.*80% down/})).toBeOnTheScreen();
  });

  test('on a slow phone gets one call at a time, and the last value', async () => {
    const {phone} = await openSettings();
    phone.clearCalls();
    const releaseCalls = phone.faults.hold('overlay', 'configureHandle');
    await dragSlider('Vertical position', 40, 50, 60, 70);
    expect(phone.getCalls('overlay', 'configureHandle')).toHaveLength(1);

    await runAndSettle(releaseCalls);

    const calls = phone.getCalls('overlay', 'configureHandle');
    expect(calls.map(call => call.args[0].positionPct)).toEqual([40, 70]);
  });

  test('returns to the stored position when the user leaves during a drag', async () => {
    const {phone} = await openSettings();
    await moveSlider('Vertical position', 90);

    await pressButton('Back');

    expect(phone.overlay.getHandleOptions().positionPct).toBe(DEFAULT_HANDLE_CONFIG.positionPct);
  });

  test('returns to the stored position when the save fails', async () => {
    const {phone} = await openSettings();
    phone.keyValueStore.throwAfterWrites(0);

    await dragSlider('Vertical position', 90);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getSlider('Vertical position').props.value).toBe(DEFAULT_HANDLE_CONFIG.positionPct);
    expect(phone.overlay.getHandleOptions().positionPct).toBe(DEFAULT_HANDLE_CONFIG.positionPct);
  });

  test('that Android fails to update is reported', async () => {
    const {phone} = await openSettings();
    phone.faults.inject('overlay', 'configureHandle', 'unavailable');

    await pressControl('radio', 'Left');

    expect(screen.getByText(/^Android didn't update the handle/)).toBeOnTheScreen();
  });

  test('opens the panel on a tap once "Tap to open" is on', async () => {
    const {phone} = await openSettings();

    await pressControl('switch', /^Tap to open/);
    await runAndSettle(() => phone.overlay.tapHandle());

    expect(queryPanel()).toBeOnTheScreen();
  });

  test('can be turned on from the hint that the panel is off', async () => {
    const {phone} = await openSettings({
      isReady: false,
      setUp: ({permissions}) => permissions.grantAll(),
    });

    await pressButton('Turn on');

    expect(phone.overlay.isHandleVisible()).toBe(true);
    expect(screen.queryByText('The panel is off')).toBeNull();
  });
});

describe('Reset', () => {
  const handle = {side: 'left', opacityPct: 10, tapToOpen: true, hiddenInPackages: [GAME]};

  test('restores the defaults and keeps the games', async () => {
    const {runtime} = await openSettings({handle});

    await pressButton('Reset handle');

    expect(getStoredHandle(runtime)).toEqual({...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]});
  });

  test('can be undone', async () => {
    const {runtime} = await openSettings({handle});
    await pressButton('Reset handle');

    await pressButton('Undo');

    expect(getStoredHandle(runtime)).toMatchObject(handle);
  });
});

describe('the corner swipe', () => {
  test('opens the panel once accessibility is granted', async () => {
    const {phone} = await openSettings({setUp: revokePermission('accessibility')});

    await pressControl('switch', /^Corner swipe/);
    await answerPermissionPage(phone, true);
    await runAndSettle(() => phone.overlay.swipeCorner());

    expect(queryPanel()).toBeOnTheScreen();
  });

  test('stays off when accessibility is denied', async () => {
    const {phone} = await openSettings({setUp: revokePermission('accessibility')});

    await pressControl('switch', /^Corner swipe/);
    await answerPermissionPage(phone, false);

    expect(getCornerSwitch()).not.toBeChecked();
  });

  test('explains a later revocation', async () => {
    const {phone} = await openSettings({handle: {cornerSwipe: true}});

    await runAndSettle(() => phone.permissions.revoke('accessibility'));

    expect(screen.getByText('It needs Accessibility, which is off.')).toBeOnTheScreen();
  });

  test('offers the system page when Android has stopped the service', async () => {
    const {phone} = await openSettings({handle: {cornerSwipe: true}});
    await runAndSettle(() => phone.systemActions.setConnected(false));

    await pressButton('Open Settings');

    expect(phone.screen.getForeground().type).toBe('systemPage');
  });

  test('is disabled under Advanced Protection', async () => {
    await openSettings({setUp: phone => phone.systemActions.setBlockedByPolicy(true)});

    expect(getCornerSwitch()).toBeDisabled();
    expect(screen.getByText(/while Advanced Protection is on/)).toBeOnTheScreen();
  });
});

describe('Hide in games', () => {
  const handle = {hiddenInPackages: [GAME]};

  test('hides the handle in an added game until the user leaves it', async () => {
    const {phone} = await openSettings({setUp: revokePermission('usageAccess')});
    await pressButton(/^Choose games/);
    await answerPermissionPage(phone, true);
    await pressControl('checkbox', 'Block Drop, Game');
    await pressButton('Done');

    await runAndSettle(() => phone.screen.openApp(GAME));
    expect(phone.overlay.isHandleVisible()).toBe(false);

    await runAndSettle(() => phone.screen.pressHome());
    expect(phone.overlay.isHandleVisible()).toBe(true);
  });

  test('opens no picker when usage access is denied', async () => {
    const {phone} = await openSettings({setUp: revokePermission('usageAccess')});

    await pressButton(/^Choose games/);
    await answerPermissionPage(phone, false);

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('is disabled with an explanation on a phone without detection', async () => {
    await openSettings({setUp: phone => phone.foregroundApp.setSupported(false)});

    expect(screen.getByText('Not supported on this phone')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Choose games/})).toBeDisabled();
  });

  test('explains revoked usage access', async () => {
    await openSettings({handle, setUp: revokePermission('usageAccess')});

    expect(screen.getByText('It needs Usage access, which is off.')).toBeOnTheScreen();
  });

  test('marks a game that was uninstalled', async () => {
    const {phone} = await openSettings({handle});

    await runAndSettle(() => phone.apps.uninstall(GAME));

    expect(screen.getByLabelText(`Uninstalled app, ${GAME}`)).toBeOnTheScreen();
  });

  test('removes a game with Undo', async () => {
    const {runtime} = await openSettings({handle});
    await pressButton('Remove Block Drop');
    expect(getStoredHandle(runtime).hiddenInPackages).toEqual([]);

    await pressButton('Undo');

    expect(getStoredHandle(runtime).hiddenInPackages).toEqual([GAME]);
  });
});
