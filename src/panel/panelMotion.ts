import {Animated, Easing} from 'react-native';
import type {OpenAnimation, PanelPosition} from '../domain/settings';
import {SPRINGS} from '../theme/motion';

const FADE_DURATION_MS = 180;
const EXIT_DURATION_MS = 160;
const BOUNCE_SPRING = {mass: 1, stiffness: 320, damping: 17};

export interface PanelMotion {
  animation: OpenAnimation;
  position: PanelPosition;
  /** A centered panel enters from the handle's edge. */
  side: 'left' | 'right';
  /** How far the panel travels when it slides. */
  distance: number;
}

/** `progress` runs from 0 (hidden) to 1 (open), and past 1 while a spring overshoots. */
export function createMotionStyle(
  progress: Animated.Value,
  {animation, position, side, distance}: PanelMotion,
) {
  const interpolate = (from: number, to: number) =>
    progress.interpolate({inputRange: [0, 1], outputRange: [from, to]});
  const translate = (length: number) => {
    const isFromStart = position === 'center' ? side === 'left' : position === 'top';
    const offset = interpolate(isFromStart ? -length : length, 0);
    return position === 'center' ? {translateX: offset} : {translateY: offset};
  };
  const opacity = progress.interpolate({
    inputRange: [0, animation === 'fade' ? 1 : 0.5],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  switch (animation) {
    case 'slide':
      return {opacity, transform: [translate(distance)]};
    case 'fade':
      return {opacity};
    case 'zoom':
      return {opacity, transform: [{scale: interpolate(0.7, 1)}]};
    case 'bounce':
      return {opacity, transform: [translate(distance / 3), {scale: interpolate(0.88, 1)}]};
  }
}

export function createEnterAnimation(progress: Animated.Value, animation: OpenAnimation) {
  const target = {toValue: 1, useNativeDriver: true};
  if (animation === 'fade') {
    return Animated.timing(progress, {...target, duration: FADE_DURATION_MS});
  }
  return Animated.spring(progress, {
    ...target,
    ...(animation === 'bounce' ? BOUNCE_SPRING : SPRINGS.sheet),
  });
}

export function createExitAnimation(progress: Animated.Value) {
  return Animated.timing(progress, {
    toValue: 0,
    duration: EXIT_DURATION_MS,
    easing: Easing.in(Easing.quad),
    useNativeDriver: true,
  });
}
