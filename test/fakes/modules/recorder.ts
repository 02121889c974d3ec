import {DeviceError} from '../../../src/device/DeviceError';
import type {
  Recorder,
  RecorderState,
  RecordingOutcome,
  RecordingStopReason,
} from '../../../src/device/Recorder';
import type {RecorderConfig} from '../../../src/domain/recorder';
import {createAsyncEmitter} from '../core/createEmitter';
import type {CancelTimer} from '../core/createTimeline';
import type {PanelWindow} from '../system/createPanelWindow';
import type {System} from '../system/createSystem';

export interface Video {
  uri: string;
  config: RecorderConfig;
}

interface MediaStore {
  videos: Video[];
  /** The row of the running recording, or the one that a killed process left. */
  pendingVideo: Video | null;
  freeBytes: number;
}

type FailureCause = Extract<RecordingOutcome, {type: 'failed'}>['cause'];

const IDLE = {phase: 'idle', countdownSec: 0, startedAtEpochMs: null} as const;

export function createFakeRecorder(system: System, panel: PanelWindow) {
  const {grants, prompts, events} = system;
  const mediaStore = system.createSavedRecord<MediaStore>('mediaStore', {
    videos: [],
    pendingVideo: null,
    freeBytes: 32 * 1024 ** 3,
  });
  const outcomes = createAsyncEmitter<RecordingOutcome>();
  let state: RecorderState = {...IDLE, isDeviceAudioSupported: system.apiLevel >= 29};
  let nextFailure: FailureCause | null = null;
  let consentCount = 0;
  let cancelCountdown: CancelTimer | undefined;

  function enterPhase(fields: Partial<RecorderState>) {
    state = {...state, ...IDLE, ...fields};
    system.publishChanges();
  }

  function stopService() {
    cancelCountdown?.();
    events.serviceStopped.emit('recorder-service');
    enterPhase(IDLE);
  }

  function finish(outcome: RecordingOutcome) {
    if (outcome.type === 'failed') {
      nextFailure = null;
    }
    stopService();
    outcomes.emit(outcome);
  }

  function runCountdown(config: RecorderConfig, countdownSec: number) {
    if (countdownSec > 0) {
      cancelCountdown = system.timeline.setTimer(1000, () =>
        runCountdown(config, countdownSec - 1),
      );
      enterPhase({phase: 'countdown', countdownSec});
    } else if (nextFailure === 'setup') {
      finish({type: 'failed', cause: nextFailure});
    } else {
      panel.remove();
      const uri = `content://media/external/video/media/${mediaStore.videos.length + 1}`;
      mediaStore.pendingVideo = {uri, config};
      enterPhase({phase: 'recording', startedAtEpochMs: Date.now()});
    }
  }

  function stop(stopReason: RecordingStopReason) {
    const video = mediaStore.pendingVideo;
    if (state.phase === 'consent') {
      prompts.dismissAll();
    } else if (state.phase === 'countdown') {
      finish({type: 'cancelled'});
    } else if (state.phase === 'recording' && video) {
      enterPhase({phase: 'saving'});
      mediaStore.pendingVideo = null;
      if (nextFailure) {
        finish({type: 'failed', cause: nextFailure});
      } else {
        mediaStore.videos = [...mediaStore.videos, video];
        finish({type: 'saved', uri: video.uri, stopReason});
      }
    }
  }

  function assertCanStart({audio}: RecorderConfig) {
    if (state.phase !== 'idle') {
      throw new DeviceError('unavailable', `Cannot start in the "${state.phase}" phase`);
    }
    if ((audio === 'device' || audio === 'both') && !state.isDeviceAudioSupported) {
      throw new DeviceError('unsupported', `audio "${audio}" needs API 29`);
    }
    if (audio !== 'none') {
      grants.assertGranted('microphone');
    }
    grants.assertGranted('storage');
  }

  events.screenTurnedOff.subscribe(() => stop('screenLock'));
  events.processKilled.subscribe(stopService);

  const module: Recorder = {
    ...system.createObservable(() => state),
    async start(config) {
      assertCanStart(config);
      consentCount++;
      enterPhase({phase: 'consent'});
      // An overlay would stay above the consent prompt.
      panel.remove();
      prompts.show('captureConsent', {}, isGiven =>
        isGiven ? runCountdown(config, config.countdownSec) : finish({type: 'cancelled'}),
      );
      return state;
    },
    async stop() {
      stop('user');
      return state;
    },
    getFreeBytes: async () => mediaStore.freeBytes,
    async discardInterrupted() {
      const isInterrupted = state.phase !== 'recording' && mediaStore.pendingVideo !== null;
      if (isInterrupted) {
        mediaStore.pendingVideo = null;
      }
      return isInterrupted;
    },
    subscribeToOutcomes: outcomes.subscribe,
  };

  const controls = {
    getState: () => state,
    getVideos: () => mediaStore.videos,
    hasPendingVideo: () => mediaStore.pendingVideo !== null,
    getConsentCount: () => consentCount,
    getFreeBytes: () => mediaStore.freeBytes,
    setFreeBytes(freeBytes: number) {
      mediaStore.freeBytes = freeBytes;
    },
    /** Android ends the capture, in any phase. */
    stop,
    /** `setup` fails when the capture would begin, the other causes when it stops. */
    failNextRecording(cause: FailureCause) {
      nextFailure = cause;
    },
  };

  return {module, controls};
}
