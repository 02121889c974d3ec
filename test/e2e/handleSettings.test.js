import {
  dragPointer,
  getCenter,
  getHandle,
  launchApp,
  pressHome,
  waitForAnimations,
  waitUntil,
} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

async function openSettings() {
  const page = await openPhone({scenario: 'ready'});
  await page.getByRole('button', {name: /^Handle,/}).click();
  await waitForAnimations(page);
  return page;
}

test('dragging the position slider moves the real handle down', async () => {
  const page = await openSettings();
  const initialCenter = await getCenter(getHandle(page));
  const start = await getCenter(page.getByRole('slider', {name: 'Vertical position'}));

  await dragPointer(page, start, {x: start.x + 120, y: start.y});

  await waitUntil(async () =>
    expect((await getCenter(getHandle(page))).y).toBeGreaterThan(initialCenter.y + 200),
  );
});

test('the handle is hidden in a chosen game and returns after it', async () => {
  const page = await openSettings();
  await page.getByRole('button', {name: /^Choose games/}).click();
  await page.getByRole('checkbox', {name: /^Block Drop/}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await launchApp(page, 'Block Drop');
  await waitUntil(async () => expect(await getHandle(page).isVisible()).toBe(false));

  await pressHome(page);
  await waitUntil(async () => expect(await getHandle(page).isVisible()).toBe(true));
});
