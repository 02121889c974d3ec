import {screen} from '@testing-library/react-native';
import {DEFAULT_RECORDER_CONFIG} from '../../src/domain/recorder';
import {MIN_FREE_BYTES} from '../../src/domain/recordingRules';
import {pressButton} from '../support/appActions';
import {
  advancePhoneClock,
  getOption,
  giveConsent,
  openRecorderSheet,
  pressStart,
  startRecording,
  stopFromNotification,
} from '../support/recorderSteps';
import {getTile, openPanel, press, queryPanel, renderPanel} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

const getResult = phone => phone.notifications.findById('recording-result');

async function startCountdown(phone) {
  await openRecorderSheet(phone);
  await pressStart();
  await giveConsent(phone);
}

test('720p with the microphone counts down, records and saves', async () => {
  const {phone} = await renderPanel();
  await openRecorderSheet(phone);
  await press(getOption('720p'));
  await press(getOption('3 seconds'));
  await press(getOption('Microphone'));

  await pressStart();
  await giveConsent(phone);
  expect(screen.getByRole('timer', {name: 'Recording starts in 3'})).toBeOnTheScreen();
  await advancePhoneClock(phone, 3);
  await stopFromNotification(phone);

  expect(phone.recorder.getVideos()).toMatchObject([
    {config: {audio: 'mic', resolution: '720p', countdownSec: 3}},
  ]);
});

describe('the sheet', () => {
  test('choices survive a restart', async () => {
    const {phone} = await renderPanel();
    await openRecorderSheet(phone);
    await press(getOption('480p'));

    await screen.unmount();
    phone.killProcess();
    await renderPanel({phone});
    await openRecorderSheet(phone);

    expect(getOption('480p')).toBeChecked();
  });

  test('a choice that cannot be saved is reported', async () => {
    const {phone} = await renderPanel();
    await openRecorderSheet(phone);
    phone.keyValueStore.throwAfterWrites(0);

    await press(getOption('480p'));

    expect(screen.getByText(/Couldn't save your choice/)).toBeOnTheScreen();
  });

  test('device audio is marked as not supported on Android 8', async () => {
    const {phone} = await renderPanel({preset: 'basic-26'});

    await openRecorderSheet(phone);

    expect(getOption('Device audio, Not supported')).toBeDisabled();
  });

  test.each([
    ['both', 'mic'],
    ['device', 'none'],
  ])('unsupported audio "%s" falls back to "%s"', async (audio, expectedAudio) => {
    const recorder = {...DEFAULT_RECORDER_CONFIG, audio};
    const {phone} = await renderPanel({preset: 'basic-26', data: {recorder}});

    await startRecording(phone);
    await stopFromNotification(phone);

    expect(phone.recorder.getVideos()).toMatchObject([{config: {audio: expectedAudio}}]);
  });

  test('less than 200 MB of free space blocks the start', async () => {
    const {phone} = await renderPanel();
    phone.recorder.setFreeBytes(MIN_FREE_BYTES - 1);
    await openRecorderSheet(phone);

    await pressStart();

    expect(screen.getByText(/at least 200 MB free/)).toBeOnTheScreen();
    expect(phone.recorder.getConsentCount()).toBe(0);
  });

  test('Start works again after a start that hung', async () => {
    const {phone} = await renderPanel();
    const clearFault = phone.faults.inject('recorder', 'start', 'hang');
    await openRecorderSheet(phone);
    await pressStart();
    await runAndSettle(clearFault, 5_000);
    expect(screen.getByText(/isn't responding/)).toBeOnTheScreen();

    await pressStart();

    expect(phone.recorder.getState().phase).toBe('consent');
  });

  test('declined consent records nothing and reports nothing', async () => {
    const {phone} = await renderPanel();
    await openRecorderSheet(phone);
    await pressStart();

    await runAndSettle(() => phone.prompts.answer('captureConsent', false));

    expect(phone.recorder.getState().phase).toBe('idle');
    expect(getResult(phone)).toBeNull();
  });
});

describe('the countdown', () => {
  test('it hides the tiles', async () => {
    const {phone} = await renderPanel();

    await startCountdown(phone);

    expect(screen.queryByRole('button', {name: /^Wi-Fi/})).toBeNull();
  });

  test('it follows the seconds', async () => {
    const {phone} = await renderPanel();
    await startCountdown(phone);

    await advancePhoneClock(phone, 1);

    expect(screen.getByRole('timer', {name: 'Recording starts in 2'})).toBeOnTheScreen();
  });

  test('Cancel records nothing and brings the tiles back', async () => {
    const {phone} = await renderPanel();
    await startCountdown(phone);

    await pressButton('Cancel');
    await advancePhoneClock(phone, 5);

    expect(phone.recorder.getState().phase).toBe('idle');
    expect(getTile('Screen recorder')).toBeOnTheScreen();
  });

  test('it is gone when the recording begins', async () => {
    const {phone} = await renderPanel();

    await startRecording(phone);

    expect(phone.recorder.getState().phase).toBe('recording');
    expect(queryPanel()).toBeNull();
  });
});

describe('a running recording', () => {
  test('the tile shows the elapsed time', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);
    jest.setSystemTime(phone.recorder.getState().startedAtEpochMs + 60_000);

    await openPanel(phone);
    await runAndSettle(undefined, 5_000);

    expect(getTile('Stop')).toHaveAccessibleName('Stop, 1:05, Direct');
  });

  test('no timer runs while the panel is closed', async () => {
    const {phone} = await renderPanel();

    await startRecording(phone);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('Stop on the tile saves the video and offers to open it', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);
    await openPanel(phone);

    await press(getTile('Stop'));
    await pressButton('Open');

    expect(phone.intents.getStarted()).toMatchObject([{data: phone.recorder.getVideos()[0].uri}]);
  });

  test('the saved notification opens the video', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);

    await stopFromNotification(phone);

    expect(getResult(phone)).toMatchObject({
      title: 'Recording saved',
      tap: {type: 'openVideo', uri: phone.recorder.getVideos()[0].uri},
    });
  });

  test('a slow ongoing notification does not outlive the recording', async () => {
    const {phone} = await renderPanel();
    const releaseShow = phone.faults.hold('notifications', 'show');
    await startRecording(phone);

    await runAndSettle(() => phone.recorder.stop('user'));
    await runAndSettle(releaseShow);

    expect(phone.notifications.findById('recorder-service')).toBeNull();
  });
});

