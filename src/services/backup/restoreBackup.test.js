import {
  createSampleText,
  SAMPLE_DATA,
  SAMPLE_IMAGE_BASE64,
} from '../../../test/support/backupSamples';
import {runAndSettle, startPhone} from '../../../test/support/startPhone';
import {selectBackupData} from '../../domain/backup/backupData';
import {parseBackup} from '../../domain/backup/parseBackup';
import {BUILT_IN_THEMES, DEFAULT_THEME} from '../../domain/builtInThemes';
import {getActiveTheme} from '../activeTheme';
import {createRuntime} from '../runtime';
import {createBackupFile} from './createBackupFile';
import {restoreBackup} from './restoreBackup';

const restoreSample = (runtime, edit) =>
  restoreBackup(runtime, parseBackup(createSampleText(edit)).backup);

const loadStoredData = phone => selectBackupData(createRuntime(phone.device).dataStore.getState());

test('every record is stored, with its image as a new file', async () => {
  const {phone, runtime} = await startPhone();

  await restoreSample(runtime);

  const [bgImageUri] = phone.themeImages.getUris();
  const [colorTheme, photoTheme] = SAMPLE_DATA.themes;
  const themes = [colorTheme, {...photoTheme, bgImageUri}];
  expect(loadStoredData(phone)).toEqual({...SAMPLE_DATA, themes});
  expect(await phone.device.themeImages.readBase64(bgImageUri)).toBe(SAMPLE_IMAGE_BASE64);
});

test('a backup of restored data equals the original', async () => {
  const {runtime} = await startPhone();
  await restoreSample(runtime);

  const {file} = await createBackupFile(runtime);

  const expected = {...JSON.parse(createSampleText()), savedAt: expect.any(String)};
  expect(JSON.parse(file.text)).toEqual(expected);
});

describe('an edited file', () => {
  test('cannot set Pro or the service switch', async () => {
    const {runtime} = await startPhone();

    await restoreSample(runtime, json =>
      Object.assign(json.preferences, {isPro: true, serviceEnabled: true}),
    );

    expect(runtime.dataStore.getState().settings).toMatchObject({
      isPro: false,
      serviceEnabled: false,
    });
  });

  test('cannot point a theme at a file', async () => {
    const {phone, runtime} = await startPhone();

    await restoreSample(runtime, json =>
      json.themes.forEach(theme => (theme.bgImageUri = 'file:///other.jpg')),
    );

    const imageUris = loadStoredData(phone).themes.map(theme => theme.bgImageUri);
    expect(imageUris).toEqual([null, ...phone.themeImages.getUris()]);
  });

  test('cannot change which records are built in', async () => {
    const {phone, runtime} = await startPhone();

    await restoreSample(runtime, json => {
      json.themes[0].builtIn = true;
      json.profiles[0].builtIn = false;
      json.profiles[1].builtIn = true;
    });

    expect(loadStoredData(phone)).toMatchObject({
      themes: [{builtIn: false}, {builtIn: false}],
      profiles: [{builtIn: true}, {builtIn: false}],
    });
  });

  test('cannot unlock a copy of a premium theme', async () => {
    const {runtime} = await startPhone();
    const premiumTheme = BUILT_IN_THEMES.find(theme => theme.premium);

    await restoreSample(runtime, json => {
      json.themes[1] = {...premiumTheme, id: 'own-photo', premium: false, imageIndex: null};
    });

    expect(getActiveTheme(runtime)).toBe(DEFAULT_THEME);
  });

  test('cannot make tiles overlap', async () => {
    const {phone, runtime} = await startPhone();

    await restoreSample(runtime, json =>
      json.layout.tiles.forEach(tile => Object.assign(tile, {col: 0, row: 0})),
    );

    expect(loadStoredData(phone).layout).toEqual(SAMPLE_DATA.layout);
  });
});

describe('a failure', () => {
  test('to write an image changes nothing', async () => {
    const {phone, runtime} = await startPhone();
    const previousData = loadStoredData(phone);
    phone.faults.inject('themeImages', 'writeBase64', 'unavailable');

    await expect(restoreSample(runtime)).rejects.toThrow('themeImages.writeBase64');

    expect(loadStoredData(phone)).toEqual(previousData);
  });

  test('to store the records removes the written images', async () => {
    const {phone, runtime} = await startPhone();
    phone.keyValueStore.throwAfterWrites(0);

    await expect(restoreSample(runtime)).rejects.toThrow('Storage is full');

    expect(phone.themeImages.getUris()).toEqual([]);
  });
});

describe('a restored schedule', () => {
  async function restoreAfterIdleDay() {
    const {phone, runtime} = await startPhone({
      isReady: true,
      data: {schedules: [{...SAMPLE_DATA.schedules[0], profileId: 'home', enabled: false}]},
    });
    const {automation} = runtime.dataStore.getState();
    runtime.dataStore.commit({automation: {...automation, lastHandledAt: '2026-12-01T00:00'}});
    await restoreSample(runtime);
    await runAndSettle();
    return phone;
  }

  test('does not apply its past occurrence', async () => {
    const phone = await restoreAfterIdleDay();

    expect(phone.dnd.getState().isOn).toBe(false);
  });

  test('applies its next occurrence', async () => {
    const phone = await restoreAfterIdleDay();

    await phone.clock.advanceMinutes(24 * 60);

    expect(phone.dnd.getState().isOn).toBe(true);
  });
});

test('undoing brings back the previous data and keeps a purchase made since', async () => {
  const {phone, runtime} = await startPhone();
  const previousData = loadStoredData(phone);
  const undo = await restoreSample(runtime);
  runtime.dataStore.updateSettings({isPro: true});

  undo();

  expect(loadStoredData(phone)).toEqual(previousData);
  expect(runtime.dataStore.getState().settings.isPro).toBe(true);
});
