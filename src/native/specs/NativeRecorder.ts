import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type Config = {audio: string; resolution: string; countdownSec: number};

type State = {
  phase: 'idle' | 'consent' | 'countdown' | 'recording' | 'saving';
  countdownSec: number;
  startedAtEpochMs: number | null;
  isDeviceAudioSupported: boolean;
};

type Outcome =
  | {
      type: 'saved';
      uri: string;
      stopReason: 'user' | 'screenLock' | 'system' | 'lowStorage' | 'encoderError';
    }
  | {type: 'cancelled'}
  | {type: 'failed'; cause: 'noFrames' | 'setup' | 'storage'};

export interface Spec extends TurboModule {
  getState(): Promise<State>;
  start(config: Config): Promise<State>;
  stop(): Promise<State>;
  getFreeBytes(): Promise<number>;
  discardInterrupted(): Promise<boolean>;
  /** Empties the native queue. Synchronous, so no listener can leave between the call and its result. */
  takeOutcomes(): Outcome[];
  readonly onChanged: CodegenTypes.EventEmitter<State>;
  readonly onOutcomeQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightRecorder');
