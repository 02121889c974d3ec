import {getPanel, getSystemPage, openPanel, pressBack, waitUntil} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

const getWifiTile = page => getPanel(page).getByRole('button', {name: /^Wi-Fi,/});

describe('the Wi-Fi tile on Android 16', () => {
  const options = {scenario: 'panel', device: 'pixel-36'};

  test('has the badge "Opens panel"', async () => {
    const page = await openPhone(options);

    expect(await getWifiTile(page).innerText()).toContain('Opens panel');
  });

  test('opens the system internet panel', async () => {
    const page = await openPhone(options);

    await getWifiTile(page).click();

    expect(await getSystemPage(page).getByRole('heading').innerText()).toBe('Internet');
  });

  test('shows a change that was made in the system panel', async () => {
    const page = await openPhone(options);
    await getWifiTile(page).click();

    await getSystemPage(page).getByRole('switch', {name: 'Wi-Fi'}).click();
    await pressBack(page);
    await openPanel(page);

    await waitUntil(async () => expect(await getWifiTile(page).innerText()).toContain('Off'));
  });
});

test('the Wi-Fi tile on Android 8 switches Wi-Fi directly', async () => {
  const page = await openPhone({scenario: 'panel', device: 'basic-26'});

  await getWifiTile(page).click();

  await waitUntil(async () =>
    expect(await getWifiTile(page).getAttribute('aria-label')).toBe('Wi-Fi, Off, Direct'),
  );
});
