import {useMemo, useRef, useState} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, SPRINGS} from '../theme/motion';
import {useReducedMotion} from './useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  pressedScale: number;
  style?: StyleProp<ViewStyle>;
}

/** Springs to `pressedScale` while it is pressed. With reduced motion it dims instead. */
export function SpringPressable({pressedScale, style, ...pressableProps}: SpringPressableProps) {
  const isMotionReduced = useReducedMotion();
  // Animated nodes are a large part of a screen's first render, so the first press creates them.
  const [progress, setProgress] = useState<Animated.Value | null>(null);
  // A tap can end before the render that follows its start.
  const progressRef = useRef(progress);

  const feedbackStyle = useMemo(() => {
    if (!progress) {
      return null;
    }
    const interpolateTo = (pressedValue: number) =>
      progress.interpolate({inputRange: [0, 1], outputRange: [1, pressedValue]});
    return isMotionReduced
      ? {opacity: interpolateTo(PRESSED_OPACITY)}
      : {transform: [{scale: interpolateTo(pressedScale)}]};
  }, [isMotionReduced, pressedScale, progress]);

  function animatePress(toValue: number) {
    const value = (progressRef.current ??= new Animated.Value(0));
    setProgress(value);
    Animated.spring(value, {...SPRINGS.press, toValue, useNativeDriver: true}).start();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
    />
  );
}
