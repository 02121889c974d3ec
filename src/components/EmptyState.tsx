import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {SPACING} from '../theme/dimensions';
import {Button, type ButtonProps} from './Button';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';
import {useIsShortWindow} from './useIsShortWindow';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that names the cause or the next step. */
  message?: string;
  action?: ButtonProps;
}

/** Also serves locked and error states. It centers itself in the space that it is given. */
export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      {isShortWindow ? <Icon name={icon} size={28} /> : <IconDisc name={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  compact: {gap: SPACING.md, paddingVertical: SPACING.sm},
  texts: {maxWidth: 320, gap: SPACING.xs},
  action: {minWidth: 160},
  centered: {textAlign: 'center'},
});
