import type {PermissionKey} from '../../domain/permission';

/** Why the normal way to the grant is closed. */
export type PermissionObstacle = 'dialogBlocked' | 'restricted' | 'pageUnavailable' | 'policy';

export type PermissionStep = 'explanation' | PermissionObstacle;

/** `denied`: the user refused in Android's dialog or page. `dismissed`: the user closed the sheet. */
export type PermissionOutcome = 'granted' | 'denied' | 'dismissed';

export interface PermissionRequest {
  id: string;
  key: PermissionKey;
  initialStep: PermissionStep;
  /** Whether an earlier request for this key ended in `denied`. */
  wasDenied: boolean;
  /** Closes the sheet. Only the first call counts. */
  finish(outcome: PermissionOutcome): void;
}
