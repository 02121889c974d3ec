import {AndroidStyle, type Notification, type NotificationPressAction} from '@notifee/react-native';
import type {AppNotification, NotificationActionId, NotificationId} from '../device/Notifications';

const TAP_ACTIVITY = 'app.sidelight.notifications.NotificationTapActivity';
const STOP_RECORDING_ACTIVITY = 'app.sidelight.recorder.StopRecordingActivity';
const ONGOING_IDS: readonly NotificationId[] = ['panel-service', 'recorder-service'];

/** Notifee parses every text as HTML, and texts contain names that users typed. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** Notifee reports every action to JavaScript. A recording must also stop while JavaScript hangs. */
function toPressAction(id: NotificationActionId): NotificationPressAction {
  return id === 'stop-recording' ? {id, launchActivity: STOP_RECORDING_ACTIVITY} : {id};
}

export function toNotifeeNotification(
  {id, title, body, tap, actions = [], chronometerEpochMs}: AppNotification,
  channelId: string,
): Notification {
  const isOngoing = ONGOING_IDS.includes(id);
  const hasChronometer = chronometerEpochMs !== undefined;
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      ongoing: isOngoing,
      autoCancel: !isOngoing,
      onlyAlertOnce: isOngoing,
      showTimestamp: hasChronometer || !isOngoing,
      showChronometer: hasChronometer,
      timestamp: chronometerEpochMs,
      // `mainComponent` is meant for a component's name, but below API 31 it is the only value that
      // reaches the Activity. `data` reaches only JavaScript, which may start too late to open a
      // screen. Notifee reads the field only in `getMainComponent`, which the app never calls.
      pressAction: {id: 'tap', launchActivity: TAP_ACTIVITY, mainComponent: JSON.stringify(tap)},
      actions: actions.map(action => ({
        title: escapeHtml(action.label),
        pressAction: toPressAction(action.id),
      })),
      // Notifee rejects a style with an empty text.
      style: body === '' ? undefined : {type: AndroidStyle.BIGTEXT, text: bodyHtml},
    },
  };
}
