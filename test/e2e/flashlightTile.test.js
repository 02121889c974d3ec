import {dragPointer, getCenter, getPanel, openPanel, waitUntil} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const getLevelSlider = page => getPanel(page).getByRole('slider', {name: 'Flashlight level'});
const getTorchState = page => page.evaluate(() => window.sidelight.phone.torch.getState());

test('dragging the level slider to its end turns a multi-level torch fully on', async () => {
  const page = await openPhone({scenario: 'ready', device: 'samsung-34'});
  await openPanel(page);
  const start = await getCenter(getLevelSlider(page));

  await dragPointer(page, start, {x: start.x + 100, y: start.y});

  await waitUntil(async () =>
    expect(await getTorchState(page)).toMatchObject({isOn: true, level: 5, maxLevel: 5}),
  );
});

test('a torch without levels turns on and shows no level slider', async () => {
  const page = await openPhone({scenario: 'panel', device: 'xiaomi-30'});

  await getPanel(page).getByRole('button', {name: 'Flashlight, Off'}).click();
  await getPanel(page).getByRole('button', {name: 'Flashlight, On'}).waitFor();

  expect(await getTorchState(page)).toMatchObject({isOn: true});
  expect(await getLevelSlider(page).count()).toBe(0);
});
