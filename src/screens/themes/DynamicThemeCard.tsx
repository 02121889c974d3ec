import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PressTarget} from '../../components/PressTarget';
import {RowContent} from '../../components/RowContent';
import type {Theme} from '../../domain/theme';
import {PanelPreview} from '../../panel/PanelPreview';
import {useActiveTheme} from '../../services/activeTheme';
import {useDeviceState} from '../../services/hooks';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';

/** The Dynamic filter has one theme, so it gets the real panel and an explanation. */
export function DynamicThemeCard({theme, onPress}: {theme: Theme; onPress(): void}) {
  const colors = useColors();
  const hasTwoColumns = useHasTwoColumns();
  const isActive = useActiveTheme().dynamic;
  const hasColors = useDeviceState(({wallpaper}) => Boolean(wallpaper?.colors));
  const description = hasColors
    ? 'Takes its colors from your wallpaper, and changes with it.'
    : "Your wallpaper doesn't share its colors, so this theme is neutral for now.";

  return (
    <PressTarget
      label={[theme.name, isActive && 'active', description].filter(Boolean).join(', ')}
      pressedScale={0.99}
      onPress={onPress}
      style={[styles.card, hasTwoColumns && styles.columns, {backgroundColor: colors.surface}]}
    >
      <View style={hasTwoColumns && styles.textColumn}>
        <RowContent icon="sparkles" title={theme.name} subtitle={description}>
          <Icon name={isActive ? 'check-circle' : 'chevron-right'} />
        </RowContent>
      </View>
      <View aria-hidden style={styles.previewArea}>
        <PanelPreview theme={theme} style={styles.preview} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, maxHeight: 720, borderRadius: RADIUS.card, overflow: 'hidden'},
  columns: {flexDirection: 'row-reverse'},
  textColumn: {width: '55%', justifyContent: 'center'},
  previewArea: {flexGrow: 1, minHeight: 180},
  preview: {flex: 1, padding: SPACING.md},
});
