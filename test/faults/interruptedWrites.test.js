import {parseBackup} from '../../src/domain/backup/parseBackup';
import {applyDraft, DEFAULT_DRAFT} from '../../src/domain/layoutEditing/layoutDraft';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {applyProfile} from '../../src/services/profiles/applyProfile';
import {deleteProfile} from '../../src/services/profiles/editProfiles';
import {deleteTheme} from '../../src/services/themes/savedThemes';
import {createSampleText} from '../support/backupSamples';
import {getPhoneSettings} from '../support/profileData';
import {runAndSettle, startPhone} from '../support/startPhone';
import {restartProcess} from './steps';
import {createFilledOptions, loadStoredData} from './storedData';

const findById = (items, id) => items.find(item => item.id === id);

function createOtherBackup() {
  const text = createSampleText(json => {
    json.preferences.panelPosition = 'center';
    json.handle.size = 'large';
    json.themes[0].name = 'Restored';
    json.schedules[0].id = 'restored';
  });
  return parseBackup(text).backup;
}

const ATOMIC_CHANGES = {
  'deleting the active theme': ({dataStore}) =>
    deleteTheme(dataStore, findById(dataStore.getState().themes, 'own-photo')),
  "deleting a profile's theme": ({dataStore}) =>
    deleteTheme(dataStore, findById(dataStore.getState().themes, 'own-color')),
  'deleting the active, scheduled profile': runtime =>
    deleteProfile(runtime, findById(runtime.dataStore.getState().profiles, 'gym')),
  'saving the layout': ({dataStore}) =>
    dataStore.commit(applyDraft(DEFAULT_DRAFT, dataStore.getState().settings)),
  'restoring a backup': runtime => restoreBackup(runtime, createOtherBackup()),
};

/** The stored data without the one value that differs between two runs. */
function loadComparableData(phone) {
  const {settings, ...records} = loadStoredData(phone);
  return {...records, settings: {...settings, lastVerifiedPurchaseAt: null}};
}

/** Runs `change` on a new phone. `setFault(phone)` runs just before it. */
async function runChange(change, setFault = () => {}) {
  const {phone, runtime} = await startPhone(createFilledOptions());
  const dataBefore = loadComparableData(phone);
  const settingsBefore = getPhoneSettings(phone);
  const writeCountBefore = phone.keyValueStore.getWriteCount();
  let hasFailed = false;
  setFault(phone);
  await runAndSettle(async () => {
    try {
      await change(runtime);
    } catch {
      hasFailed = true;
    }
  });
  phone.keyValueStore.clearFault();
  const writeCount = phone.keyValueStore.getWriteCount() - writeCountBefore;
  return {phone, runtime, dataBefore, settingsBefore, hasFailed, writeCount};
}

/** Runs `change` once for each of its writes, with the fault at that write. */
async function runWithEachFault(change, faultName) {
  const completeRun = await runChange(change);
  expect(completeRun.writeCount).toBeGreaterThan(1);
  const runs = [];
  for (let successCount = 0; successCount < completeRun.writeCount; successCount++) {
    runs.push(await runChange(change, phone => phone.keyValueStore[faultName](successCount)));
  }
  return {runs, dataAfter: loadComparableData(completeRun.phone)};
}

describe.each(Object.entries(ATOMIC_CHANGES))('%s', (_name, change) => {
  test('is stored whole or not at all when the process is killed at any write', async () => {
    const {runs, dataAfter} = await runWithEachFault(change, 'killAfterWrites');

    for (const run of runs) {
      await restartProcess(run);

      expect(loadComparableData(run.phone)).toEqual(
        run.writeCount > 0 ? dataAfter : run.dataBefore,
      );
    }
  });

  test('keeps the image of every stored theme when the process is killed', async () => {
    const {runs} = await runWithEachFault(change, 'killAfterWrites');

    for (const run of runs) {
      await restartProcess(run);

      const usedUris = loadStoredData(run.phone).themes.flatMap(theme => theme.bgImageUri ?? []);
      expect(run.phone.themeImages.getUris()).toEqual(usedUris);
    }
  });

  test('survives a second kill while the next launch completes it', async () => {
    const {runs, dataAfter} = await runWithEachFault(change, 'killAfterWrites');

    for (const run of runs.filter(({writeCount}) => writeCount > 0)) {
      run.phone.keyValueStore.killAfterWrites(2);
      await startPhone({phone: run.phone});
      await restartProcess(run);

      expect(loadComparableData(run.phone)).toEqual(dataAfter);
    }
  });

  test('either reports a failure or is stored whole when storage fills up', async () => {
    const {runs, dataAfter} = await runWithEachFault(change, 'throwAfterWrites');

    for (const {phone, runtime, dataBefore, hasFailed} of runs) {
      expect(loadComparableData(phone)).toEqual(hasFailed ? dataBefore : dataAfter);
      expect(runtime.dataStore.getState()).toEqual(loadStoredData(phone));
    }
  });
});

describe.each(['killAfterWrites', 'throwAfterWrites'])('applying a profile with %s', faultName => {
  const applyWork = runtime => applyProfile(runtime, 'work', 30);

  test('changes no theme, profile, schedule or layout', async () => {
    const {runs} = await runWithEachFault(applyWork, faultName);

    for (const run of runs) {
      await restartProcess(run);

      const {themes, profiles, schedules, layout} = run.dataBefore;
      expect(loadStoredData(run.phone)).toMatchObject({themes, profiles, schedules, layout});
    }
  });

  test('never marks a profile active whose settings the phone lacks', async () => {
    const {runs} = await runWithEachFault(applyWork, faultName);

    for (const run of runs) {
      await restartProcess(run);

      const hasWorkSettings = getPhoneSettings(run.phone).ringMode === 'vibrate';
      const {activeProfileId} = loadStoredData(run.phone).settings;
      expect([null, hasWorkSettings ? 'work' : 'gym']).toContain(activeProfileId);
    }
  });

  test('still returns to the previous settings at the end of its time', async () => {
    const {runs} = await runWithEachFault(applyWork, faultName);

    for (const run of runs) {
      await restartProcess(run);
      await runAndSettle(() => run.phone.clock.advanceMinutes(30));

      expect(getPhoneSettings(run.phone)).toEqual(run.settingsBefore);
    }
  });
});
