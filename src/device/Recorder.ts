import type {RecorderConfig} from '../domain/recorder';
import type {Observable, Unsubscribe} from './Observable';

export interface RecorderState {
  phase: 'idle' | 'consent' | 'countdown' | 'recording' | 'saving';
  /** The seconds left in the `countdown` phase. Android emits each one. */
  countdownSec: number;
  /** Set in the `recording` phase. */
  startedAtEpochMs: number | null;
  isDeviceAudioSupported: boolean;
}

/** `system` covers the status-bar chip and another app taking over the capture. */
export type RecordingStopReason = 'user' | 'screenLock' | 'system' | 'lowStorage' | 'encoderError';

export type RecordingOutcome =
  | {type: 'saved'; uri: string; stopReason: RecordingStopReason}
  /** Consent was declined, or the countdown was cancelled. */
  | {type: 'cancelled'}
  /** No file was kept. */
  | {type: 'failed'; cause: 'noFrames' | 'setup' | 'storage'};

export interface Recorder extends Observable<RecorderState> {
  /**
   * Resolves once the consent prompt is requested. Consent, the countdown and the capture follow
   * as events. Android removes the panel's window before the first frame.
   */
  start(config: RecorderConfig): Promise<RecorderState>;
  /** Cancels a countdown or finalizes a recording. Does nothing when idle. */
  stop(): Promise<RecorderState>;
  getFreeBytes(): Promise<number>;
  /** Deletes what a killed process left unfinished, and resolves with whether there was any. */
  discardInterrupted(): Promise<boolean>;
  /** Every `start` ends in exactly one outcome, emitted after the return to `idle`. */
  subscribeToOutcomes(listener: (outcome: RecordingOutcome) => void): Unsubscribe;
}
