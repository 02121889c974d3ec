import {screen} from '@testing-library/react-native';

import {DEFAULT_AUTOMATION} from '../../src/domain/automation';
import {DEFAULT_LAYOUT} from '../../src/domain/defaultLayout';
import {DEFAULT_HANDLE_CONFIG} from '../../src/domain/handle';
import {DEFAULT_RECORDER_CONFIG} from '../../src/domain/recorder';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {createBackupFile} from '../../src/services/backup/createBackupFile';
import {getPhoneSettings} from '../support/profileData';
import {openPanel, queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';
import {
  expectLabel,
  expectNoCrash,
  expectText,
  pressLabel,
  relaunchApp,
  restartProcess,
  showPanel,
} from './steps';
import {createFilledOptions, loadStoredData} from './storedData';

const NOTICE_TITLE = 'Some saved data was set aside';

const removeItem = (listName, id) => data => ({
  [listName]: data[listName].filter(item => item.id !== id),
});

/** Each key, how Home names it, and the part of the data that changes when it is lost. */
const RECORDS = [
  [
    'settings',
    'your settings',
    // The running service is read from Android.
    () => ({settings: {...DEFAULT_SETTINGS, serviceEnabled: true, hasCompletedSetup: true}}),
  ],
  ['handle', 'your handle settings', () => ({handle: DEFAULT_HANDLE_CONFIG})],
  ['recorder', 'your recorder settings', () => ({recorder: DEFAULT_RECORDER_CONFIG})],
  ['layout', 'your layout', () => ({layout: DEFAULT_LAYOUT})],
  [
    'automation',
    'your last profile switch',
    () => ({automation: {...DEFAULT_AUTOMATION, lastHandledAt: '2027-01-12T09:41'}}),
  ],
  ['theme/own-photo', '1 theme', removeItem('themes', 'own-photo')],
  ['theme/own-color', '1 theme', removeItem('themes', 'own-color')],
  ['profile/gym', '1 profile', removeItem('profiles', 'gym')],
  ['profile/work', '1 profile', removeItem('profiles', 'work')],
  ['schedule/daily', '1 schedule', removeItem('schedules', 'daily')],
  ['journal', 'your last change', () => ({})],
];

const truncateText = text => text.slice(0, -3);
const CORRUPTIONS = {
  truncated: truncateText,
  empty: () => '',
  'binary data': () => '\u0000\uFFFD\u0001',
  'JSON null': () => 'null',
  'from a newer version': text => text.replace('"version":1', '"version":2'),
  'missing its fields': () => '{"version":1,"value":{}}',
  'a record of another type': (_text, key, store) =>
    store.getString(key === 'handle' ? 'recorder' : 'handle'),
};

/** Stores every record type, ends the process and replaces the text under `key`. */
async function corruptRecord(key, corrupt = truncateText) {
  const {phone} = await startPhone(createFilledOptions());
  const dataBefore = loadStoredData(phone);
  phone.killProcess();
  const {keyValueStore} = phone;
  const corruptText = corrupt(keyValueStore.getString(key) ?? '{"version":1}', key, keyValueStore);
  keyValueStore.set(key, corruptText);
  return {phone, dataBefore, corruptText};
}

describe.each(RECORDS)('when the record %s', (key, description, getChanges) => {
  test.each(Object.entries(CORRUPTIONS))('is %s, nothing else is lost', async (_name, corrupt) => {
    const {phone, dataBefore, corruptText} = await corruptRecord(key, corrupt);

    const {runtime} = await restartProcess({phone});

    expect(loadStoredData(phone)).toEqual({...dataBefore, ...getChanges(dataBefore)});
    expect(runtime.quarantinedTexts).toEqual([corruptText]);
  });

  test('is corrupt, Home names it', async () => {
    await relaunchApp(await corruptRecord(key));

    expectText(`Sidelight couldn't read ${description}. Everything else is intact.`);
    expectText('Running');
  });

  test('is corrupt, the panel opens', async () => {
    const session = await restartProcess(await corruptRecord(key));
    await showPanel(session);

    await openPanel(session.phone);

    expect(queryPanel()).toBeOnTheScreen();
    expectNoCrash();
  });

  test('is corrupt, the rest can be backed up', async () => {
    const {runtime} = await restartProcess(await corruptRecord(key));

    expect(await createBackupFile(runtime)).toMatchObject({ok: true});
  });
});

test("a theme under another theme's key is set aside and makes no duplicate", async () => {
  const session = await corruptRecord('theme/own-photo', (_text, _key, store) =>
    store.getString('theme/own-color'),
  );

  const {runtime} = await restartProcess(session);

  expect(runtime.dataStore.getState().themes).toMatchObject([{id: 'own-color'}]);
  expect(runtime.quarantinedKeys).toEqual(['theme/own-photo']);
});

test('Home names a record that a background process set aside', async () => {
  const session = await restartProcess(await corruptRecord('layout'));

  await relaunchApp(session);

  expectText(NOTICE_TITLE);
});

test('the notice does not return once it is acknowledged', async () => {
  const session = await relaunchApp(await corruptRecord('layout'));
  await pressLabel('Got it');

  await relaunchApp(session);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('after the settings are lost, Pro returns from Google Play', async () => {
  await relaunchApp(await corruptRecord('settings'));

  expectLabel(/^Sidelight Pro, Unlocked/);
});

test('after the settings are lost, a killed service reads as stopped and not as off', async () => {
  const {phone} = await relaunchApp(await corruptRecord('settings'));

  await runAndSettle(phone.overlay.killService);

  expectText('Stopped');
});

test('after the active theme is lost, Home names the theme that the panel shows', async () => {
  await relaunchApp(await corruptRecord('theme/own-photo'));

  expectLabel(/^Theme, Frost/);
});

test('the image of a theme that was set aside is kept', async () => {
  const {phone} = await restartProcess(await corruptRecord('theme/own-photo'));

  await restartProcess({phone});

  expect(phone.themeImages.getUris()).toHaveLength(1);
});

test('the schedule of a lost profile changes nothing and sets no alarm', async () => {
  const {phone} = await restartProcess(await corruptRecord('profile/gym'));
  const settingsBefore = getPhoneSettings(phone);

  await runAndSettle(() => phone.clock.advanceDays(1));

  expect(getPhoneSettings(phone)).toEqual(settingsBefore);
  expect(phone.scheduler.getAlarm()).toBeNull();
});

test('a scheduled profile whose theme is lost applies the rest and says so', async () => {
  const {phone} = await restartProcess(await corruptRecord('theme/own-color'));

  await runAndSettle(() => phone.clock.advanceDays(1));

  expect(getPhoneSettings(phone).isDndOn).toBe(true);
  expect(phone.notifications.findById('profile-result').body).toMatch(/Panel theme/);
});
