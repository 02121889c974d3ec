import type {RecordingOutcome, RecordingStopReason} from '../../device/Recorder';
import {createViewIntent} from '../../domain/createViewIntent';
import {isPanelShowing} from '../../store/deviceStore';
import {openActivity} from '../leavePanel';
import {readGrant} from '../readGrant';
import type {Runtime} from '../runtime';

type FailureCause = Extract<RecordingOutcome, {type: 'failed'}>['cause'];

interface RecordingResult {
  title: string;
  body: string;
  videoUri?: string;
}

const STOP_REASON_TEXTS: Record<RecordingStopReason, string> = {
  user: "It's in your videos.",
  screenLock: 'It ended when the screen locked.',
  system: 'Android ended the screen capture.',
  lowStorage: 'It ended because storage is almost full.',
  encoderError: 'It ended early after a video error.',
};

const FAILURE_TEXTS: Record<FailureCause, string> = {
  noFrames: 'It ended before anything was captured.',
  setup: "It couldn't start. Try again, or choose a lower resolution.",
  storage: "The video couldn't be saved. Free up some storage and try again.",
};

const INTERRUPTED_RESULT: RecordingResult = {
  title: 'Recording interrupted',
  body: "Sidelight was closed while it was recording, so the video couldn't be saved.",
};

/** Posts a notification. The panel repeats it when it is open or notifications are off. */
async function showResult(runtime: Runtime, {title, body, videoUri}: RecordingResult) {
  const {device, deviceStore, recorderStore} = runtime;
  const isPosted = await device.notifications
    .show({
      id: 'recording-result',
      title,
      body,
      tap: videoUri === undefined ? {type: 'openPanel'} : {type: 'openVideo', uri: videoUri},
    })
    .then(
      () => readGrant(runtime, 'notifications'),
      () => false,
    );
  if (isPosted && !isPanelShowing(deviceStore.getState())) {
    return;
  }
  const action =
    videoUri === undefined
      ? undefined
      : {label: 'Open', run: () => openActivity(runtime, [createViewIntent(videoUri)])};
  recorderStore.setState({notice: {message: `${title}. ${body}`, action}});
}

export async function reportOutcome(runtime: Runtime, outcome: RecordingOutcome): Promise<void> {
  if (outcome.type === 'saved') {
    const body = STOP_REASON_TEXTS[outcome.stopReason];
    await showResult(runtime, {title: 'Recording saved', body, videoUri: outcome.uri});
  } else if (outcome.type === 'failed') {
    await showResult(runtime, {title: 'Recording failed', body: FAILURE_TEXTS[outcome.cause]});
  }
}

export async function discardInterruptedRecording(runtime: Runtime): Promise<void> {
  if (await runtime.device.recorder.discardInterrupted()) {
    await showResult(runtime, INTERRUPTED_RESULT);
  }
}
