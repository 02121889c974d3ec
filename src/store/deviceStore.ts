import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../device/Device';
import type {DeviceErrorCode} from '../device/DeviceError';
import type {Observable} from '../device/Observable';
import {createMirror, type Mirror} from './mirror';

type MirroredName = {
  [Name in keyof Device]: Device[Name] extends Observable<unknown> ? Name : never;
}[keyof Device];

type States = {
  [Name in MirroredName]: Device[Name] extends Observable<infer State> ? State : never;
};

/** Android announces every change of these, so their last state holds when a read fails. */
const ALWAYS_ANNOUNCED_NAMES: readonly MirroredName[] = ['overlay', 'appWindow', 'recorder'];

/** A state is undefined until its first read and, unless always announced, after a failed one. */
export type DeviceSnapshot = Partial<States> & {
  errors: Partial<Record<MirroredName, DeviceErrorCode>>;
};

export type Mirrors = {[Name in MirroredName]: Mirror<States[Name]>};

export interface DeviceStores {
  mirrors: Mirrors;
  /** Always current. Services read this one. */
  deviceStore: StoreApi<DeviceSnapshot>;
  /** Follows `deviceStore` only while a window shows, so that hidden components never render. */
  visibleDeviceStore: StoreApi<DeviceSnapshot>;
}

export function isPanelShowing({overlay}: DeviceSnapshot): boolean {
  return overlay !== undefined && overlay.panelPhase !== 'closed';
}

export function isAppShowing({appWindow}: DeviceSnapshot): boolean {
  return appWindow?.isResumed ?? false;
}

function canAnyWindowBeShowing(snapshot: DeviceSnapshot): boolean {
  const isAppStateUnknown = snapshot.appWindow === undefined;
  return isPanelShowing(snapshot) || isAppShowing(snapshot) || isAppStateUnknown;
}

export function createDeviceStores(device: {
  [Name in MirroredName]: Observable<States[Name]>;
}): DeviceStores {
  const deviceStore = createStore<DeviceSnapshot>(() => ({errors: {}}));
  const visibleDeviceStore = createStore<DeviceSnapshot>(() => ({errors: {}}));

  deviceStore.subscribe((snapshot, previous) => {
    // The first state of each module passes too: the pre-warmed panel mounts with real content.
    const hasNewModule = Object.keys(snapshot).length > Object.keys(previous).length;
    if (hasNewModule || canAnyWindowBeShowing(snapshot) || canAnyWindowBeShowing(previous)) {
      visibleDeviceStore.setState(snapshot, true);
    }
  });

  function mirrorModule<Name extends MirroredName>(name: Name): Mirror<States[Name]> {
    function publish(state: States[Name] | undefined, errorCode: DeviceErrorCode | undefined) {
      const snapshot = deviceStore.getState();
      const states: Partial<States> = snapshot;
      if (snapshot.errors[name] !== errorCode) {
        deviceStore.setState({[name]: state, errors: {...snapshot.errors, [name]: errorCode}});
      } else if (states[name] !== state) {
        deviceStore.setState({[name]: state});
      }
    }
    const keepsStateOnFailure = ALWAYS_ANNOUNCED_NAMES.includes(name);
    return createMirror<States[Name]>(device[name], publish, {keepsStateOnFailure});
  }

  const mirrors: Mirrors = {
    overlay: mirrorModule('overlay'),
    appWindow: mirrorModule('appWindow'),
    permissions: mirrorModule('permissions'),
    clock: mirrorModule('clock'),
    torch: mirrorModule('torch'),
    audio: mirrorModule('audio'),
    display: mirrorModule('display'),
    dnd: mirrorModule('dnd'),
    connectivity: mirrorModule('connectivity'),
    media: mirrorModule('media'),
    recorder: mirrorModule('recorder'),
    systemActions: mirrorModule('systemActions'),
    battery: mirrorModule('battery'),
    wallpaper: mirrorModule('wallpaper'),
    foregroundApp: mirrorModule('foregroundApp'),
    homeWidgets: mirrorModule('homeWidgets'),
  };
  return {mirrors, deviceStore, visibleDeviceStore};
}
