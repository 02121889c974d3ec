import {changeSettings, setOwnProfiles} from '../panelSteps.mjs';

export const scenes = [
  {name: 'first-launch'},
  {name: 'running', scenario: 'ready'},
  {
    name: 'off',
    scenario: 'ready',
    run: page => page.getByRole('switch', {name: 'Control panel'}).click(),
  },
  {
    name: 'stopped',
    scenario: 'ready',
    device: 'xiaomi-30',
    run: page => page.evaluate(() => window.sidelight.phone.overlay.killService()),
  },
  {
    name: 'status-unknown',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => {
        const {phone} = window.sidelight;
        phone.faults.inject('overlay', 'getState', 'unavailable');
        phone.killProcess();
        phone.screen.openOwnApp();
      });
      await page.getByRole('button', {name: 'Check again'}).waitFor();
    },
  },
  {
    name: 'needs-permission',
    scenario: 'ready',
    run: page => page.evaluate(() => window.sidelight.phone.permissions.revoke('overlay')),
  },
  {
    name: 'notification-offer',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.permissions.grant('overlay'));
      await page.getByRole('button', {name: 'Turn on control panel'}).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'damaged-data',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => {
        const {phone} = window.sidelight;
        phone.keyValueStore.set('layout', '{');
        phone.keyValueStore.set('theme/a', '{');
        phone.killProcess();
        phone.overlay.restartService();
        phone.screen.openOwnApp();
      });
      await page.getByText('Some saved data was set aside').waitFor();
    },
  },
  {
    name: 'pro-with-long-names',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.billing.setOwnership('owned'));
      await setOwnProfiles(page, [['Weekend at the summer cottage', 'sun']]);
      await changeSettings(page, {
        isPro: true,
        activeThemeId: 'voltage',
        activeProfileId: 'own-0',
      });
    },
  },
  {
    name: 'render-error',
    async run(page) {
      await page.evaluate(() => {
        const {device} = window.sidelight.runtime;
        device.info = {...device.info, brand: null};
      });
      await page.getByRole('button', {name: 'Setup check'}).click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
