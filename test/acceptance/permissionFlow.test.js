import {screen} from '@testing-library/react-native';
import {installBackButton, pressButton} from '../support/appActions';
import {getTile, press} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const queryHeading = name => screen.queryByRole('heading', {name});
const queryAllowedRow = name => screen.queryByLabelText(new RegExp(`^${name}, allowed`));

async function openExplanation(permissionName, options) {
  const session = await renderPhone(options);
  await pressButton(/^Setup check/);
  await pressButton(`Fix ${permissionName}`);
  return session;
}

describe('the explanation', () => {
  test('says what the permission does and never does', async () => {
    await openExplanation('Notification access');

    expect(screen.getByText('Shows and controls what is playing')).toBeOnTheScreen();
    expect(screen.getByText('Never reads your notifications')).toBeOnTheScreen();
  });

  test('closes on "Not now" without opening a system page', async () => {
    const {phone} = await openExplanation('Notification access');

    await pressButton('Not now');

    expect(queryHeading('Allow music controls')).not.toBeOnTheScreen();
    expect(phone.intents.getStarted()).toEqual([]);
  });

  test('closes on Back and leaves the screen below it', async () => {
    const pressBack = installBackButton();
    await openExplanation('Camera');

    await pressBack();

    expect(queryHeading('Allow the camera')).not.toBeOnTheScreen();
    expect(queryHeading('Setup check')).toBeOnTheScreen();
  });

  test('for accessibility discloses the API and asks for express consent', async () => {
    await openExplanation('Accessibility');

    expect(screen.getByText(/AccessibilityService API/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Agree'})).toBeOnTheScreen();
  });
});

describe('a permission granted on a system page', () => {
  test.each([
    ['Display over other apps', 'Continue'],
    ['Unrestricted battery', 'Continue'],
    ['Modify system settings', 'Continue'],
    ['Do Not Disturb access', 'Continue'],
    ['Notification access', 'Continue'],
    ['Accessibility', 'Agree'],
    ['Alarms and reminders', 'Continue'],
    ['Usage access', 'Continue'],
  ])('%s turns green on return', async (permissionName, buttonName) => {
    const {phone} = await openExplanation(permissionName);

    await pressButton(buttonName);
    await runAndSettle(() => phone.permissions.answerPage(true));

    expect(queryAllowedRow(permissionName)).toBeOnTheScreen();
  });

  test('returning without the grant says that it is still off', async () => {
    const {phone} = await openExplanation('Modify system settings');

    await pressButton('Continue');
    await runAndSettle(() => phone.permissions.answerPage(false));

    expect(screen.getByRole('alert')).toHaveTextContent('“Modify system settings” is still off.');
  });

  test('a page that cannot be opened gives directions', async () => {
    const {phone} = await openExplanation('Usage access');
    phone.intents.setHandled('android.settings.USAGE_ACCESS_SETTINGS', false);

    await pressButton('Continue');

    expect(screen.getByText('Search for “Usage access”')).toBeOnTheScreen();
  });

  test('a grant made by following the directions closes the sheet', async () => {
    const {phone} = await openExplanation('Usage access');
    phone.faults.inject('intents', 'startActivity', 'unsupported');
    await pressButton('Continue');

    await runAndSettle(phone.screen.pressHome);
    phone.permissions.setOnPage('usageAccess', true);
    await runAndSettle(phone.screen.openOwnApp);

    expect(queryAllowedRow('Usage access')).toBeOnTheScreen();
  });

  test('Advanced Protection is explained, and no page is offered', async () => {
    await openExplanation('Accessibility', {
      setUp: phone => phone.systemActions.setBlockedByPolicy(true),
    });

    expect(queryHeading('Blocked by Advanced Protection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Agree'})).not.toBeOnTheScreen();
  });
});

describe('restricted settings', () => {
  async function failToGrant(preset) {
    const {phone} = await openExplanation('Notification access', {preset});
    await pressButton('Continue');
    await runAndSettle(() => phone.permissions.answerPage(false));
    return phone;
  }

  test('the help opens App info', async () => {
    const phone = await failToGrant('samsung-34');

    await pressButton('Get help');
    await pressButton('Open App info');

    expect(phone.screen.getForeground().title).toBe('App info');
  });

  test('returning from App info offers the permission again', async () => {
    const phone = await failToGrant('samsung-34');
    await pressButton('Get help');
    await pressButton('Open App info');

    await runAndSettle(phone.screen.pressBack);

    expect(queryHeading('Allow music controls')).toBeOnTheScreen();
  });

  test('a second explanation links to the help', async () => {
    await failToGrant('samsung-34');

    await pressButton('Fix Notification access');
    await pressButton('Is the switch grayed out?');

    expect(queryHeading('Allow restricted settings')).toBeOnTheScreen();
  });

  test('no help is offered before API 33', async () => {
    await failToGrant('xiaomi-30');

    expect(screen.queryByRole('button', {name: 'Get help'})).not.toBeOnTheScreen();
  });
});

describe('a permission granted in a dialog', () => {
  test.each([
    ['Notifications', {}],
    ['Microphone', {}],
    ['Camera', {}],
    ['Nearby devices', {info: {apiLevel: 31}}],
    ['Storage', {preset: 'basic-26'}],
  ])('%s turns green when allowed', async (permissionName, options) => {
    const {phone} = await openExplanation(permissionName, options);

    await pressButton('Continue');
    await runAndSettle(() => phone.prompts.answer('runtimePermission', 'allow'));

    expect(queryAllowedRow(permissionName)).toBeOnTheScreen();
  });

  test('a denial closes the sheet and keeps Fix', async () => {
    const {phone} = await openExplanation('Camera');

    await pressButton('Continue');
    await runAndSettle(() => phone.prompts.answer('runtimePermission', 'deny'));

    expect(screen.getByRole('button', {name: 'Fix Camera'})).toBeOnTheScreen();
  });

  test('after "don\'t ask again" it is granted through App info', async () => {
    const {phone} = await openExplanation('Camera');
    phone.permissions.block('camera');

    await pressButton('Continue');
    await pressButton('Open Settings');
    phone.permissions.setOnPage('camera', true);
    await runAndSettle(phone.screen.pressBack);

    expect(queryAllowedRow('Camera')).toBeOnTheScreen();
  });

  test('a dialog that fails to show leads to Settings', async () => {
    const {phone} = await openExplanation('Camera');
    phone.faults.inject('permissions', 'request', 'unavailable');

    await pressButton('Continue');

    expect(queryHeading('Allow it in Settings')).toBeOnTheScreen();
  });
});

test('a request from a panel that was opened on Home ends on Home', async () => {
  const setUp = phone => phone.permissions.revoke('dndAccess');
  const {phone} = await renderPhone({isReady: true, setUp});
  await pressButton('Open panel');
  await press(getTile('Do Not Disturb'));

  await pressButton('Not now');

  expect(phone.screen.getForeground()).toEqual({type: 'ownApp'});
});
