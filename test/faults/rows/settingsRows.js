import {createSampleText} from '../../support/backupSamples';
import {runAndSettle} from '../../support/startPhone';
import {createOwnTheme} from '../../support/themeActions';
import {expectLabel, expectText, pressLabel, resumeApp, startInApp} from '../steps';

const ADD_WIDGET_LABEL = 'Add Mini panel to home screen';
const WIDGET_STEP_TEXT = 'Tap Widgets and find Sidelight.';

const startInSettings = startInApp(['Settings']);
const expectPrompt =
  type =>
  ({phone}) =>
    expect(phone.prompts.getCurrent().type).toBe(type);

const closeSheet = session => session.pressBack();

/** No sheet opens while a call that waits for the user hangs. */
async function closeSheetAfterError(session, fault) {
  if (fault !== 'hang') {
    await session.pressBack();
  }
}

async function pickBackup({phone}) {
  phone.prompts.queueAnswer('openFile', {name: 'backup.json', text: createSampleText()});
  await pressLabel(/^Restore from/);
}

async function startWithImageTheme(preset) {
  const session = await startInSettings(preset);
  const {phone, runtime} = session;
  const bgImageUri = phone.themeImages.storeImage(phone.gallery.getPictures()[0]);
  const themes = [createOwnTheme({bgType: 'image', bgImageUri})];
  await runAndSettle(() => runtime.dataStore.commit({themes}));
  return session;
}

export const SETTINGS_ROWS = [
  {
    method: 'appWindow.setAppearance',
    start: startInSettings,
    async act() {
      await pressLabel('Light');
      await pressLabel('Dark');
    },
    // Only the system bars keep their old colors.
    expectFailure: ({runtime}) =>
      expect(runtime.dataStore.getState().settings.appearance).toBe('dark'),
    retry: resumeApp,
    expectSuccess: ({phone}) => expect(phone.appWindow.getAppearance()).toBe('dark'),
  },
  {
    method: 'homeWidgets.getState',
    start: startInSettings,
    act: resumeApp,
    async expectFailure() {
      await pressLabel(ADD_WIDGET_LABEL);
      expectText(WIDGET_STEP_TEXT);
    },
    reset: closeSheet,
    async retry(session) {
      await resumeApp(session);
      await pressLabel(ADD_WIDGET_LABEL);
    },
    expectSuccess: expectPrompt('pinWidget'),
  },
  {
    method: 'homeWidgets.requestPinWidget',
    start: startInSettings,
    act: () => pressLabel(ADD_WIDGET_LABEL),
    expectFailure: () => expectText(WIDGET_STEP_TEXT),
    reset: closeSheet,
    expectSuccess: expectPrompt('pinWidget'),
  },
  {
    method: 'homeWidgets.requestAddTile',
    waitsForUser: true,
    unusedOn: ['xiaomi-30', 'basic-26'],
    start: startInSettings,
    act: () => pressLabel(/^Add to Quick Settings/),
    expectFailure: () => expectText('Tap the pencil or Edit.'),
    reset: closeSheetAfterError,
    expectSuccess: expectPrompt('addTile'),
  },
  {
    method: 'documents.saveText',
    waitsForUser: true,
    start: startInSettings,
    act: () => pressLabel(/^Back up to/),
    expectFailure: () => expectText("Couldn't save the backup"),
    reset: closeSheetAfterError,
    expectSuccess: expectPrompt('saveFile'),
  },
  {
    method: 'themeImages.readBase64',
    isSlow: true,
    start: startWithImageTheme,
    async act({phone}) {
      phone.prompts.queueAnswer('saveFile', true);
      await pressLabel(/^Back up to/);
    },
    expectFailure: () => expectText('Saved without 1 picture'),
    reset: closeSheet,
    expectSuccess: () => expectText('Backup saved'),
  },
  {
    method: 'documents.pickDocument',
    waitsForUser: true,
    start: startInSettings,
    act: () => pressLabel(/^Restore from/),
    expectFailure: () => expectText("Couldn't open that file"),
    reset: closeSheetAfterError,
    expectSuccess: expectPrompt('openFile'),
  },
  {
    method: 'documents.readText',
    isSlow: true,
    start: startInSettings,
    act: pickBackup,
    expectFailure: () => expectText("Couldn't open that file"),
    reset: closeSheet,
    expectSuccess: () => expectLabel(/^2 saved themes/),
  },
  {
    method: 'themeImages.writeBase64',
    isSlow: true,
    start: startInSettings,
    async act(session) {
      await pickBackup(session);
      await pressLabel('Restore');
    },
    expectFailure({runtime}) {
      expectText("Couldn't restore");
      expect(runtime.dataStore.getState().themes).toEqual([]);
    },
    reset: closeSheet,
    expectSuccess: () => expectText('Backup restored'),
  },
];
