import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, PRESSED_SCALE} from '../theme/motion';
import {SpringPressable} from './SpringPressable';
import {useHaptics} from './useHaptics';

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
  ...otherProps
}: PressTargetProps) {
  const performHaptic = useHaptics();

  function handleLongPress() {
    performHaptic('longPress');
    onLongPress?.();
  }

  const pressableProps = {
    ...otherProps,
    role,
    'aria-label': label,
    onLongPress: onLongPress && handleLongPress,
  };

  if (rippleColor === undefined) {
    return <SpringPressable {...pressableProps} pressedScale={pressedScale} style={style} />;
  }
  return (
    <Pressable
      {...pressableProps}
      android_ripple={{color: rippleColor, foreground: true}}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: PRESSED_OPACITY}});
