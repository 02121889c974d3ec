import {createTile, DEFAULT_LAYOUT} from './defaultLayout';
import {DEFAULT_HANDLE_CONFIG} from './handle';
import {PERMISSION_KEYS} from './permission';
import {DEFAULT_RECORDER_CONFIG} from './recorder';
import {DEFAULT_SETTINGS} from './settings';
import {createSetupCheck} from './setupCheck';

const NO_GRANTS = Object.fromEntries(PERMISSION_KEYS.map(key => [key, false]));
const NO_OP_PROFILE = {
  id: 'p',
  ringMode: 'leave',
  brightness: null,
  dnd: 'leave',
  rotation: 'leave',
};

function runCheck({tileKeys = [], apiLevel = 36, grants = NO_GRANTS, ...overrides} = {}) {
  const data = {
    settings: DEFAULT_SETTINGS,
    layout: {...DEFAULT_LAYOUT, tiles: tileKeys.map(key => createTile(key))},
    handle: DEFAULT_HANDLE_CONFIG,
    recorder: DEFAULT_RECORDER_CONFIG,
    schedules: [],
    profiles: [],
    ...overrides,
  };
  return createSetupCheck(data, grants, apiLevel);
}

const getNeededKeys = options => runCheck(options).needed.map(({key}) => key);

function getListedKeys(apiLevel) {
  const {needed, optional} = runCheck({apiLevel});
  return [...needed, ...optional].map(({key}) => key);
}

describe('listed permissions', () => {
  test.each([
    ['notifications', 33, 32],
    ['exactAlarms', 31, 30],
    ['bluetooth', 31, 30],
    ['bluetooth', 32, 33],
    ['storage', 28, 29],
  ])('%s is listed on API %i and not on API %i', (key, listedApiLevel, unlistedApiLevel) => {
    expect(getListedKeys(listedApiLevel)).toContain(key);
    expect(getListedKeys(unlistedApiLevel)).not.toContain(key);
  });
});

describe('needed permissions', () => {
  test('with no feature in use, only the overlay is needed', () => {
    expect(getNeededKeys()).toEqual(['overlay']);
  });

  test('an enabled panel needs the battery exemption', () => {
    const settings = {...DEFAULT_SETTINGS, serviceEnabled: true};

    expect(getNeededKeys({settings})).toContain('batteryExemption');
  });

  test.each([
    ['brightness', 'writeSettings', 36],
    ['dnd', 'dndAccess', 36],
    ['bluetooth', 'bluetooth', 31],
    ['recorder', 'notifications', 36],
    ['recorder', 'storage', 28],
  ])('a %s tile needs %s on API %i', (tileKey, expectedKey, apiLevel) => {
    expect(getNeededKeys({tileKeys: [tileKey], apiLevel})).toEqual(['overlay', expectedKey]);
  });

  test('music and screenshot tiles leave their sensitive permissions optional', () => {
    expect(getNeededKeys({tileKeys: ['music', 'screenshot']})).toEqual(['overlay']);
  });

  test('recording with audio needs the microphone', () => {
    const recorder = {...DEFAULT_RECORDER_CONFIG, audio: 'device'};

    expect(getNeededKeys({tileKeys: ['recorder'], recorder})).toContain('microphone');
  });

  test('the corner swipe needs accessibility', () => {
    const handle = {...DEFAULT_HANDLE_CONFIG, cornerSwipe: true};

    expect(getNeededKeys({handle})).toContain('accessibility');
  });

  test('hiding the handle in a game needs usage access', () => {
    const handle = {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: ['com.example.game']};

    expect(getNeededKeys({handle})).toContain('usageAccess');
  });

  test("a schedule needs its own permissions and its profile's", () => {
    const profiles = [{...NO_OP_PROFILE, dnd: 'on'}];
    const schedules = [{profileId: 'p', enabled: true}];

    expect(getNeededKeys({profiles, schedules})).toEqual([
      'overlay',
      'batteryExemption',
      'dndAccess',
      'notifications',
      'exactAlarms',
    ]);
  });

  test('a disabled schedule needs nothing', () => {
    const profiles = [{...NO_OP_PROFILE, brightness: 10}];
    const schedules = [{profileId: 'p', enabled: false}];

    expect(getNeededKeys({profiles, schedules})).toEqual(['overlay']);
  });
});

test('only needed permissions that are not granted count as missing', () => {
  const check = runCheck({tileKeys: ['dnd'], grants: {...NO_GRANTS, overlay: true}});

  expect(check.missingKeys).toEqual(['dndAccess']);
});
