import {
  getHandle,
  getPanel,
  openPanel,
  openShade,
  pressBack,
  waitUntil,
} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const DESKTOP = {frame: 'auto', viewport: {width: 1280, height: 900}};

test('a reload keeps the grants and the stored data', async () => {
  const page = await openPhone({scenario: 'ready'});

  await page.goto(new URL('?frame=none', page.url()).href);

  expect(await page.getByRole('switch', {name: 'Control panel'}).isChecked()).toBe(true);
  expect(await getHandle(page).isVisible()).toBe(true);
});

test('Back leaves a stacked screen', async () => {
  const page = await openPhone();
  await page.getByRole('button', {name: /^Setup check/}).click();
  await page.getByRole('heading', {name: 'Setup check'}).waitFor();

  await pressBack(page);

  await waitUntil(async () => expect(await page.getByRole('tablist').isVisible()).toBe(true));
});

test('Back on another tab returns to Home', async () => {
  const page = await openPhone();
  await page.getByRole('tab', {name: 'Profiles'}).click();

  await pressBack(page);

  const homeTab = page.getByRole('tab', {name: 'Home', selected: true});
  await waitUntil(async () => expect(await homeTab.isVisible()).toBe(true));
});

test('the panel opens after a reboot', async () => {
  const page = await openPhone({scenario: 'ready'});

  await page.evaluate(() => window.sidelight.phone.reboot());
  await openPanel(page);

  expect(await getPanel(page).getByRole('slider', {name: 'Brightness'}).isVisible()).toBe(true);
});

test('the Quick Settings tile opens the panel', async () => {
  const page = await openPhone({scenario: 'ready'});
  await openShade(page);
  await page.getByRole('button', {name: 'Add tile'}).click();

  await page.getByRole('button', {name: 'Sidelight', exact: true}).click();

  await waitUntil(async () => expect(await getPanel(page).isVisible()).toBe(true));
});

test('a desktop window has controls that act on the framed phone', async () => {
  const page = await openPhone({scenario: 'ready', ...DESKTOP});

  await page.getByRole('button', {name: 'Kill service'}).click();

  const status = page.frameLocator('iframe').getByText('Stopped', {exact: true});
  await waitUntil(async () => expect(await status.isVisible()).toBe(true));
});

test('Reset returns to a fresh install', async () => {
  const page = await openPhone({scenario: 'ready', ...DESKTOP});

  await page.getByRole('button', {name: 'Reset', exact: true}).click();

  const button = page.frameLocator('iframe').getByRole('button', {name: 'Turn on control panel'});
  await waitUntil(async () => expect(await button.isVisible()).toBe(true));
});
