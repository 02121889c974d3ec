import type {SystemActionKey} from '../domain/tileKeys';
import type {Observable} from './Observable';

export interface SystemActionsState {
  /** The accessibility service can be enabled in Settings and still not be connected. */
  isConnected: boolean;
  /** Advanced Protection (API 37) forbids the service. */
  isBlockedByPolicy: boolean;
}

export interface SystemActions extends Observable<SystemActionsState> {
  /**
   * Removes the panel first, and for a screenshot the handle too, which then returns by itself.
   * Screenshot and lock need API 28. Fails with `unavailable` when enabled but not connected.
   */
  perform(action: SystemActionKey): Promise<void>;
}
