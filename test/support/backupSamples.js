import {DEFAULT_THEME} from '../../src/domain/builtInThemes';
import {DEFAULT_LAYOUT} from '../../src/domain/defaultLayout';
import {DEFAULT_HANDLE_CONFIG} from '../../src/domain/handle';
import {packTiles} from '../../src/domain/packTiles';
import {BUILT_IN_PROFILES} from '../../src/domain/profile';
import {createBackup} from '../../src/domain/backup/backupData';

const createdAt = '2026-12-01T10:00:00.000Z';
const grid = {gridCols: 3, gridRows: 4};
const ownTheme = {...DEFAULT_THEME, builtIn: false, createdAt};

const SAMPLE_IMAGE_URI = 'file:///old-phone/theme-images/1.img';
export const SAMPLE_IMAGE_BASE64 = 'c3Vuc2V0';

/** A `BackupData` in which every record differs from a fresh install's. */
export const SAMPLE_DATA = {
  preferences: {
    activeThemeId: 'own-photo',
    panelPosition: 'top',
    openAnimation: 'zoom',
    appearance: 'dark',
    hapticsEnabled: false,
    shortcutApps: {calculator: 'com.example.calculator'},
  },
  handle: {...DEFAULT_HANDLE_CONFIG, side: 'left'},
  recorder: {audio: 'mic', resolution: '720p', countdownSec: 5},
  layout: {...DEFAULT_LAYOUT, ...grid, tiles: packTiles(DEFAULT_LAYOUT.tiles.slice(0, 4), grid)},
  themes: [
    {...ownTheme, id: 'own-color', name: 'Café 🌙'},
    {...ownTheme, id: 'own-photo', name: 'Sunset', bgType: 'image', bgImageUri: SAMPLE_IMAGE_URI},
  ],
  profiles: [
    {...BUILT_IN_PROFILES[1], brightness: 33},
    {
      ...BUILT_IN_PROFILES[2],
      id: 'gym',
      name: 'Gym',
      builtIn: false,
      themeId: 'own-color',
      createdAt,
    },
  ],
  schedules: [
    {
      id: 'daily',
      profileId: 'gym',
      startTime: '07:00',
      days: [1, 2, 3, 4, 5, 6, 7],
      enabled: true,
      createdAt,
    },
  ],
};

/** The text of a backup of `SAMPLE_DATA`, after `edit` has changed its parsed JSON. */
export function createSampleText(edit = () => {}) {
  const images = new Map([[SAMPLE_IMAGE_URI, SAMPLE_IMAGE_BASE64]]);
  const json = JSON.parse(JSON.stringify(createBackup(SAMPLE_DATA, images, '2027-01-05T18:30')));
  edit(json);
  return JSON.stringify(json, null, 2);
}
