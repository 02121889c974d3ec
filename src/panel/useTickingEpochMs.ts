import {useEffect, useState} from 'react';
import {useRuntime} from '../services/hooks';
import {isPanelShowing} from '../store/deviceStore';
import {subscribeToSelection} from '../store/subscribeToSelection';
import {useIsPreview} from './panelUiStore';

const TICK_INTERVAL_MS = 1_000;

/** The current instant. While `isTicking` and the panel shows, the caller renders each second. */
export function useTickingEpochMs(isTicking: boolean): number {
  const {deviceStore} = useRuntime();
  const isPreview = useIsPreview();
  const [, setTickEpochMs] = useState(0);

  useEffect(() => {
    if (!isTicking || isPreview) {
      return;
    }
    const tick = () => setTickEpochMs(Date.now());
    let timer: ReturnType<typeof setInterval> | undefined;
    const unsubscribe = subscribeToSelection(deviceStore, isPanelShowing, isShowing => {
      clearInterval(timer);
      if (isShowing) {
        tick();
        timer = setInterval(tick, TICK_INTERVAL_MS);
      }
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [deviceStore, isTicking, isPreview]);

  return Date.now();
}
