import type {ForegroundApp, ForegroundAppState} from '../../../src/device/ForegroundApp';
import {APPLICATION_ID} from '../../../src/domain/intent';
import type {System} from '../system/createSystem';

const SURFACE_PACKAGES = {
  launcher: 'com.example.launcher',
  ownApp: APPLICATION_ID,
  systemPage: 'com.android.settings',
};

export function createFakeForegroundApp({screen, grants, events, createObservable}: System) {
  let isSupported = true;
  let isWatching = false;
  let stalePackageName: string | null = null;

  function getForegroundPackage() {
    const surface = screen.controls.getForeground();
    return surface.type === 'app' ? surface.packageName : SURFACE_PACKAGES[surface.type];
  }

  const isPolling = () =>
    isSupported && isWatching && screen.controls.isOn() && grants.isGranted('usageAccess');

  const getState = (): ForegroundAppState => ({
    isSupported,
    packageName: isPolling() ? (stalePackageName ?? getForegroundPackage()) : null,
  });

  events.processKilled.subscribe(() => (isWatching = false));

  const module: ForegroundApp = {
    ...createObservable(getState),
    async setWatching(value) {
      isWatching = value;
      return getState();
    },
  };

  const controls = {
    getState,
    isWatching: () => isWatching,
    isPolling,
    setSupported(value: boolean) {
      isSupported = value;
    },
    /** While usage events are delayed, the reported package stays the current one. */
    setEventsDelayed(isDelayed: boolean) {
      stalePackageName = isDelayed ? getForegroundPackage() : null;
    },
  };

  return {module, controls};
}
