import {openPanel, openShade} from '../../test/e2e/support/actions.mjs';
import {atEverySize, changeSettings, pressButton, setTiles} from '../panelSteps.mjs';

const openSheet = page => pressButton(page, /^Screen recorder/);

async function startCountdown(page) {
  await openSheet(page);
  await pressButton(page, 'Start recording');
  await page.getByRole('button', {name: 'Start now'}).click();
  await page.evaluate(() => window.sidelight.phone.clock.advanceSeconds(1));
}

async function startRecording(page) {
  await startCountdown(page);
  await page.evaluate(() => window.sidelight.phone.clock.advanceSeconds(2));
}

const sceneSteps = {
  sheet: openSheet,
  async 'low-storage'(page) {
    await page.evaluate(() => window.sidelight.phone.recorder.setFreeBytes(50e6));
    await openSheet(page);
    await pressButton(page, 'Start recording');
  },
  countdown: startCountdown,
  async 'countdown-neon'(page) {
    await changeSettings(page, {isPro: true, activeThemeId: 'voltage'});
    await startCountdown(page);
  },
  async 'sheet-pastel'(page) {
    await changeSettings(page, {isPro: true, activeThemeId: 'sorbet'});
    await openSheet(page);
  },
  idle: page => setTiles(page, atEverySize('recorder')),
  async recording(page) {
    await startRecording(page);
    await setTiles(page, atEverySize('recorder'));
    await openPanel(page);
  },
  async notification(page) {
    await startRecording(page);
    await openShade(page);
  },
  async saved(page) {
    await startRecording(page);
    await openPanel(page);
    await pressButton(page, /^Stop/);
  },
};

export const scenes = [
  ...Object.entries(sceneSteps).map(([name, run]) => ({name, scenario: 'panel', run})),
  {name: 'sheet-android-8', scenario: 'panel', device: 'basic-26', run: openSheet},
];
