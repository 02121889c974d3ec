import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {FeedbackContext} from './FeedbackContext';

interface FeedbackProviderProps {
  isHapticsEnabled: boolean;
  children: ReactNode;
}

/** Each root mounts one, so that all its controls share one accessibility subscription. */
export function FeedbackProvider({isHapticsEnabled, children}: FeedbackProviderProps) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  const preferences = useMemo(
    () => ({isHapticsEnabled, isMotionReduced}),
    [isHapticsEnabled, isMotionReduced],
  );
  return <FeedbackContext value={preferences}>{children}</FeedbackContext>;
}
