import {getHandle, getSystemPage, pressBack, waitUntil} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const getServiceSwitch = page => page.getByRole('switch', {name: 'Control panel'});
const getExplanation = page => page.getByRole('dialog', {name: 'Allow the control panel'});

async function openOverlayPermissionPage() {
  const page = await openPhone();
  await getServiceSwitch(page).click();
  await getExplanation(page).getByRole('button', {name: 'Continue'}).click();
  await getSystemPage(page).getByRole('heading', {name: 'Display over other apps'}).waitFor();
  return page;
}

describe('turning on the panel on a fresh install', () => {
  test('shows the explanation before any system page or prompt', async () => {
    const page = await openPhone();

    await getServiceSwitch(page).click();
    await getExplanation(page).waitFor();

    const systemUi = await page.evaluate(() => ({
      startedIntents: window.sidelight.phone.intents.getStarted(),
      prompt: window.sidelight.phone.prompts.getCurrent(),
    }));
    expect(systemUi).toEqual({startedIntents: [], prompt: null});
  });

  test('leaves the switch off when the permission is denied', async () => {
    const page = await openOverlayPermissionPage();

    await pressBack(page);
    await page.getByRole('alert').getByText('is still off').waitFor();

    expect(await getServiceSwitch(page).isChecked()).toBe(false);
    expect(await getHandle(page).count()).toBe(0);
  });

  test('marks a denied overlay permission in Setup check', async () => {
    const page = await openOverlayPermissionPage();

    await pressBack(page);
    await page.getByRole('button', {name: /^Setup check/}).click();

    const overlayRow = page.getByLabel(/^Display over other apps, /);
    expect(await overlayRow.getAttribute('aria-label')).toContain('not allowed');
  });

  test('shows the handle when the permission is granted', async () => {
    const page = await openOverlayPermissionPage();

    await getSystemPage(page).getByRole('switch', {name: 'Allow Sidelight'}).click();
    await pressBack(page);

    await waitUntil(async () => expect(await getHandle(page).isVisible()).toBe(true));
  });
});
