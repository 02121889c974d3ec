import {getPanelWindow} from '../../test/e2e/support/actions.mjs';
import {atEverySize, changeLayout, changeSettings, pressButton, setTiles} from '../panelSteps.mjs';

function startPlayback(page, fields) {
  return page.evaluate(session => window.sidelight.phone.media.startPlayback(session), fields);
}

const sceneSteps = {
  default() {},
  'second-page': page =>
    getPanelWindow(page)
      .getByRole('button', {name: /^Calendar/})
      .evaluate(element => element.scrollIntoView({inline: 'start', block: 'nearest'})),
  locked: page =>
    page.evaluate(() =>
      ['writeSettings', 'dndAccess', 'notificationAccess', 'accessibility'].forEach(key =>
        window.sidelight.phone.permissions.revoke(key),
      ),
    ),
  async notice(page) {
    await page.evaluate(() => window.sidelight.phone.dnd.setExternalRule(true));
    await pressButton(page, /^Do Not Disturb/);
  },
  empty: page => setTiles(page, []),
  'grid-3x4': page => changeLayout(page, {gridCols: 3, gridRows: 4}),
  'grid-5x5': page => changeLayout(page, {gridCols: 5, gridRows: 5}),
  async top(page) {
    await setTiles(page, ['wifi:2x1', 'flashlight', 'dnd', 'brightness:2x1', 'volume_media:2x1']);
    await changeSettings(page, {panelPosition: 'top'});
  },
  'toggle-sizes': page =>
    setTiles(page, [...atEverySize('dnd'), 'nfc', ...atEverySize('flashlight'), 'hotspot']),
  'slider-sizes': page =>
    setTiles(page, [...atEverySize('brightness'), 'volume_ring', ...atEverySize('volume_alarm')]),
  async 'slider-sheet'(page) {
    await setTiles(page, ['brightness', 'wifi', 'dnd', 'rotation']);
    await pressButton(page, /^Brightness/);
  },
  'music-and-clock-sizes': page =>
    setTiles(page, [...atEverySize('music'), 'battery', ...atEverySize('clock')]),
  'calendar-and-battery-sizes': page =>
    setTiles(page, [...atEverySize('calendar'), 'clock', ...atEverySize('battery')]),
  'music-sheet': page => pressButton(page, /^Music/),
  async 'music-nothing-playing'(page) {
    await setTiles(page, atEverySize('music'));
    await page.evaluate(() => window.sidelight.phone.media.stopPlayback());
  },
  async 'music-live-without-artwork'(page) {
    await setTiles(page, atEverySize('music'));
    await startPlayback(page, {
      packageName: 'com.example.radio',
      appName: 'City Radio',
      title: 'أمسية طويلة من الموسيقى الهادئة على الهواء مباشرة',
      artist: 'The Extraordinarily Long Evening Programme Orchestra',
      artworkUri: null,
      durationMs: null,
      canSkipNext: false,
      canSkipPrevious: false,
    });
  },
};

const STYLE_SAMPLE_THEME_IDS = ['voltage', 'sorbet', 'eclipse', 'ember', 'paper', 'mochi'];

export const scenes = [
  ...Object.entries(sceneSteps).map(([name, run]) => ({name, scenario: 'panel', run})),
  ...STYLE_SAMPLE_THEME_IDS.map(activeThemeId => ({
    name: `theme-${activeThemeId}`,
    scenario: 'panel',
    device: 'samsung-34',
    run: page => changeSettings(page, {isPro: true, activeThemeId}),
  })),
  {name: 'android-8', scenario: 'panel', device: 'basic-26'},
];
