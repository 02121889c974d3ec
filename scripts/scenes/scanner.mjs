function openScanner(page) {
  return page.evaluate(() => window.sidelight.phone.appWindow.open('scanner'));
}

async function startCamera(page) {
  await openScanner(page);
  await page.waitForFunction(() => window.sidelight.phone.qrCodes.isCameraActive());
}

async function scanCode(page, text) {
  await startCamera(page);
  await page.evaluate(code => window.sidelight.phone.qrCodes.showCode(code), text);
}

const sceneSteps = {
  viewfinder: startCamera,
  link: page => scanCode(page, 'https://menu.example.com/harbor-cafe?table=4'),
  'long-link': page =>
    scanCode(page, `https://${'accounts.example.com.'.repeat(4)}example.org/${'a1b2'.repeat(60)}`),
  text: page => scanCode(page, 'Locker 214\nCollect before Friday, 18:00'),
  'long-text': page => scanCode(page, '0123456789'.repeat(700)),
  async denied(page) {
    await page.evaluate(() => window.sidelight.phone.permissions.revoke('camera'));
    await openScanner(page);
    await page.getByRole('button', {name: 'Not now'}).click();
  },
  async 'no-camera'(page) {
    await page.evaluate(() => window.sidelight.phone.qrCodes.setHasCamera(false));
    await openScanner(page);
  },
  async 'camera-error'(page) {
    await startCamera(page);
    await page.evaluate(() => window.sidelight.phone.qrCodes.failCamera());
  },
};

export const scenes = Object.entries(sceneSteps).map(([name, run]) => ({
  name,
  scenario: 'ready',
  run,
}));
