import {useCallback} from 'react';
import {useDevice} from '../device/DeviceContext';
import type {HapticEffect} from '../device/Haptics';

export function useHaptics(): (effect: HapticEffect) => void {
  const {haptics} = useDevice();

  return useCallback(
    effect => {
      // A failed vibration must not fail the action that it accompanies.
      haptics.perform(effect).catch(() => {});
    },
    [haptics],
  );
}
