import type {LaunchTarget} from '../domain/launchTarget';
import type {Unsubscribe} from './Observable';

/**
 * `panel-service` and `recorder-service` replace the minimal notification that each foreground
 * service posts under the same id. They are ongoing; the others can be dismissed.
 */
export type NotificationId =
  'panel-service' | 'recorder-service' | 'recording-result' | 'profile-result' | 'profile-alarm';

export type NotificationActionId = 'turn-off-panel' | 'stop-recording';

export type NotificationTap =
  {type: 'openApp'; target: LaunchTarget} | {type: 'openPanel'} | {type: 'openVideo'; uri: string};

export interface AppNotification {
  id: NotificationId;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  /** Android performs the tap itself, so it also works after the process has died. */
  tap: NotificationTap;
  actions?: {id: NotificationActionId; label: string}[];
  /** Shows a timer that counts up from this instant. */
  chronometerEpochMs?: number;
}

export interface Notifications {
  /** Shows nothing, and does not fail, without the notification permission. */
  show(notification: AppNotification): Promise<void>;
  cancel(id: NotificationId): Promise<void>;
  subscribe(listener: (actionId: NotificationActionId) => void): Unsubscribe;
}
