import {launchApp, openShade, pressHome} from '../../test/e2e/support/actions.mjs';

export const scenes = [
  {name: 'home', scenario: 'ready', run: pressHome},
  {
    name: 'widgets',
    scenario: 'ready',
    async run(page) {
      await page.evaluate(async () => {
        await window.sidelight.phone.homeWidgets.addWidget('miniPanel');
        await window.sidelight.phone.homeWidgets.addWidget('openPanel');
      });
      await pressHome(page);
    },
  },
  {name: 'other-app', scenario: 'ready', run: page => launchApp(page, 'Messages')},
  {name: 'game', scenario: 'ready', run: page => launchApp(page, 'Block Drop')},
  {name: 'shade', scenario: 'ready', run: openShade},
  {
    name: 'system-page',
    scenario: 'panel',
    run: page => page.getByRole('button', {name: /^Wi-Fi,/}).click(),
  },
  {
    name: 'gallery',
    run: page =>
      page.evaluate(() => {
        window.sidelight.phone.device.themeImages.pickImage();
      }),
  },
];
