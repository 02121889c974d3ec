import {isAppShowing} from '../store/deviceStore';
import type {Runtime} from './runtime';

function waitUntilAppHidden({deviceStore}: Runtime): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = deviceStore.subscribe(resolveIfHidden);
    function resolveIfHidden() {
      if (!isAppShowing(deviceStore.getState())) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfHidden();
  });
}

/**
 * Reveals the app that the user was in. It resolves only after the Activity's exit, which moves the
 * focus and would close a panel that was opened earlier.
 */
export async function leaveApp(runtime: Runtime): Promise<void> {
  await runtime.device.appWindow.moveToBack();
  await waitUntilAppHidden(runtime);
}
