import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type Session = {
  id: string;
  packageName: string;
  appName: string;
  title: string | null;
  artist: string | null;
  artworkUri: string | null;
  isPlaying: boolean;
  durationMs: number | null;
  positionMs: number | null;
  positionEpochMs: number;
  speed: number;
  canPlayPause: boolean;
  canSkipNext: boolean;
  canSkipPrevious: boolean;
  canSeek: boolean;
};

/** An event's payload cannot be null, so no session is an empty list. */
export type SessionList = {sessions: Session[]};

export interface Spec extends TurboModule {
  getState(): Promise<SessionList>;
  play(sessionId: string): Promise<void>;
  pause(sessionId: string): Promise<void>;
  skipToNext(sessionId: string): Promise<void>;
  skipToPrevious(sessionId: string): Promise<void>;
  seekTo(sessionId: string, positionMs: number): Promise<void>;
  readonly onChanged: CodegenTypes.EventEmitter<SessionList>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightMedia');
