import {useEffect, useState} from 'react';
import type {InstalledApp} from '../device/Apps';
import {isPanelShowing} from '../store/deviceStore';
import {subscribeToSelection} from '../store/subscribeToSelection';
import {combineUnsubscribes} from './combineUnsubscribes';
import {useRuntime} from './hooks';

/**
 * Follows the app's installs, updates and removals. Null when it is not installed; undefined
 * without a `packageName`, and until Android has answered.
 */
export function useInstalledApp(packageName: string | undefined): InstalledApp | null | undefined {
  const {device, deviceStore} = useRuntime();
  const [lookup, setLookup] = useState<{packageName: string; app: InstalledApp | null}>();

  useEffect(() => {
    if (packageName === undefined) {
      return;
    }
    let hasFailed = false;
    const loadApp = () => {
      hasFailed = false;
      device.apps.findApp(packageName).then(
        app => setLookup({packageName, app}),
        () => (hasFailed = true),
      );
    };
    loadApp();
    return combineUnsubscribes([
      device.apps.subscribe(changedName => changedName === packageName && loadApp()),
      subscribeToSelection(deviceStore, isPanelShowing, isShowing => {
        if (isShowing && hasFailed) {
          loadApp();
        }
      }),
    ]);
  }, [device, deviceStore, packageName]);

  return lookup?.packageName === packageName ? lookup?.app : undefined;
}
