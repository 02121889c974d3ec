import {AndroidStyle, type Notification} from '@notifee/react-native';
import type {AppNotification, NotificationId} from '../device/Notifications';

const TAP_ACTIVITY = 'app.sidelight.notifications.NotificationTapActivity';
const ONGOING_IDS: readonly NotificationId[] = ['panel-service', 'recorder-service'];

/** Notifee parses every text as HTML, and texts contain names that users typed. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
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
      // `mainComponent` is the only value that Notifee hands to the Activity on every API level.
      pressAction: {id: 'tap', launchActivity: TAP_ACTIVITY, mainComponent: JSON.stringify(tap)},
      actions: actions.map(action => ({
        title: escapeHtml(action.label),
        pressAction: {id: action.id},
      })),
      // Notifee rejects a style with an empty text.
      style: body === '' ? undefined : {type: AndroidStyle.BIGTEXT, text: bodyHtml},
    },
  };
}
