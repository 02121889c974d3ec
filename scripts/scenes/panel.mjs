import {getPanelWindow} from '../../test/e2e/support/actions.mjs';
import {atEverySize, changeLayout, changeSettings, pressButton, setTiles} from '../panelSteps.mjs';

const LIVE_STREAM = {
  packageName: 'com.example.radio',
  appName: 'City Radio',
  title: 'أمسية طويلة من الموسيقى الهادئة على الهواء مباشرة',
  artist: 'The Extraordinarily Long Evening Programme Orchestra',
  artworkUri: null,
  durationMs: null,
  canSkipNext: false,
  canSkipPrevious: false,
};

function startLiveStream(page) {
  return page.evaluate(session => window.sidelight.phone.media.startPlayback(session), LIVE_STREAM);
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
  async 'failed-tile'(page) {
    await page.evaluate(() =>
      window.sidelight.phone.faults.inject('display', 'setAutoRotate', 'unavailable'),
    );
    await pressButton(page, /^Auto-rotate/);
  },
  async 'unknown-state'(page) {
    await setTiles(page, ['battery:2x2', 'volume_media:2x1', 'battery', 'ring_mode']);
    await page.evaluate(() =>
      window.sidelight.runtime.deviceStore.setState({audio: undefined, battery: undefined}),
    );
  },
  // A session list that is no array makes the music tile throw while it renders.
  error: page => page.evaluate(() => window.sidelight.runtime.deviceStore.setState({media: {}})),
  empty: page => setTiles(page, []),
  'grid-3x4': page => changeLayout(page, {gridCols: 3, gridRows: 4}),
  'grid-5x5': page => changeLayout(page, {gridCols: 5, gridRows: 5}),
  async top(page) {
    await setTiles(page, ['wifi:2x1', 'flashlight', 'dnd', 'brightness:2x1', 'volume_media:2x1']);
    await changeSettings(page, {panelPosition: 'top'});
  },
  'toggle-sizes': page =>
    setTiles(page, [...atEverySize('dnd'), 'nfc', ...atEverySize('flashlight'), 'hotspot']),
  async 'flashlight-sheet'(page) {
    await setTiles(page, ['flashlight', 'wifi', 'dnd', 'rotation']);
    await pressButton(page, /^Flashlight/);
  },
  async 'slider-sizes'(page) {
    await setTiles(page, [
      ...atEverySize('brightness'),
      'volume_ring',
      ...atEverySize('volume_alarm'),
    ]);
    await page.evaluate(() => window.sidelight.phone.display.setState({isAdaptive: true}));
  },
  'cards-5x5': page =>
    setTiles(
      page,
      [
        'music:2x1',
        'brightness:2x2',
        'wifi',
        'battery:2x1',
        'calendar:2x2',
        'clock:2x1',
        'dnd:2x1',
      ],
      {gridCols: 5, gridRows: 5},
    ),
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
    await startLiveStream(page);
  },
  async 'music-sheet-live'(page) {
    await startLiveStream(page);
    await pressButton(page, /^Music/);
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
