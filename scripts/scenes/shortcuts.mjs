import {atEverySize, changeSettings, pressButton, setTiles} from '../panelSteps.mjs';

const showApp = name => ['2x2', '2x1', '1x1'].map(size => `app:${size}:com.example.${name}`);

async function openPicker(page) {
  await setTiles(page, ['notes']);
  await pressButton(page, /^Notes/);
  await page.getByRole('radio', {name: 'Tunes'}).waitFor();
}

const sceneSteps = {
  async sizes(page) {
    await changeSettings(page, {shortcutApps: {notes: 'com.example.messages'}});
    await setTiles(page, [
      ...atEverySize('notes'),
      'alarm',
      ...atEverySize('qr_scanner'),
      'camera',
      'calculator:2x1',
      'timer:2x1',
    ]);
  },
  apps: page =>
    setTiles(page, [...showApp('tunes'), 'app:1x1:com.example.kartrally', ...showApp('removed')]),
  async 'service-not-running'(page) {
    await setTiles(page, [...atEverySize('screenshot'), 'lock_screen', 'power_menu:2x1']);
    await page.evaluate(() => window.sidelight.phone.systemActions.setConnected(false));
    await pressButton(page, /^Lock screen/);
  },
  picker: openPicker,
  async 'picker-uninstalled'(page) {
    await changeSettings(page, {shortcutApps: {notes: 'com.example.removed'}});
    await openPicker(page);
  },
};

export const scenes = Object.entries(sceneSteps).map(([name, run]) => ({
  name,
  scenario: 'panel',
  run,
}));
