import {screen} from '@testing-library/react-native';
import {MAX_BACKUP_BYTES} from '../../src/domain/backup/backupFormat';
import {pressButton} from '../support/appActions';
import {createSampleText, SAMPLE_DATA} from '../support/backupSamples';
import {renderPhone} from '../support/renderPhone';

const SAMPLE_FILE = {name: 'backup.json', text: createSampleText()};

const getThemeNames = runtime => runtime.dataStore.getState().themes.map(({name}) => name);
const getHeading = name => screen.getByRole('heading', {name});

async function pressFileRow(rowName, promptType, answer, options) {
  const session = await renderPhone({isReady: true, ...options});
  await pressButton('Settings');
  session.phone.prompts.queueAnswer(promptType, answer);
  await pressButton(rowName);
  return session;
}

const backUp = (isConfirmed, options) => pressFileRow(/^Back up/, 'saveFile', isConfirmed, options);
const pickFile = (file, options) => pressFileRow(/^Restore from/, 'openFile', file, options);

describe('backing up', () => {
  test('saves a file named after the day', async () => {
    const {phone} = await backUp(true);

    const date = phone.clock.getState().localDateTime.slice(0, 10);
    expect(phone.documents.getFiles()).toMatchObject([{name: `sidelight-backup-${date}.json`}]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('reports no success after a cancel', async () => {
    await backUp(false);

    expect(screen.queryByText('Backup saved')).not.toBeOnTheScreen();
  });

  test('names a theme whose image is missing and still saves', async () => {
    const {phone} = await backUp(true, {data: {themes: SAMPLE_DATA.themes}});

    expect(phone.documents.getFiles()).toHaveLength(1);
    expect(screen.getByText(/“Sunset”/)).toBeOnTheScreen();
  });

  test('shows a failed write', async () => {
    await backUp(true, {
      setUp: ({faults}) => faults.inject('documents', 'saveText', 'unavailable'),
    });

    expect(getHeading("Couldn't save the backup")).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  const WITH_OWN_THEME = {data: {themes: [{...SAMPLE_DATA.themes[0], name: 'Mine'}]}};

  test('first shows what the file holds and what it replaces', async () => {
    await pickFile(SAMPLE_FILE, WITH_OWN_THEME);

    expect(screen.getByLabelText('2 saved themes, Replaces your 1 saved theme')).toBeOnTheScreen();
  });

  test('warns that Pro themes stay locked', async () => {
    const text = createSampleText(json => (json.themes[0].premium = true));

    await pickFile({...SAMPLE_FILE, text});

    expect(screen.getByText(/Pro themes stay locked/)).toBeOnTheScreen();
  });

  test('changes nothing after Cancel', async () => {
    const {runtime} = await pickFile(SAMPLE_FILE, WITH_OWN_THEME);

    await pressButton('Cancel');

    expect(getThemeNames(runtime)).toEqual(['Mine']);
  });

  test('replaces the data after Restore', async () => {
    const {runtime} = await pickFile(SAMPLE_FILE, WITH_OWN_THEME);

    await pressButton('Restore');

    expect(getThemeNames(runtime)).toEqual(['Café 🌙', 'Sunset']);
  });

  test('moves the running handle', async () => {
    const {phone} = await pickFile(SAMPLE_FILE);

    await pressButton('Restore');

    expect(phone.overlay.getHandleOptions().side).toBe('left');
  });

  test('can be undone', async () => {
    const {runtime} = await pickFile(SAMPLE_FILE, WITH_OWN_THEME);
    await pressButton('Restore');

    await pressButton('Undo');

    expect(getThemeNames(runtime)).toEqual(['Mine']);
  });

  test('shows a failed write', async () => {
    const {phone} = await pickFile(SAMPLE_FILE);
    phone.keyValueStore.throwAfterWrites(0);

    await pressButton('Restore');

    expect(getHeading("Couldn't restore")).toBeOnTheScreen();
  });

  test('shows a failed read', async () => {
    await pickFile(SAMPLE_FILE, {
      setUp: ({faults}) => faults.inject('documents', 'readText', 'unavailable'),
    });

    expect(getHeading("Couldn't open that file")).toBeOnTheScreen();
  });

  test.each([
    ['That file is empty', ''],
    ["That isn't a Sidelight backup", '%PDF-1.7'],
    ['That backup is incomplete', SAMPLE_FILE.text.slice(0, 500)],
    ['That backup is from a newer Sidelight', createSampleText(json => (json.version = 2))],
    ['That backup is damaged', createSampleText(json => delete json.handle)],
  ])('refuses a file with "%s"', async (title, text) => {
    await pickFile({...SAMPLE_FILE, text});

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('refuses an oversized file without reading it', async () => {
    const {phone} = await pickFile({...SAMPLE_FILE, sizeBytes: MAX_BACKUP_BYTES + 1});

    expect(screen.getByText('It is 25.1 MB, and a backup is 25 MB at most.')).toBeOnTheScreen();
    expect(phone.getCalls('documents', 'readText')).toEqual([]);
  });
});
