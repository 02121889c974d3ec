import notifee, {EventType, type Event} from '@notifee/react-native';
import type {NotificationActionId, Notifications} from '../device/Notifications';
import {callNative} from './callNative';
import NativeNotifications from './specs/NativeNotifications';
import {toNotifeeNotification} from './toNotifeeNotification';

const ACTION_IDS: readonly NotificationActionId[] = ['turn-off-panel', 'stop-recording'];

const listeners = new Set<(actionId: NotificationActionId) => void>();
let isListeningToNotifee = false;

async function dispatchAction({type, detail}: Event): Promise<void> {
  const actionId = ACTION_IDS.find(id => id === detail.pressAction?.id);
  if (type === EventType.ACTION_PRESS && actionId) {
    listeners.forEach(listener => listener(actionId));
  }
}

/** Notifee sends an event to one of the two, and its background handler can never be removed. */
function listenToNotifee(): void {
  if (!isListeningToNotifee) {
    isListeningToNotifee = true;
    notifee.onForegroundEvent(dispatchAction);
    notifee.onBackgroundEvent(dispatchAction);
  }
}

export const androidNotifications: Notifications = {
  show: notification =>
    callNative(async () => {
      const channelId = await NativeNotifications.ensureChannel(notification.id);
      await notifee.displayNotification(toNotifeeNotification(notification, channelId));
    }),
  cancel: id => callNative(() => notifee.cancelDisplayedNotification(id)),
  subscribe(listener) {
    listenToNotifee();
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
