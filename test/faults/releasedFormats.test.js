import {readdirSync, readFileSync} from 'fs';
import {join} from 'path';

import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {BUILT_IN_PROFILES} from '../../src/domain/profile';
import {decodeShareCode} from '../../src/domain/shareCode';
import {createMemoryStore} from '../fakes/modules/keyValueStore';
import {openPanel, queryPanel} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {startPhone} from '../support/startPhone';
import {expectLabel, expectNoCrash, expectText, pressLabel, renderApp} from './steps';

// Each directory holds what one release wrote on users' phones. Never edit or regenerate its files:
// when a test here fails, migrate the old format. A release that changes a format adds a directory.
const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
const LIST_NAMES = {theme: 'themes', profile: 'profiles', schedule: 'schedules'};

const listIds = items => items.map(({id}) => id);

/** The values of the stored `entries`, in the shape of `UserData`. */
function groupRecords(entries) {
  const data = {themes: [], profiles: [], schedules: []};
  for (const [key, text] of Object.entries(entries)) {
    const listName = LIST_NAMES[key.split('/')[0]];
    const {value} = JSON.parse(text);
    data[listName ?? key] = listName ? [...data[listName], value] : value;
  }
  return data;
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('release %s', release => {
  const readText = name => readFileSync(join(FIXTURES_DIRECTORY, release, name), 'utf8');
  const readJson = name => JSON.parse(readText(name));
  const entries = readJson('storage.json');

  test('its stored data loads whole', async () => {
    const {runtime} = await startPhone({keyValueStore: createMemoryStore(entries)});

    expect(runtime.dataStore.getInitialState()).toMatchObject(groupRecords(entries));
    expect(runtime.quarantinedKeys).toEqual([]);
  });

  test('a change that it left in the journal loads whole', async () => {
    const keyValueStore = createMemoryStore({journal: JSON.stringify(entries)});

    const {runtime} = await startPhone({keyValueStore});

    expect(runtime.dataStore.getInitialState()).toMatchObject(groupRecords(entries));
  });

  test('the app and the panel show its stored data', async () => {
    const {settings, themes} = groupRecords(entries);
    const activeTheme = themes.find(({id}) => id === settings.activeThemeId);
    const {phone} = await renderPhone({isReady: true, keyValueStore: createMemoryStore(entries)});

    await openPanel(phone);

    expectLabel(new RegExp(`^Theme, ${activeTheme.name}`));
    expect(queryPanel()).toBeOnTheScreen();
    expectNoCrash();
  });

  test('its built-in ids, which stored data refers to, still exist', () => {
    const {themes, profiles} = readJson('builtInIds.json');

    expect(listIds(BUILT_IN_THEMES)).toEqual(expect.arrayContaining(themes));
    expect(listIds(BUILT_IN_PROFILES)).toEqual(expect.arrayContaining(profiles));
  });

  test.each(readJson('shareCodes.json'))(
    'its share code for $theme.name opens',
    ({code, theme}) => {
      expect(decodeShareCode(code)).toMatchObject({ok: true, theme});
    },
  );

  test('its backup restores whole, with the image', async () => {
    const {phone, runtime} = await renderApp();
    const {preferences, images} = readJson('backup.json');
    const {handle, recorder, layout, themes, profiles, schedules} = groupRecords(entries);
    phone.prompts.queueAnswer('openFile', {name: 'backup.json', text: readText('backup.json')});

    await pressLabel('Settings');
    await pressLabel(/^Restore from/);
    await pressLabel('Restore');

    const [imageUri] = phone.themeImages.getUris();
    expectText('Backup restored');
    expect(await phone.device.themeImages.readBase64(imageUri)).toBe(images[0]);
    expect(runtime.dataStore.getState()).toMatchObject({
      settings: preferences,
      themes: themes.map(theme => ({...theme, bgImageUri: theme.bgImageUri && imageUri})),
      handle,
      recorder,
      layout,
      profiles,
      schedules,
    });
  });
});
