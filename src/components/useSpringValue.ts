import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {SPRINGS} from '../theme/motion';
import {useReducedMotion} from './useReducedMotion';

/** A native-driven value that springs to `targetValue`, or jumps to it with reduced motion. */
export function useSpringValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));
  const hasMovedRef = useRef(false);
  const [startValue] = useState(initialValue);

  useEffect(() => {
    // A spring that goes nowhere would still create its native nodes.
    if (!hasMovedRef.current && targetValue === startValue) {
      return;
    }
    hasMovedRef.current = true;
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
  }, [isMotionReduced, startValue, targetValue, value]);

  return value;
}
