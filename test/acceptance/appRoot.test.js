import {screen} from '@testing-library/react-native';
import {DARK_COLORS} from '../../src/theme/colors';
import {pressButton} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const OTHER_APP = {type: 'app', packageName: 'com.example.browser'};

const queryHeading = name => screen.queryByRole('heading', {name});

async function launchFromOtherApp(target) {
  const {phone} = await renderPhone();
  await runAndSettle(() => phone.screen.openApp(OTHER_APP.packageName));
  await runAndSettle(() => phone.appWindow.open(target));
  return phone;
}

describe('launch targets', () => {
  test('a permission target that started the process shows its explanation', async () => {
    await renderPhone({setUp: phone => phone.appWindow.open('permission:dndAccess')});

    expect(queryHeading('Allow Do Not Disturb')).toBeOnTheScreen();
  });

  test('a target that arrives while the app is resumed is shown', async () => {
    const {phone} = await renderPhone();

    await runAndSettle(() => phone.appWindow.open('permission:dndAccess'));

    expect(queryHeading('Allow Do Not Disturb')).toBeOnTheScreen();
  });

  test('a grant ends in the app that the user came from', async () => {
    const phone = await launchFromOtherApp('permission:writeSettings');

    await pressButton('Continue');
    await runAndSettle(() => phone.permissions.answerPage(true));

    expect(phone.screen.getForeground()).toEqual(OTHER_APP);
  });

  test('"Not now" ends in the app that the user came from', async () => {
    const phone = await launchFromOtherApp('permission:writeSettings');

    await pressButton('Not now');

    expect(phone.screen.getForeground()).toEqual(OTHER_APP);
  });

  test('a second permission target replaces the first and stays in the app', async () => {
    const phone = await launchFromOtherApp('permission:writeSettings');

    await runAndSettle(() => phone.appWindow.open('permission:dndAccess'));

    expect(queryHeading('Allow Do Not Disturb')).toBeOnTheScreen();
    expect(phone.screen.getForeground()).toEqual({type: 'ownApp'});
  });

  test('the Home target closes the open sheet and screen', async () => {
    const {phone} = await renderPhone();
    await pressButton(/^Setup check/);
    await pressButton('Fix Camera');

    await runAndSettle(() => phone.appWindow.open('home'));

    expect(queryHeading('Sidelight')).toBeOnTheScreen();
  });
});

describe('the dark appearance setting', () => {
  test('overrides the light system scheme', async () => {
    await renderPhone({settings: {appearance: 'dark'}});

    expect(queryHeading('Sidelight')).toHaveStyle({color: DARK_COLORS.text});
  });

  test('reaches the system bars', async () => {
    const {phone} = await renderPhone({settings: {appearance: 'dark'}});

    expect(phone.appWindow.getAppearance()).toBe('dark');
  });
});

test('the recovery screen after a render error leads back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {runtime} = await renderPhone();
  const {info} = runtime.device;
  runtime.device.info = {...info, brand: null};
  await pressButton(/^Setup check/);
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();

  runtime.device.info = info;
  await pressButton('Back to Home');

  expect(queryHeading('Sidelight')).toBeOnTheScreen();
  consoleError.mockRestore();
});
