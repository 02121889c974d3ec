import {SAMPLE_DATA, SAMPLE_IMAGE_BASE64} from '../../../test/support/backupSamples';
import {startPhone} from '../../../test/support/startPhone';
import {MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {createBackupFile} from './createBackupFile';

const [, PHOTO_THEME] = SAMPLE_DATA.themes;

async function startWithImage(base64, themeIds = ['first']) {
  const {phone, runtime} = await startPhone({isReady: true, settings: {isPro: true}});
  const bgImageUri = phone.themeImages.storeImage({uri: 'file:///images/1', base64, colors: []});
  runtime.dataStore.commit({themes: themeIds.map(id => ({...PHOTO_THEME, id, bgImageUri}))});
  return runtime;
}

async function createJson(runtime) {
  return JSON.parse((await createBackupFile(runtime)).file.text);
}

test('the file holds no Pro state, service switch or path', async () => {
  const {file} = await createBackupFile(await startWithImage(SAMPLE_IMAGE_BASE64));

  expect(file.text).not.toMatch(/isPro|Purchase|serviceEnabled|file:/);
});

test('an image that two themes share is stored once', async () => {
  const json = await createJson(await startWithImage(SAMPLE_IMAGE_BASE64, ['first', 'second']));

  expect(json).toMatchObject({
    images: [SAMPLE_IMAGE_BASE64],
    themes: [{imageIndex: 0}, {imageIndex: 0}],
  });
});

test('a theme whose image is missing is saved with a plain color', async () => {
  const {runtime} = await startPhone({data: {themes: [PHOTO_THEME]}});

  expect((await createJson(runtime)).themes).toMatchObject([{bgType: 'color', imageIndex: null}]);
});

test('references to deleted records are dropped', async () => {
  const {runtime} = await startPhone({
    settings: {activeThemeId: 'deleted'},
    data: {
      profiles: SAMPLE_DATA.profiles,
      schedules: [{...SAMPLE_DATA.schedules[0], profileId: 'deleted'}],
    },
  });

  expect(await createJson(runtime)).toMatchObject({
    preferences: {activeThemeId: 'frost'},
    profiles: [{themeId: null}, {themeId: null}],
    schedules: [],
  });
});

test('data over the size limit gives no file', async () => {
  const runtime = await startWithImage('A'.repeat(MAX_BACKUP_BYTES));

  expect(await createBackupFile(runtime)).toMatchObject({ok: false, reason: 'tooLarge'});
});
