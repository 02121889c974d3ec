import {pressBack} from '../../test/e2e/support/actions.mjs';

const pressControl = (page, role, name) => page.getByRole(role, {name}).click();
const openSettings = page => pressControl(page, 'button', /^Handle,/);
const scrollToGames = page =>
  page.getByRole('button', {name: /^Choose games/}).evaluate(row => row.scrollIntoView());
const scrollToCornerSwipe = page =>
  page.getByRole('switch', {name: /^Corner swipe/}).evaluate(row => row.scrollIntoView());

async function pickGames(page) {
  await openSettings(page);
  await pressControl(page, 'button', /^Choose games/);
  await pressControl(page, 'checkbox', /^Block Drop/);
  await pressControl(page, 'checkbox', /^Kart Rally/);
}

export const scenes = [
  {name: 'default', scenario: 'ready', run: openSettings},
  {name: 'panel-off', run: openSettings},
  {
    name: 'left-with-corner',
    scenario: 'ready',
    async run(page) {
      await openSettings(page);
      await pressControl(page, 'radio', 'Left');
      await pressControl(page, 'radio', 'Large');
      await pressControl(page, 'switch', /^Tap to open/);
      await pressControl(page, 'switch', /^Corner swipe/);
    },
  },
  {name: 'game-picker', scenario: 'ready', run: pickGames},
  {
    name: 'games',
    scenario: 'ready',
    async run(page) {
      await pickGames(page);
      await pressBack(page);
      await page.evaluate(() => window.sidelight.phone.apps.uninstall('com.example.kartrally'));
      await scrollToGames(page);
    },
  },
  {
    name: 'access-revoked',
    scenario: 'ready',
    async run(page) {
      await pickGames(page);
      await pressBack(page);
      await pressControl(page, 'switch', /^Corner swipe/);
      await page.evaluate(() => {
        window.sidelight.phone.permissions.revoke('accessibility');
        window.sidelight.phone.permissions.revoke('usageAccess');
      });
      await scrollToCornerSwipe(page);
    },
  },
  {
    name: 'corner-blocked',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.systemActions.setBlockedByPolicy(true));
      await openSettings(page);
      await scrollToCornerSwipe(page);
    },
  },
  {
    name: 'corner-disconnected',
    scenario: 'ready',
    async run(page) {
      await openSettings(page);
      await pressControl(page, 'switch', /^Corner swipe/);
      await page.evaluate(() => window.sidelight.phone.systemActions.setConnected(false));
      await scrollToCornerSwipe(page);
    },
  },
  {
    name: 'detection-failed',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => {
        const {phone, runtime} = window.sidelight;
        phone.faults.inject('foregroundApp', 'getState', 'unavailable');
        runtime.mirrors.foregroundApp.refresh();
      });
      await openSettings(page);
      await scrollToGames(page);
    },
  },
  {
    name: 'detection-unsupported',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.foregroundApp.setSupported(false));
      await openSettings(page);
      await scrollToGames(page);
    },
  },
];
