import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/appActions';
import {OTHER_APP, renderOverOtherApp} from '../support/renderOverOtherApp';
import {createLayout, getTile, openPanel, press} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

const LINK = 'https://example.com/menu';

const showCode = (phone, text) => runAndSettle(() => phone.qrCodes.showCode(text));
const revokeCamera = phone => phone.permissions.revoke('camera');

async function openScanner(setUp) {
  const {phone} = await renderOverOtherApp({data: {layout: createLayout('qr_scanner')}, setUp});
  await press(getTile('QR scanner'));
  return phone;
}

async function scanPicture(phone, qrCodes) {
  await pressButton('Scan a picture');
  await runAndSettle(() => phone.prompts.answer('gallery', phone.gallery.addPicture({qrCodes})));
}

describe('results', () => {
  test('Copy puts the exact text on the clipboard', async () => {
    const phone = await openScanner();
    await showCode(phone, ' Table 4\n<b>Window</b> ');

    await pressButton('Copy');

    expect(phone.sharing.getClipboard()).toBe(' Table 4\n<b>Window</b> ');
  });

  test('a link opens only on a tap', async () => {
    const phone = await openScanner();
    await showCode(phone, LINK);
    expect(phone.intents.getStarted()).toEqual([]);

    await pressButton('Open link');

    expect(phone.intents.getStarted()).toEqual([
      {action: 'android.intent.action.VIEW', data: LINK},
    ]);
  });

  test('a link shows the host that it really opens', async () => {
    const phone = await openScanner();

    await showCode(phone, 'https://bank.example@other.example/login');

    expect(screen.getByLabelText('Opens other.example')).toBeOnTheScreen();
  });

  test('another scheme stays text', async () => {
    const phone = await openScanner();

    await showCode(phone, 'tel:5550100');

    expect(screen.getByText('tel:5550100')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Open link'})).toBeNull();
  });

  test('a link that no app opens is reported', async () => {
    const phone = await openScanner(({apps}) => apps.uninstall('com.example.browser'));
    await showCode(phone, LINK);

    await pressButton('Open link');

    expect(screen.getByText('No app could open this link.')).toBeOnTheScreen();
  });

  test('a closed result does not reopen while its code is still in view', async () => {
    const phone = await openScanner();
    await showCode(phone, LINK);
    await pressButton('Scan again');

    await showCode(phone, LINK);

    expect(screen.queryByText(LINK)).toBeNull();
  });

  test('the same code can be scanned again two seconds later', async () => {
    const phone = await openScanner();
    await showCode(phone, LINK);
    await pressButton('Scan again');
    await runAndSettle(undefined, 2_000);

    await showCode(phone, LINK);

    expect(screen.getByText(LINK)).toBeOnTheScreen();
  });

  test("a picture's codes show one after another", async () => {
    const phone = await openScanner();
    await scanPicture(phone, ['First', 'Second']);

    await pressButton('Next code in the picture');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('a picture without a code says so', async () => {
    const phone = await openScanner();

    await scanPicture(phone, []);

    expect(screen.getByText('No QR code found in that picture.')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('it is released while a result shows, until "Scan again"', async () => {
    const phone = await openScanner();
    await showCode(phone, LINK);
    expect(phone.qrCodes.isCameraActive()).toBe(false);

    await pressButton('Scan again');

    expect(phone.qrCodes.isCameraActive()).toBe(true);
  });

  test('it stays off while the panel is open over another app', async () => {
    const phone = await openScanner();

    await runAndSettle(() => phone.screen.pressHome());
    await openPanel(phone);

    expect(phone.qrCodes.isCameraActive()).toBe(false);
  });

  test('it is released when another screen covers the scanner', async () => {
    const phone = await openScanner();

    await runAndSettle(() => phone.appWindow.open('shortcut:notes'));

    expect(phone.qrCodes.isCameraActive()).toBe(false);
  });

  test('it starts after the explanation and the grant', async () => {
    const phone = await openScanner(revokeCamera);

    await pressButton('Continue');
    await runAndSettle(() => phone.prompts.answer('runtimePermission', 'allow'));

    expect(phone.qrCodes.isCameraActive()).toBe(true);
  });

  test('a declined permission can be asked for again', async () => {
    await openScanner(revokeCamera);
    await pressButton('Not now');

    await pressButton('Allow camera');

    expect(screen.getByRole('heading', {name: 'Allow the camera'})).toBeOnTheScreen();
  });

  test('a phone without one says so and asks for no permission', async () => {
    await openScanner(phone => {
      revokeCamera(phone);
      phone.qrCodes.setHasCamera(false);
    });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    expect(screen.queryByText('Allow the camera')).toBeNull();
  });

  test('"Try again" restarts it after an error', async () => {
    const phone = await openScanner();
    await runAndSettle(() => phone.qrCodes.failCamera());

    await pressButton('Try again');

    expect(phone.qrCodes.isCameraActive()).toBe(true);
  });
});

describe('the flow', () => {
  test('Back returns to the app that the user was in', async () => {
    const phone = await openScanner();

    await pressButton('Back');

    expect(phone.screen.getForeground()).toEqual(OTHER_APP);
  });

  test('a second launch starts without the earlier result', async () => {
    const phone = await openScanner();
    await scanPicture(phone, ['First', 'Second']);
    await runAndSettle(() => phone.screen.pressHome());
    await openPanel(phone);

    await press(getTile('QR scanner'));

    expect(phone.qrCodes.isCameraActive()).toBe(true);
  });
});
