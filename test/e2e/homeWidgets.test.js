import {getPanel, openShade, pressHome, waitUntil} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

async function addFromSettings(buttonName, answer) {
  const page = await openPhone({scenario: 'ready', device: 'samsung-34'});
  await pressButton(page, 'Settings');
  await pressButton(page, buttonName);
  await pressButton(page, answer);
  await pressHome(page);
  return page;
}

const waitUntilVisible = locator =>
  waitUntil(async () => expect(await locator.isVisible()).toBe(true));

test('a mini panel added in Settings switches the flashlight', async () => {
  const page = await addFromSettings('Add Mini panel to home screen', 'Add');

  await pressButton(page, 'Flashlight, Off');

  await waitUntilVisible(page.getByRole('button', {name: 'Flashlight, On', exact: true}));
});

test('an Open panel widget added in Settings opens the panel', async () => {
  const page = await addFromSettings('Add Open panel to home screen', 'Add');

  await page.getByRole('region', {name: 'Launcher'}).getByText('Open panel').click();

  await waitUntilVisible(getPanel(page));
});

test('a tile added in Settings opens the panel after a process kill', async () => {
  const page = await addFromSettings(/^Add to Quick Settings/, 'Add tile');
  await page.evaluate(() => window.sidelight.phone.killProcess());
  await openShade(page);

  const shade = page.getByRole('region', {name: 'Notification shade'});
  await shade.getByRole('button', {name: 'Sidelight', exact: true}).click();

  await waitUntilVisible(getPanel(page));
});
