import {useEffect, useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from '../../components/useReducedMotion';
import {SPRINGS} from '../../theme/motion';

/** The style of a view that fades in on mount, moving from `offsetY`. */
export function useEntrance(offsetY: number) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const entrance = Animated.spring(progress, {
      ...SPRINGS.sheet,
      toValue: 1,
      useNativeDriver: true,
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);
  return useMemo(() => {
    const outputRange = [isMotionReduced ? 0 : offsetY, 0];
    return {
      opacity: progress,
      transform: [{translateY: progress.interpolate({inputRange: [0, 1], outputRange})}],
    };
  }, [progress, isMotionReduced, offsetY]);
}
