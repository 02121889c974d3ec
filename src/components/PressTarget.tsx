import {useMemo, useState, type ReactNode} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, PRESSED_SCALE, SPRINGS} from '../theme/motion';
import {useHaptics} from './useHaptics';
import {useReducedMotion} from './useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type OwnedProps = 'style' | 'children' | 'onPressIn' | 'onPressOut' | 'onLongPress' | 'aria-label';

export interface PressTargetProps extends Omit<PressableProps, OwnedProps> {
  /** What TalkBack reads. */
  label: string;
  role?: Role;
  /** Replaces the scale with a ripple, for a full-width row. */
  rippleColor?: string;
  pressedScale?: number;
  onLongPress?: () => void;
  /** The press feedback overrides `transform`, or `opacity` with a ripple or reduced motion. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressTarget({
  label,
  role = 'button',
  rippleColor,
  pressedScale = PRESSED_SCALE,
  onLongPress,
  style,
  ...pressableProps
}: PressTargetProps) {
  const performHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));
  const [wasPressed, setWasPressed] = useState(false);
  const shouldScale = rippleColor === undefined && !isMotionReduced;

  const feedbackStyle = useMemo(() => {
    // Animated nodes are a large part of a screen's first render, and few targets are ever pressed.
    if (!wasPressed) {
      return null;
    }
    const interpolateTo = (pressedValue: number) =>
      pressProgress.interpolate({inputRange: [0, 1], outputRange: [1, pressedValue]});
    return shouldScale
      ? {transform: [{scale: interpolateTo(pressedScale)}]}
      : {opacity: interpolateTo(PRESSED_OPACITY)};
  }, [pressProgress, pressedScale, shouldScale, wasPressed]);

  function animatePress(toValue: number) {
    Animated.spring(pressProgress, {...SPRINGS.press, toValue, useNativeDriver: true}).start();
  }

  function handlePressIn() {
    setWasPressed(true);
    animatePress(1);
  }

  function handleLongPress() {
    performHaptic('longPress');
    onLongPress?.();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      android_ripple={rippleColor ? {color: rippleColor, foreground: true} : undefined}
      onPressIn={handlePressIn}
      onPressOut={() => animatePress(0)}
      onLongPress={onLongPress && handleLongPress}
      style={[style, feedbackStyle]}
    />
  );
}
