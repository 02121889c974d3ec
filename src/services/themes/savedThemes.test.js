import {startPhone} from '../../../test/support/startPhone';
import {createOwnTheme} from '../../../test/support/themeActions';
import {deleteTheme} from './savedThemes';

const THEME = createOwnTheme();
const PROFILE = {
  id: 'reading',
  name: 'Reading',
  builtIn: false,
  icon: 'book-open',
  ringMode: 'vibrate',
  brightness: null,
  dnd: 'leave',
  rotation: 'leave',
  themeId: THEME.id,
  createdAt: '2027-01-02T00:00:00.000Z',
};

async function startWithActiveTheme() {
  const {phone, runtime} = await startPhone({
    settings: {activeThemeId: THEME.id},
    data: {themes: [THEME], profiles: [PROFILE]},
  });
  return {phone, dataStore: runtime.dataStore};
}

test('a profile that named a deleted theme keeps its other settings', async () => {
  const {dataStore} = await startWithActiveTheme();

  deleteTheme(dataStore, THEME);

  expect(dataStore.getState().profiles).toEqual([{...PROFILE, themeId: null}]);
});

test('undo restores the theme and every reference to it', async () => {
  const {dataStore} = await startWithActiveTheme();
  const previousData = dataStore.getState();
  const undoDelete = deleteTheme(dataStore, THEME);

  undoDelete();

  expect(dataStore.getState()).toEqual(previousData);
});

test('undo keeps a theme that was applied after the delete', async () => {
  const {dataStore} = await startWithActiveTheme();
  const undoDelete = deleteTheme(dataStore, THEME);
  dataStore.updateSettings({activeThemeId: 'voltage'});

  undoDelete();

  expect(dataStore.getState().settings.activeThemeId).toBe('voltage');
});

test('a delete that cannot be stored changes nothing', async () => {
  const {phone, dataStore} = await startWithActiveTheme();
  const previousData = dataStore.getState();
  phone.keyValueStore.throwAfterWrites(0);

  expect(() => deleteTheme(dataStore, THEME)).toThrow();
  expect(dataStore.getState()).toBe(previousData);
});