describe('endings', () => {
  test('a restart after a recording is idle, without its notification', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);
    await stopFromNotification(phone);

    await screen.unmount();
    phone.killProcess();
    await renderPanel({phone});

    expect(getTile('Screen recorder')).toBeOnTheScreen();
    expect(phone.notifications.findById('recorder-service')).toBeNull();
  });

  test('a recording without frames is an error and leaves no file', async () => {
    const {phone} = await renderPanel();
    phone.recorder.failNextRecording('noFrames');
    await startRecording(phone);

    await stopFromNotification(phone);

    expect(getResult(phone).title).toBe('Recording failed');
    expect(phone.recorder.getVideos()).toEqual([]);
  });

  test('two recordings need two consents and give two files', async () => {
    const {phone} = await renderPanel({preset: 'samsung-34'});

    await startRecording(phone);
    await stopFromNotification(phone);
    await startRecording(phone);
    await stopFromNotification(phone);

    expect(phone.recorder.getConsentCount()).toBe(2);
    expect(phone.recorder.getVideos()).toHaveLength(2);
  });

  test.each([
    ['screenLock', /screen locked/],
    ['lowStorage', /storage is almost full/],
    ['system', /Android ended/],
    ['encoderError', /video error/],
  ])('a stop by %s keeps the video and says why', async (reason, expectedBody) => {
    const {phone} = await renderPanel();
    await startRecording(phone);

    await runAndSettle(() => phone.recorder.stop(reason));

    expect(phone.recorder.getVideos()).toHaveLength(1);
    expect(getResult(phone).body).toMatch(expectedBody);
  });

  test('the launch after a kill clears the unfinished video and says so', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);

    await screen.unmount();
    phone.killProcess();
    await renderPanel({phone, isOpen: false});

    expect(phone.recorder.hasPendingVideo()).toBe(false);
    expect(getResult(phone).title).toBe('Recording interrupted');
  });

  test('without notifications, the next panel shows the result, once', async () => {
    const {phone} = await renderPanel();
    await startRecording(phone);
    await runAndSettle(() => phone.permissions.revoke('notifications'));
    await runAndSettle(() => phone.recorder.stop('lowStorage'));

    await openPanel(phone);
    expect(screen.getByText(/^Recording saved.*storage is almost full/)).toBeOnTheScreen();
    await runAndSettle(() => phone.overlay.tapOutside());
    await openPanel(phone);

    expect(screen.queryByText(/^Recording saved/)).toBeNull();
  });
});
