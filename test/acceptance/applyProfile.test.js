import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {applyProfile} from '../../src/services/profiles/applyProfile';
import {pressToggle} from '../../src/services/tiles/toggles';
import {PRESET_NAMES} from '../fakes/presets';
import {createProfile, getPhoneSettings} from '../support/profileData';
import {runAndSettle, startPhone} from '../support/startPhone';

const COUPLED_PRESETS = ['pixel-36', 'basic-26'];
const FREE_THEME = BUILT_IN_THEMES.findLast(({premium}) => !premium);
const PREMIUM_THEME = BUILT_IN_THEMES.find(({premium}) => premium);

/** `fields` are the settings of the stored profile `reading`. */
function startWithProfile(fields, options) {
  return startPhone({isReady: true, data: {profiles: [createProfile(fields)]}, ...options});
}

const getOutcomes = ({results}) =>
  Object.fromEntries(results.map(({setting, outcome}) => [setting, outcome]));

async function applyAndGetOutcomes(runtime, profileId) {
  const {report} = await applyProfile(runtime, profileId);
  return getOutcomes(report);
}

describe.each(PRESET_NAMES)('on %s', preset => {
  test('Night makes the phone silent with DND on', async () => {
    const {phone, runtime} = await startPhone({isReady: true, preset});

    await applyProfile(runtime, 'night');

    expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'silent', isDndOn: true});
  });

  test('each built-in profile applies in full after each other one', async () => {
    const {runtime} = await startPhone({isReady: true, preset});
    const profileIds = ['home', 'work', 'night', 'gaming'];
    const failures = [];

    for (const profileId of profileIds.flatMap(first =>
      profileIds.flatMap(second => [first, second]),
    )) {
      await applyProfile(runtime, profileId);
      failures.push(runtime.dataStore.getState().automation.lastFailure);
    }

    expect(failures.filter(Boolean)).toEqual([]);
  });

  test.each(['home', 'work', 'night', 'gaming'])(
    'undoing %s restores the phone',
    async profileId => {
      const {phone, runtime} = await startPhone({isReady: true, preset});
      phone.audio.setRingMode('vibrate');
      phone.display.setState({brightness: 77, isAdaptive: true});
      const expected = getPhoneSettings(phone);
      const {undo} = await applyProfile(runtime, profileId);

      await undo();

      expect(getPhoneSettings(phone)).toEqual(expected);
    },
  );

  test('a ring mode with DND left keeps DND on', async () => {
    const {phone, runtime} = await startWithProfile({ringMode: 'vibrate'}, {preset});
    await phone.device.dnd.setEnabled(true);

    await applyProfile(runtime, 'reading');

    expect(phone.dnd.getState().isOn).toBe(true);
  });
});

describe.each(COUPLED_PRESETS)('where silent mode and DND are coupled, as on %s', preset => {
  test('silent with DND off stays silent and reports DND as not possible', async () => {
    const {phone, runtime} = await startWithProfile({ringMode: 'silent', dnd: 'off'}, {preset});

    const outcomes = await applyAndGetOutcomes(runtime, 'reading');

    expect(outcomes).toEqual({ringMode: 'applied', dnd: 'linkedToSilent'});
    expect(phone.audio.getState().ringMode).toBe('silent');
  });

  test('silent with DND left reports that DND switched too', async () => {
    const {runtime} = await startWithProfile({ringMode: 'silent'}, {preset});

    expect(await applyAndGetOutcomes(runtime, 'reading')).toEqual({ringMode: 'appliedWithDnd'});
  });

  test('undoing silent also ends the DND that came with it', async () => {
    const {phone, runtime} = await startWithProfile({ringMode: 'silent'}, {preset});
    const {undo} = await applyProfile(runtime, 'reading');

    await undo();

    expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'ring', isDndOn: false});
  });

  test('vibrate with DND on reports that the phone shows silent', async () => {
    const {runtime} = await startPhone({isReady: true, preset});

    expect(await applyAndGetOutcomes(runtime, 'gaming')).toMatchObject({
      ringMode: 'appliedUnderDnd',
    });
  });

  test('DND off ends the DND of Night after Gaming', async () => {
    const {phone, runtime} = await startWithProfile({dnd: 'off'}, {preset});
    await applyProfile(runtime, 'gaming');
    await applyProfile(runtime, 'night');

    await applyProfile(runtime, 'reading');

    expect(phone.dnd.getState().isOn).toBe(false);
  });
});

