import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {Theme} from '../../domain/theme';
import {isThemeReadable} from '../../domain/themes/themeContrast';
import {useColors} from '../../theme/ColorsContext';
import {SPACING} from '../../theme/dimensions';

/** One line high, since it takes its room from the preview. */
export function ReadabilityWarning({theme, onFix}: {theme: Theme; onFix(): void}) {
  const colors = useColors();
  const isReadable = useMemo(() => isThemeReadable(theme), [theme]);
  if (isReadable) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Icon name="alert-triangle" size={18} color={colors.warningIcon} />
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Text maxFontSizeMultiplier={1.3}>Text may be hard to read</Text>
      </View>
      <Button title="Fix" label="Fix readability" isCompact onPress={onFix} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingRight: SPACING.xs,
    borderRadius: 24,
  },
  message: {flex: 1},
});
