import type {Grants, RuntimePermissionKey} from '../domain/permission';
import type {Observable} from './Observable';

/** `blocked`: Android no longer shows the dialog ("don't ask again"). */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

/** Android announces only some changes, so callers also re-read when a window of ours appears. */
export interface Permissions extends Observable<Grants> {
  /** Shows the system dialog and waits for the user. Needs the app's Activity. */
  request(key: RuntimePermissionKey): Promise<PermissionAnswer>;
}