describe("another app's DND", () => {
  test('stays on from API 35, and the report says so', async () => {
    const {phone, runtime} = await startPhone({isReady: true});
    phone.dnd.setExternalRule(true);

    const outcomes = await applyAndGetOutcomes(runtime, 'home');

    expect(outcomes).toMatchObject({dnd: 'dndOnElsewhere', brightness: 'applied'});
    expect(phone.dnd.getState().isOn).toBe(true);
  });

  test('does not take Night with it when it ends', async () => {
    const {phone, runtime} = await startPhone({isReady: true});
    phone.dnd.setExternalRule(true);
    await applyProfile(runtime, 'night');

    phone.dnd.setExternalRule(false);

    expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'silent', isDndOn: true});
  });

  test('is the only rule left after Undo, so DND ends with it', async () => {
    const {phone, runtime} = await startPhone({isReady: true});
    phone.dnd.setExternalRule(true);
    const {undo} = await applyProfile(runtime, 'night');

    await undo();
    phone.dnd.setExternalRule(false);

    expect(phone.dnd.getState().isOn).toBe(false);
  });
});

test('Undo keeps a DND that the panel had turned on', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  await pressToggle(runtime, 'dnd');
  const {undo} = await applyProfile(runtime, 'night');

  await undo();

  expect(phone.dnd.getState().isOn).toBe(true);
});

test('DND off is not written when DND is already off', async () => {
  const {phone, runtime} = await startPhone({isReady: true});

  await applyProfile(runtime, 'home');

  expect(phone.getCalls('dnd', 'setEnabled')).toEqual([]);
});

test('without DND access, Home sets the display and names the blocked settings', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  await applyProfile(runtime, 'night');
  phone.permissions.revoke('dndAccess', {isAnnounced: false});

  expect(await applyAndGetOutcomes(runtime, 'home')).toEqual({
    ringMode: 'needsPermission',
    dnd: 'needsPermission',
    brightness: 'applied',
    rotation: 'applied',
  });
});

test('the ring mode is not possible on a fixed-volume device', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  phone.audio.configure({isVolumeFixed: true});

  expect(await applyAndGetOutcomes(runtime, 'work')).toMatchObject({ringMode: 'unsupported'});
});

test('the read-back finds a display write that the phone ignored', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  phone.display.setIgnoringWrites(true);

  expect(await applyAndGetOutcomes(runtime, 'home')).toMatchObject({
    brightness: 'ignored',
    rotation: 'ignored',
  });
});

test('a write that hangs times out, and the later settings still apply', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  phone.faults.inject('audio', 'setRingMode', 'hang');

  const outcomes = applyAndGetOutcomes(runtime, 'work');
  await runAndSettle(undefined, 6000);

  expect(await outcomes).toMatchObject({ringMode: 'unavailable', brightness: 'applied'});
});

test('a setting that cannot be read back is not reported as applied', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  phone.faults.inject('dnd', 'getState', 'unavailable');

  expect(await applyAndGetOutcomes(runtime, 'gaming')).toMatchObject({dnd: 'unavailable'});
});

test('a profile of which nothing applied is not active', async () => {
  const {runtime} = await startPhone();

  await applyProfile(runtime, 'night');

  expect(runtime.dataStore.getState().settings.activeProfileId).toBeNull();
});

test('of two simultaneous applies the second wins in full', async () => {
  const {phone, runtime} = await startPhone({isReady: true});

  await Promise.all([applyProfile(runtime, 'night'), applyProfile(runtime, 'work')]);

  expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'vibrate', isDndOn: false});
  expect(runtime.dataStore.getState().settings.activeProfileId).toBe('work');
});

test('with storage full the apply rejects and leaves the phone unchanged', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  const expected = getPhoneSettings(phone);
  phone.keyValueStore.throwAfterWrites(0);

  await expect(applyProfile(runtime, 'night')).rejects.toThrow();

  expect(getPhoneSettings(phone)).toEqual(expected);
});

test('a kill during the writes leaves no profile marked active', async () => {
  const {phone, runtime} = await startPhone({isReady: true});
  await applyProfile(runtime, 'work');
  phone.faults.hold('display', 'setBrightness');
  await runAndSettle(() => applyProfile(runtime, 'night'));

  phone.killProcess();
  const restarted = await startPhone({phone});

  expect(restarted.runtime.dataStore.getState().settings.activeProfileId).toBeNull();
});

describe("a profile's theme", () => {
  const getThemeId = runtime => runtime.dataStore.getState().settings.activeThemeId;

  test('becomes the panel theme', async () => {
    const {runtime} = await startWithProfile({themeId: FREE_THEME.id});

    await applyProfile(runtime, 'reading');

    expect(getThemeId(runtime)).toBe(FREE_THEME.id);
  });

  test('is switched back by undo', async () => {
    const {runtime} = await startWithProfile({themeId: FREE_THEME.id});
    const expected = getThemeId(runtime);
    const {undo} = await applyProfile(runtime, 'reading');

    await undo();

    expect(getThemeId(runtime)).toBe(expected);
  });

  test.each([
    [PREMIUM_THEME.id, 'themeLocked'],
    ['deleted-theme', 'themeMissing'],
  ])('%s is reported as %s and not applied', async (themeId, outcome) => {
    const {runtime} = await startWithProfile({themeId});

    expect(await applyAndGetOutcomes(runtime, 'reading')).toEqual({theme: outcome});
    expect(getThemeId(runtime)).not.toBe(themeId);
  });
});
