import {useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ReducedMotionContext} from './useReducedMotion';

/** Each root mounts one, so that all its controls share one accessibility subscription. */
export function ReducedMotionProvider({children}: {children: ReactNode}) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}
