import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled`, the system's Back calls `onBack` instead of navigating. */
export function useBackHandler(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
