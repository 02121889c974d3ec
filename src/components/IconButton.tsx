import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS} from '../theme/dimensions';
import {Icon} from './Icon';
import {PressTarget} from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tonal';
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useColors();
  const isTonal = variant === 'tonal';
  const backgroundColor = isTonal ? colors.fillStrong : 'transparent';

  return (
    <PressTarget
      label={label}
      disabled={isDisabled}
      pressedScale={0.88}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, isDisabled && styles.disabled, {backgroundColor}]}>
        <Icon name={icon} size={isTonal ? 18 : 22} color={color} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: DISABLED_OPACITY},
});
