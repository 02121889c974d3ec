import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {DISABLED_OPACITY, SPACING} from '../theme/dimensions';
import {Icon} from './Icon';
import {Text} from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Takes the icon's position: an app icon or a swatch. */
  leading?: ReactNode;
  /** The current setting, shown at the end of the row. */
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function getRowLabel({title, subtitle, value}: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

/** The layout that `Row`, `SwitchRow` and `ChoiceRow` share. `children` end the row. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  isDestructive = false,
  isDisabled = false,
  children,
}: RowContentProps & {children?: ReactNode}) {
  const colors = useColors();
  const defaultIconColor = isDestructive ? colors.errorIcon : colors.textSecondary;

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {leading}
      {icon && <Icon name={icon} color={iconColor ?? defaultIconColor} />}
      <View style={styles.texts}>
        <Text variant="row" tone={isDestructive ? 'error' : 'primary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="secondary" isTabular style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  disabled: {opacity: DISABLED_OPACITY},
  texts: {flex: 1, gap: 2},
  value: {maxWidth: '45%', textAlign: 'right'},
});
