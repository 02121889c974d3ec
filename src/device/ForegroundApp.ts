import type {Observable} from './Observable';

export interface ForegroundAppState {
  /** False on a phone without usage statistics. */
  isSupported: boolean;
  /** Null whenever detection is not running: not watching, screen off or access revoked. */
  packageName: string | null;
}

export interface ForegroundApp extends Observable<ForegroundAppState> {
  /** While watching, Android polls once a second with the screen on and emits only changes. */
  setWatching(isWatching: boolean): Promise<ForegroundAppState>;
}
