import {useEffect, useRef, type RefObject} from 'react';
import {useRuntime} from '../../services/hooks';
import {isAppShowing, isPanelShowing} from '../../store/deviceStore';

/**
 * Whether the panel last opened over this app's own screen, which the user has not left since.
 * `isResumed` at the launch cannot tell, because Android pauses an Activity to deliver an Intent.
 */
export function useIsPanelOverApp(): RefObject<boolean> {
  const {deviceStore} = useRuntime();
  const isPanelOverApp = useRef(false);

  useEffect(
    () =>
      deviceStore.subscribe((snapshot, previous) => {
        if (isPanelShowing(snapshot) && !isPanelShowing(previous)) {
          isPanelOverApp.current = isAppShowing(snapshot);
        } else if (!isPanelShowing(snapshot) && !isAppShowing(snapshot)) {
          isPanelOverApp.current = false;
        }
      }),
    [deviceStore],
  );

  return isPanelOverApp;
}
