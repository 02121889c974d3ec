import type {Unsubscribe} from '../../device/Observable';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {combineUnsubscribes} from '../combineUnsubscribes';
import type {Runtime} from '../runtime';

export type DetectionStatus = 'available' | 'needsPermission' | 'unsupported' | 'failed';

export function getDetectionStatus(snapshot: DeviceSnapshot): DetectionStatus {
  const {foregroundApp, permissions, errors} = snapshot;
  if (foregroundApp?.isSupported === false || errors.foregroundApp === 'unsupported') {
    return 'unsupported';
  }
  if (permissions?.usageAccess === false || errors.foregroundApp === 'permission') {
    return 'needsPermission';
  }
  return errors.foregroundApp ? 'failed' : 'available';
}

export function setHiddenInApp({dataStore}: Runtime, packageName: string, isHidden: boolean): void {
  const {handle} = dataStore.getState();
  const otherNames = handle.hiddenInPackages.filter(name => name !== packageName);
  const hiddenInPackages = isHidden ? [...otherNames, packageName] : otherNames;
  dataStore.commit({handle: {...handle, hiddenInPackages}});
}

/** Skips a value that Android already has. After a failure, the next call writes again. */
function createFlagWriter(write: (value: boolean) => Promise<unknown>): (value: boolean) => void {
  let writtenValue: boolean | null = null;
  return value => {
    if (value !== writtenValue) {
      writtenValue = value;
      write(value).catch(() => (writtenValue = null));
    }
  };
}

/** Hides the handle while one of `hiddenInPackages` is known to be in the foreground. */
export function startGameHiding({device, dataStore, deviceStore, mirrors}: Runtime): Unsubscribe {
  const setHandleHidden = createFlagWriter(device.overlay.setHandleHidden);
  const setWatching = createFlagWriter(isWatching =>
    mirrors.foregroundApp.write({
      channel: 'watching',
      predict: state => state,
      perform: () => device.foregroundApp.setWatching(isWatching),
    }),
  );

  function updateHiding() {
    const snapshot = deviceStore.getState();
    const {hiddenInPackages} = dataStore.getState().handle;
    const status = getDetectionStatus(snapshot);
    // A failed read leaves no package name, which shows the handle until the next event.
    const shouldWatch =
      snapshot.overlay?.isServiceRunning === true &&
      hiddenInPackages.length > 0 &&
      (status === 'available' || status === 'failed');
    const isInListedApp = hiddenInPackages.some(
      packageName => packageName === snapshot.foregroundApp?.packageName,
    );
    setHandleHidden(shouldWatch && isInListedApp);
    setWatching(shouldWatch);
  }

  return combineUnsubscribes([
    dataStore.subscribe(updateHiding),
    deviceStore.subscribe(updateHiding),
  ]);
}
