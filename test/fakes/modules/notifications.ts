import type {
  AppNotification,
  NotificationActionId,
  NotificationId,
  Notifications,
} from '../../../src/device/Notifications';
import {createAsyncEmitter} from '../core/createEmitter';
import type {System} from '../system/createSystem';
import type {FakeAppWindow} from './appWindow';

const ONGOING_IDS: readonly NotificationId[] = ['panel-service', 'recorder-service'];

export function createFakeNotifications(
  {grants, screen, events}: System,
  appWindow: FakeAppWindow,
  openPanelFromSystem: () => void,
) {
  const notifications = new Map<NotificationId, AppNotification>();
  const actionPresses = createAsyncEmitter<NotificationActionId>();

  function dismiss(id: NotificationId) {
    if (!ONGOING_IDS.includes(id)) {
      notifications.delete(id);
    }
  }

  events.serviceStopped.subscribe(id => notifications.delete(id));
  events.rebooted.subscribe(() => notifications.clear());
  events.grantChanged.subscribe(({key}) => key === 'notifications' && notifications.clear());

  const module: Notifications = {
    async show(notification) {
      if (grants.isGranted('notifications')) {
        notifications.set(notification.id, notification);
      }
    },
    cancel: async id => {
      notifications.delete(id);
    },
    subscribe: actionPresses.subscribe,
  };

  const controls = {
    getAll: () => [...notifications.values()],
    findById: (id: NotificationId) => notifications.get(id) ?? null,
    dismiss,
    tap(id: NotificationId) {
      const tap = notifications.get(id)?.tap;
      if (!tap) {
        throw new Error(`Notification "${id}" is not shown`);
      }
      dismiss(id);
      if (tap.type === 'openApp') {
        appWindow.controls.open(tap.target);
      } else if (tap.type === 'openPanel') {
        openPanelFromSystem();
      } else {
        screen.show({type: 'app', packageName: 'com.example.videos'});
      }
    },
    pressAction(actionId: NotificationActionId) {
      const actions = [...notifications.values()].flatMap(shown => shown.actions ?? []);
      if (!actions.some(({id}) => id === actionId)) {
        throw new Error(`No shown notification has the action "${actionId}"`);
      }
      actionPresses.emit(actionId);
    },
  };

  return {module, controls};
}
