import {DeviceError} from '../device/DeviceError';
import type {AppNotification} from '../device/Notifications';
import type {Unsubscribe} from '../device/Observable';
import {HANDLE_HEIGHTS_DP, type HandleConfig} from '../domain/handle';
import type {DeviceSnapshot} from '../store/deviceStore';
import {subscribeToSelection} from '../store/subscribeToSelection';
import {combineUnsubscribes} from './combineUnsubscribes';
import {coalesceWrites} from './handle/coalesceWrites';
import {ignoreFailure} from './ignoreFailure';
import type {Runtime} from './runtime';

/** `off`: the user turned it off. `stopped`: the user wants it on, but the service is not running. */
export type ServiceStatus = 'off' | 'running' | 'stopped' | 'needsPermission';

const SERVICE_NOTIFICATION: AppNotification = {
  id: 'panel-service',
  title: 'Control panel is on',
  body: 'Swipe in from the handle, or tap here to open it.',
  tap: {type: 'openPanel'},
  actions: [{id: 'turn-off-panel', label: 'Turn off'}],
};

export function getServiceStatus(isEnabled: boolean, snapshot: DeviceSnapshot): ServiceStatus {
  const isRunning = snapshot.overlay?.isServiceRunning ?? false;
  if (!isEnabled && !isRunning) {
    return 'off';
  }
  if (snapshot.permissions?.overlay === false) {
    return 'needsPermission';
  }
  return isRunning ? 'running' : 'stopped';
}

/** Applies `config` to the real handle without storing it. */
export function showHandle({device}: Runtime, config: HandleConfig): Promise<void> {
  const {side, size, positionPct, opacityPct, edgeInsetDp, tapToOpen, cornerSwipe} = config;
  return device.overlay.configureHandle({
    side,
    heightDp: HANDLE_HEIGHTS_DP[size],
    positionPct,
    opacityPct,
    edgeInsetDp,
    tapToOpen,
    cornerSwipe,
  });
}

function storeServiceEnabled({dataStore}: Runtime): void {
  const {serviceEnabled, hasCompletedSetup} = dataStore.getState().settings;
  if (!serviceEnabled || !hasCompletedSetup) {
    dataStore.updateSettingsWhenPossible({serviceEnabled: true, hasCompletedSetup: true});
  }
}

/** Starts or restarts the service. Rejects, and leaves the setting as it was, when Android refuses. */
export async function enablePanel(runtime: Runtime): Promise<void> {
  const {device, dataStore, mirrors} = runtime;
  await showHandle(runtime, dataStore.getState().handle);
  const {isServiceRunning} = await device.overlay.startService();
  await mirrors.overlay.refresh();
  if (!isServiceRunning) {
    throw new DeviceError('unavailable', 'startService resolved with isServiceRunning false');
  }
  storeServiceEnabled(runtime);
}

/** Stores the choice first: a stop that completes late must not read as a kill by the system. */
export async function disablePanel({device, dataStore, mirrors}: Runtime): Promise<void> {
  dataStore.updateSettingsWhenPossible({serviceEnabled: false});
  await device.overlay.stopService();
  await mirrors.overlay.refresh();
}

/** Keeps the handle and the service's notification in step with the stored data and the service. */
export function startPanelServiceSync(runtime: Runtime): Unsubscribe {
  const {device, dataStore, deviceStore} = runtime;
  // `show` takes longer than `cancel`. If it finished last, the notification could not be dismissed.
  const setNotificationShown = coalesceWrites((isShown: boolean) =>
    isShown
      ? device.notifications.show(SERVICE_NOTIFICATION)
      : device.notifications.cancel(SERVICE_NOTIFICATION.id),
  );
  return combineUnsubscribes([
    subscribeToSelection(
      dataStore,
      data => data.handle,
      config => ignoreFailure(showHandle(runtime, config)),
    ),
    subscribeToSelection(
      deviceStore,
      // A notification posted before the grant is dropped, so a new grant posts it again.
      ({overlay, permissions}) => [overlay?.isServiceRunning, permissions?.notifications],
      ([isServiceRunning]) => {
        if (isServiceRunning !== undefined) {
          ignoreFailure(setNotificationShown(isServiceRunning));
        }
      },
    ),
    subscribeToSelection(
      deviceStore,
      ({overlay}) => overlay?.isServiceRunning,
      isServiceRunning => {
        // The start completed after its timeout, or the settings record was lost.
        if (isServiceRunning) {
          storeServiceEnabled(runtime);
        }
      },
    ),
    device.notifications.subscribe(actionId => {
      if (actionId === 'turn-off-panel') {
        ignoreFailure(disablePanel(runtime));
      }
    }),
  ]);
}
