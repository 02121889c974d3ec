import type {LaunchTarget} from '../domain/launchTarget';
import type {Appearance} from '../domain/settings';
import type {Observable} from './Observable';

export interface AppWindowState {
  /** React Native's `AppState` is no substitute: it is also active while the panel is open. */
  isResumed: boolean;
}

/** The app's own Activity. It also emits when a new launch target arrives while it is resumed. */
export interface AppWindow extends Observable<AppWindowState> {
  open(target: LaunchTarget): Promise<void>;
  /** Returns the target of the latest launch, once. */
  takeLaunchTarget(): Promise<LaunchTarget | null>;
  /** Reveals the app that the user was in before this one. */
  moveToBack(): Promise<void>;
  /** Applies to the system bars and the window background. */
  setAppearance(appearance: Appearance): Promise<void>;
}
