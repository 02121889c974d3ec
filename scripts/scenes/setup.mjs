import {waitForAnimations} from '../../test/e2e/support/actions.mjs';

const pressButton = (page, name) => page.getByRole('button', {name}).click();
const openSetupCheck = page => pressButton(page, 'Setup check');

async function openGuide(page) {
  await openSetupCheck(page);
  await pressButton(page, 'Keep Sidelight running');
}

async function openExplanation(page, permissionName) {
  await openSetupCheck(page);
  await pressButton(page, `Fix ${permissionName}`);
}

export const scenes = [
  {name: 'check-fresh', device: 'xiaomi-30', run: openSetupCheck},
  {name: 'check-ready', scenario: 'ready', run: openSetupCheck},
  {
    name: 'check-loading',
    async run(page) {
      await openSetupCheck(page);
      await page.evaluate(() =>
        window.sidelight.runtime.deviceStore.setState({permissions: undefined}),
      );
    },
  },
  {
    name: 'check-failed',
    async run(page) {
      await openSetupCheck(page);
      await page.evaluate(() => {
        window.sidelight.phone.faults.inject('permissions', 'getState', 'unavailable');
        return window.sidelight.runtime.mirrors.permissions.refresh();
      });
    },
  },
  {name: 'guide', device: 'xiaomi-30', run: openGuide},
  {
    name: 'guide-makers',
    device: 'samsung-34',
    async run(page) {
      await openGuide(page);
      await pressButton(page, 'Phone maker');
    },
  },
  {name: 'explain-overlay', run: page => pressButton(page, 'Turn on control panel')},
  {name: 'explain-accessibility', run: page => openExplanation(page, 'Accessibility')},
  {
    name: 'dialog-blocked',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.permissions.block('camera'));
      await openExplanation(page, 'Camera');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'page-unavailable',
    async run(page) {
      await page.evaluate(() => {
        window.sidelight.phone.faults.inject('intents', 'startActivity', 'unavailable');
      });
      await openExplanation(page, 'Modify system settings');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'restricted-settings',
    async run(page) {
      await openExplanation(page, 'Notification access');
      await pressButton(page, 'Continue');
      await waitForAnimations(page);
      await page.evaluate(() => window.sidelight.phone.permissions.answerPage(false));
      await pressButton(page, 'Get help');
    },
  },
  {
    name: 'advanced-protection',
    async run(page) {
      await page.evaluate(() => window.sidelight.phone.systemActions.setBlockedByPolicy(true));
      await openExplanation(page, 'Accessibility');
    },
  },
];
