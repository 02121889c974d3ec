const pressButton = (page, name) => page.getByRole('button', {name}).click();
const openPro = page => pressButton(page, /^Sidelight Pro/);

async function buyPro(page, paymentMethod) {
  await openPro(page);
  await pressButton(page, /^Buy Pro/);
  await pressButton(page, paymentMethod);
}

const SCENE_STEPS = {
  'home-banner': page => page.getByRole('button', {name: /^Ad:/}).waitFor(),
  offer: openPro,
  async loading(page) {
    await page.evaluate(() => {
      window.sidelight.phone.faults.inject('billing', 'getPrice', 'hang');
    });
    await openPro(page);
  },
  async unreachable(page) {
    await page.evaluate(() => window.sidelight.phone.billing.setReachable(false));
    await openPro(page);
  },
  async 'nothing-to-restore'(page) {
    await openPro(page);
    await page.getByRole('radiogroup', {name: 'Pro themes'}).getByRole('radio').nth(1).click();
    await pressButton(page, 'Restore purchase');
  },
  declined: page => buyPro(page, 'Use a declined card'),
  pending: page => buyPro(page, 'Pay later in cash'),
  async unsaved(page) {
    await page.evaluate(() => window.sidelight.phone.keyValueStore.throwAfterWrites(0));
    await buyPro(page, /^Pay$/);
  },
  'thank-you': page => buyPro(page, /^Pay$/),
};

export const scenes = Object.entries(SCENE_STEPS).map(([name, run]) => ({
  name,
  scenario: 'ready',
  run,
}));
