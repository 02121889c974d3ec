import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {SPRINGS} from '../theme/motion';
import {useReducedMotion} from './useReducedMotion';

/** A native-driven value that springs to `targetValue`, or jumps to it with reduced motion. */
export function useSpringValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.spring(value, {
      ...SPRINGS.sheet,
      toValue: targetValue,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, targetValue, value]);

  return value;
}
