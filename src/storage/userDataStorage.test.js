import {createMemoryStore} from '../../test/fakes/modules/keyValueStore';
import {DEFAULT_THEME} from '../domain/builtInThemes';
import {createUserDataStorage} from './userDataStorage';

const FIRST_THEME = {...DEFAULT_THEME, id: 'first', builtIn: false};
const SECOND_THEME = {...DEFAULT_THEME, id: 'second', builtIn: false};

function loadData(keyValueStore) {
  return createUserDataStorage(keyValueStore).load().data;
}

function changeThreeRecords(data) {
  return {
    ...data,
    settings: {...data.settings, activeThemeId: 'second'},
    themes: [FIRST_THEME, SECOND_THEME],
  };
}

function createFilledStore() {
  const keyValueStore = createMemoryStore();
  const data = loadData(keyValueStore);
  createUserDataStorage(keyValueStore).save(data, changeThreeRecords(data));
  return keyValueStore;
}

/** Wraps `keyValueStore` so that `limit.writeCount` more writes succeed and later ones throw. */
function limitWrites(keyValueStore, limit) {
  const guard =
    write =>
    (...args) => {
      if (limit.writeCount-- <= 0) {
        throw new Error('Storage is full');
      }
      write(...args);
    };
  return {...keyValueStore, set: guard(keyValueStore.set), remove: guard(keyValueStore.remove)};
}

test('saved data loads unchanged', () => {
  expect(loadData(createFilledStore())).toEqual(changeThreeRecords(loadData(createMemoryStore())));
});

test('an item that left its list is removed from storage', () => {
  const keyValueStore = createFilledStore();
  const data = loadData(keyValueStore);

  createUserDataStorage(keyValueStore).save(data, {...data, themes: data.themes.slice(1)});

  expect(loadData(keyValueStore).themes).toEqual([SECOND_THEME]);
});

test('an invalid record is refused together with the rest of its change', () => {
  const keyValueStore = createMemoryStore();
  const data = loadData(keyValueStore);
  const invalidData = {...changeThreeRecords(data), themes: [{...FIRST_THEME, blur: 26}]};

  expect(() => createUserDataStorage(keyValueStore).save(data, invalidData)).toThrow(/26/);
  expect(keyValueStore.getAllKeys()).toEqual([]);
});

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['an empty value', ''],
  ['a wrong shape', '{"version":1,"value":{"id":7}}'],
  ['a newer version', JSON.stringify({version: 2, value: FIRST_THEME})],
])('a record with %s', (_, corruptText) => {
  test('takes no other record with it', () => {
    const keyValueStore = createFilledStore();
    const data = loadData(keyValueStore);
    keyValueStore.set('theme/first', corruptText);

    expect(loadData(keyValueStore)).toEqual({...data, themes: [SECOND_THEME]});
  });

  test('is set aside and survives a save to its key', () => {
    const keyValueStore = createMemoryStore({settings: corruptText});
    const storage = createUserDataStorage(keyValueStore);
    const {data} = storage.load();

    storage.save(data, changeThreeRecords(data));

    expect(storage.getQuarantinedKeys()).toEqual(['settings']);
    expect(keyValueStore.getAllKeys().map(keyValueStore.getString)).toContain(corruptText);
  });
});

test('a corrupt record that could not be set aside at launch is set aside by the next save', () => {
  const keyValueStore = createMemoryStore({settings: 'corrupt'});
  const limit = {writeCount: 0};
  const storage = createUserDataStorage(limitWrites(keyValueStore, limit));
  const {data} = storage.load();
  limit.writeCount = Infinity;

  storage.save(data, changeThreeRecords(data));

  expect(keyValueStore.getAllKeys().map(keyValueStore.getString)).toContain('corrupt');
});

test('a corrupt journal is set aside once and changes no record', () => {
  const keyValueStore = createFilledStore();
  const expectedData = loadData(keyValueStore);
  keyValueStore.set('journal', '{"settings":');

  const loads = [1, 2].map(() => createUserDataStorage(keyValueStore).load());

  expect(loads).toMatchObject([
    {data: expectedData, quarantinedTexts: ['{"settings":']},
    {data: expectedData, quarantinedTexts: ['{"settings":']},
  ]);
});

test('a change whose first write fails stores nothing', () => {
  const keyValueStore = createMemoryStore();
  const data = loadData(keyValueStore);
  const storage = createUserDataStorage(limitWrites(keyValueStore, {writeCount: 0}));

  expect(() => storage.save(data, changeThreeRecords(data))).toThrow('Storage is full');
  expect(loadData(keyValueStore)).toEqual(data);
});

test.each([1, 2, 3, 4])('a change interrupted after %i writes loads whole', writeCount => {
  const keyValueStore = createMemoryStore();
  const data = loadData(keyValueStore);
  const storage = createUserDataStorage(limitWrites(keyValueStore, {writeCount}));

  storage.save(data, changeThreeRecords(data));

  expect(loadData(keyValueStore)).toEqual(changeThreeRecords(data));
});

test('an interrupted change does not overwrite a later one', () => {
  const keyValueStore = createMemoryStore();
  const limit = {writeCount: 1};
  const storage = createUserDataStorage(limitWrites(keyValueStore, limit));
  const {data} = storage.load();
  const changedData = changeThreeRecords(data);
  storage.save(data, changedData);
  limit.writeCount = Infinity;

  storage.save(changedData, {...changedData, settings: data.settings});

  expect(loadData(keyValueStore).settings).toEqual(data.settings);
});
