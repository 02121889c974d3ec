import {FlatList, StyleSheet} from 'react-native';
import {PressTarget} from '../../components/PressTarget';
import type {Theme} from '../../domain/theme';
import {useColors} from '../../theme/ColorsContext';
import {GUTTER, RADIUS} from '../../theme/dimensions';
import {ThemeThumbnail} from '../themes/ThemeThumbnail';

const THUMBNAIL_SIZE = 56;
const RING_WIDTH = 2;

interface ThemeStripProps {
  themes: readonly Theme[];
  selectedTheme: Theme;
  onSelect(theme: Theme): void;
}

export function ThemeStrip({themes, selectedTheme, onSelect}: ThemeStripProps) {
  const colors = useColors();

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Pro themes"
      data={themes}
      extraData={selectedTheme}
      keyExtractor={theme => theme.id}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({item: theme}) => (
        <PressTarget
          role="radio"
          label={theme.name}
          aria-checked={theme === selectedTheme}
          onPress={() => onSelect(theme)}
          style={[styles.ring, theme === selectedTheme && {borderColor: colors.accent}]}
        >
          <ThemeThumbnail theme={theme} size={THUMBNAIL_SIZE} />
        </PressTarget>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginHorizontal: -GUTTER},
  content: {paddingHorizontal: GUTTER},
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
});
