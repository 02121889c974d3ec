import {useEffect, useEffectEvent} from 'react';
import {useRuntime} from '../../services/hooks';
import {isAppShowing} from '../../store/deviceStore';

/** Calls `onResume` each time the user comes back to the app, but not on mount. */
export function useOnAppResume(onResume: () => void): void {
  const {deviceStore} = useRuntime();
  const handleResume = useEffectEvent(onResume);

  useEffect(
    () =>
      deviceStore.subscribe((snapshot, previous) => {
        if (isAppShowing(snapshot) && !isAppShowing(previous)) {
          handleResume();
        }
      }),
    [deviceStore],
  );
}
