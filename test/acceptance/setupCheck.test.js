import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const XIAOMI_AUTOSTART_PAGE =
  'com.miui.securitycenter/com.miui.permcenter.autostart.AutoStartManagementActivity';

async function openSetupCheck(options) {
  const session = await renderPhone(options);
  await pressButton(/^Setup check/);
  return session;
}

async function openGuide(preset) {
  const session = await openSetupCheck({preset});
  await pressButton(/^Keep Sidelight running/);
  return session;
}

describe("Home's summary", () => {
  test('counts a needed permission that is missing', async () => {
    await renderPhone({isReady: true, setUp: phone => phone.permissions.revoke('dndAccess')});

    expect(screen.getByRole('button', {name: 'Setup check, 1 thing to fix'})).toBeOnTheScreen();
  });

  test('ignores an optional permission that is missing', async () => {
    await renderPhone({isReady: true, setUp: phone => phone.permissions.revoke('camera')});

    expect(screen.getByText('Everything you use is ready')).toBeOnTheScreen();
  });
});

describe('Setup check', () => {
  test('offers no Fix when everything is granted', async () => {
    await openSetupCheck({isReady: true});

    expect(screen.getByRole('heading', {name: 'All set'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Fix/})).not.toBeOnTheScreen();
  });

  test('shows on return a permission that was revoked elsewhere', async () => {
    const {phone} = await openSetupCheck({isReady: true});

    await runAndSettle(phone.screen.pressHome);
    phone.permissions.revoke('batteryExemption', {isAnnounced: false});
    await runAndSettle(phone.screen.openOwnApp);

    expect(screen.getByRole('button', {name: 'Fix Unrestricted battery'})).toBeOnTheScreen();
  });

  test('recovers from a failed read with "Try again"', async () => {
    const {phone} = await openSetupCheck({
      setUp: ({faults}) => faults.inject('permissions', 'getState', 'unavailable'),
    });
    phone.faults.clear();

    await pressButton('Try again');

    expect(screen.getByRole('heading', {name: 'Needed for what you use'})).toBeOnTheScreen();
  });
});

describe('the guide', () => {
  test("opens the maker's own page for a step", async () => {
    const {phone} = await openGuide('xiaomi-30');

    await pressButton('Open settings: Allow autostart');

    expect(phone.intents.getStarted()).toEqual([{component: XIAOMI_AUTOSTART_PAGE}]);
  });

  test("opens App info when the maker's page is missing", async () => {
    const {phone} = await openGuide('xiaomi-30');
    phone.intents.setHandled(XIAOMI_AUTOSTART_PAGE, false);

    await pressButton('Open settings: Allow autostart');

    expect(phone.screen.getForeground().title).toBe('App info');
  });

  test('says so when no page opens', async () => {
    const {phone} = await openGuide('xiaomi-30');
    phone.faults.inject('intents', 'startActivity', 'unsupported');

    await pressButton('Open settings: Allow autostart');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open that page/);
  });

  test('is generic for an unknown maker', async () => {
    await openGuide('basic-26');

    expect(screen.getByRole('button', {name: 'Phone maker, Other phones'})).toBeOnTheScreen();
  });

  test('shows the steps of another maker that the user picks', async () => {
    await openGuide('pixel-36');

    await pressButton(/^Phone maker/);
    await pressControl('radio', 'Samsung');

    expect(screen.getByRole('heading', {name: 'Never put it to sleep'})).toBeOnTheScreen();
  });
});
