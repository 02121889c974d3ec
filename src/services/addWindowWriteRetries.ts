import type {StoreApi} from 'zustand';

import type {Device} from '../device/Device';
import {type DeviceSnapshot, isAppShowing, isPanelShowing} from '../store/deviceStore';
import {coalesceWrites} from './handle/coalesceWrites';
import {ignoreFailure} from './ignoreFailure';

function hasWindowAppeared(snapshot: DeviceSnapshot, previous: DeviceSnapshot): boolean {
  return [isAppShowing, isPanelShowing].some(
    isShowing => isShowing(snapshot) && !isShowing(previous),
  );
}

/**
 * These writes are sent only when their value changes, so one failure would last for the life of
 * the process. The latest value of each is sent again, if it failed, when a window next appears.
 */
export function addWindowWriteRetries(
  device: Device,
  deviceStore: StoreApi<DeviceSnapshot>,
): Device {
  const {overlay, appWindow} = device;

  function addRetry<Value>(write: (value: Value) => Promise<void>) {
    let latestAttempt: {value: Value; hasFailed: boolean} | undefined;

    function writeValue(value: Value): Promise<void> {
      const attempt = {value, hasFailed: false};
      latestAttempt = attempt;
      const result = write(value);
      result.catch(() => (attempt.hasFailed = true));
      return result;
    }

    deviceStore.subscribe((snapshot, previous) => {
      if (latestAttempt?.hasFailed && hasWindowAppeared(snapshot, previous)) {
        ignoreFailure(writeValue(latestAttempt.value));
      }
    });
    return writeValue;
  }

  return {
    ...device,
    appWindow: {...appWindow, setAppearance: addRetry(appWindow.setAppearance)},
    overlay: {
      ...overlay,
      // A slider drag configures the handle faster than Android can move its window.
      configureHandle: addRetry(coalesceWrites(overlay.configureHandle)),
      setPanelBounds: addRetry(overlay.setPanelBounds),
      setWindowBlur: addRetry(overlay.setWindowBlur),
    },
  };
}
