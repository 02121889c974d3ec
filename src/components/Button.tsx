import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {Icon} from './Icon';
import {PressTarget} from './PressTarget';
import {Text} from './Text';

export interface ButtonProps {
  title: string;
  /** What TalkBack reads where `title` alone is ambiguous, as "Fix" is in a list. */
  label?: string;
  onPress(): void;
  /** A surface has at most one `filled` button. */
  variant?: 'filled' | 'tonal' | 'text' | 'destructive';
  icon?: IconName;
  /** 40 dp high inside the 48 dp target, for a button in a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'tonal',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const {backgroundColor, color} = {
    filled: {backgroundColor: colors.accent, color: colors.onAccent},
    tonal: {backgroundColor: colors.fillStrong, color: colors.text},
    text: {backgroundColor: 'transparent', color: colors.text},
    destructive: {backgroundColor: colors.errorFill, color: colors.errorText},
  }[variant];

  return (
    <PressTarget
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isCompact && styles.compactTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isCompact ? styles.compact : styles.regular,
          isDisabled && styles.disabled,
          {backgroundColor},
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden size={18} color={color} />}
        {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
  compactTarget: {paddingVertical: SPACING.xs},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  regular: {minHeight: MIN_TOUCH_SIZE, minWidth: 112, paddingHorizontal: SPACING.lg},
  compact: {minHeight: 40, paddingHorizontal: 18},
  disabled: {opacity: DISABLED_OPACITY},
  title: {flexShrink: 1, textAlign: 'center'},
});
