import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {Icon} from './Icon';
import {PressTarget} from './PressTarget';
import {Text} from './Text';

interface ChipProps {
  title: string;
  label?: string;
  onPress(): void;
  icon?: IconName;
  /** Omit it for a chip that is a plain button. */
  isSelected?: boolean;
  /** Announces a selectable chip as a checkbox instead of a radio button. */
  isMultiSelect?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  title,
  label = title,
  onPress,
  icon,
  isSelected,
  isMultiSelect = false,
  isDisabled = false,
}: ChipProps) {
  const colors = useColors();
  const selectableRole = isMultiSelect ? 'checkbox' : 'radio';
  const color = isSelected ? colors.onAccent : colors.text;
  const backgroundColor = isSelected ? colors.accent : colors.fillStrong;

  return (
    <PressTarget
      label={label}
      role={isSelected === undefined ? 'button' : selectableRole}
      aria-checked={isSelected}
      disabled={isDisabled}
      pressedScale={0.94}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isDisabled && styles.disabled, {backgroundColor}]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  disabled: {opacity: DISABLED_OPACITY},
  title: {flexShrink: 1},
});
