import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {RADIUS, SPACING} from '../theme/dimensions';
import {Icon} from './Icon';
import {Text} from './Text';

export function Badge({title, icon}: {title: string; icon?: IconName}) {
  const colors = useColors();

  return (
    <View style={[styles.badge, {backgroundColor: colors.fillStrong}]}>
      {icon && <Icon name={icon} size={11} />}
      <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  title: {fontSize: 11, fontWeight: '600', letterSpacing: 0.3},
});
