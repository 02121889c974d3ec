import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {PressTarget} from '../../components/PressTarget';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../components/useHasLargeText';
import type {Theme} from '../../domain/theme';
import {isThemeLocked} from '../../domain/themes/isThemeLocked';
import {SPACING} from '../../theme/dimensions';
import {ThemeThumbnail} from './ThemeThumbnail';

interface ThemeCardProps {
  theme: Theme;
  size: number;
  isActive: boolean;
  isPro: boolean;
  onPress(themeId: string): void;
}

export const ThemeCard = memo(function GalleryCard({
  theme,
  size,
  isActive,
  isPro,
  onPress,
}: ThemeCardProps) {
  const hasLargeText = useHasLargeText();
  const isLocked = isThemeLocked(theme, isPro);
  const label = [theme.name, isActive && 'active', isLocked && 'needs Pro']
    .filter(Boolean)
    .join(', ');

  return (
    <PressTarget
      label={label}
      onPress={() => onPress(theme.id)}
      style={[styles.card, {width: size}]}
    >
      <ThemeThumbnail theme={theme} size={size} />
      <View style={[styles.caption, hasLargeText && styles.wrapping]}>
        <Text variant="label" numberOfLines={hasLargeText ? 2 : 1} style={styles.name}>
          {theme.name}
        </Text>
        {isActive && <Icon name="check-circle" size={18} />}
        {isLocked && <Badge icon="lock" title="PRO" />}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  card: {alignSelf: 'center', paddingBottom: SPACING.md},
  caption: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  wrapping: {flexWrap: 'wrap'},
  name: {flexGrow: 1, flexShrink: 1},
});
