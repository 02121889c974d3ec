import {useCallback, useContext} from 'react';
import {useDevice} from '../device/DeviceContext';
import type {HapticEffect} from '../device/Haptics';
import {FeedbackContext} from './FeedbackContext';

/** Returns a function that performs an effect, unless the user turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const {haptics} = useDevice();
  const {isHapticsEnabled} = useContext(FeedbackContext);

  return useCallback(
    effect => {
      if (isHapticsEnabled) {
        // A failed vibration must not fail the action that it accompanies.
        haptics.perform(effect).catch(() => {});
      }
    },
    [haptics, isHapticsEnabled],
  );
}
