import {screen} from '@testing-library/react-native';
import {DEFAULT_RECORDER_CONFIG} from '../../src/domain/recorder';
import {pressButton} from '../support/appActions';
import {getOption, openRecorderSheet, pressStart} from '../support/recorderSteps';
import {OTHER_APP, renderOverOtherApp} from '../support/renderOverOtherApp';
import {press, queryPanel} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

async function renderSheetWithout(permissionKey, options) {
  const setUp = phone => phone.permissions.revoke(permissionKey);
  const session = await renderOverOtherApp({setUp, ...options});
  await openRecorderSheet(session.phone);
  return session;
}

async function answerDialog(phone, answer) {
  await pressButton('Continue');
  await runAndSettle(() => phone.prompts.answer('runtimePermission', answer));
}

test('choosing sound explains the microphone before any system prompt', async () => {
  const {phone} = await renderSheetWithout('microphone');

  await press(getOption('Microphone'));

  expect(screen.getByRole('heading', {name: 'Allow sound in recordings'})).toBeOnTheScreen();
  expect(phone.prompts.getCurrent()).toBeNull();
});

test('after the grant, the sheet is back over the other app with the choice kept', async () => {
  const {phone} = await renderSheetWithout('microphone');
  await press(getOption('Microphone'));

  await answerDialog(phone, 'allow');

  expect(phone.screen.getForeground()).toEqual(OTHER_APP);
  expect(getOption('Microphone')).toBeChecked();
});

test('a denied microphone sets the audio back to none and says so', async () => {
  const {phone} = await renderSheetWithout('microphone');
  await press(getOption('Mic and device'));

  await answerDialog(phone, 'deny');

  expect(getOption('No sound')).toBeChecked();
  expect(screen.getByText(/recordings have no sound/)).toBeOnTheScreen();
});

test('Start asks for a microphone grant that was revoked', async () => {
  const recorder = {...DEFAULT_RECORDER_CONFIG, audio: 'device'};
  await renderSheetWithout('microphone', {data: {recorder}});

  await pressStart();

  expect(screen.getByRole('heading', {name: 'Allow sound in recordings'})).toBeOnTheScreen();
});

test('a recording without sound does not ask for the microphone', async () => {
  const {phone} = await renderSheetWithout('microphone');

  await pressStart();

  expect(phone.prompts.getCurrent().type).toBe('captureConsent');
});

test('declined notifications are not asked for again and do not block the start', async () => {
  const {phone} = await renderSheetWithout('notifications');
  await pressStart();
  await pressButton('Not now');

  await pressStart();

  expect(phone.prompts.getCurrent().type).toBe('captureConsent');
});

test('Android 8 records after the storage grant', async () => {
  const {phone} = await renderSheetWithout('storage', {preset: 'basic-26'});
  await pressStart();
  await answerDialog(phone, 'allow');

  await pressStart();

  expect(phone.prompts.getCurrent().type).toBe('captureConsent');
});

test('a request that the recorder did not make does not reopen the panel', async () => {
  const {phone} = await renderOverOtherApp({
    setUp: ({permissions}) => permissions.revoke('notifications'),
  });
  await runAndSettle(() => phone.appWindow.open('permission:notifications'));

  await answerDialog(phone, 'allow');

  expect(queryPanel()).toBeNull();
});
