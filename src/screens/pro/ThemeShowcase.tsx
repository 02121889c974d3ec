import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {DEFAULT_THEME} from '../../domain/builtInThemes';
import type {Theme} from '../../domain/theme';
import {STYLE_NAMES} from '../../domain/themes/themeLabels';
import {PanelPreview} from '../../panel/PanelPreview';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {ThemeCollage} from './ThemeCollage';
import {ThemeStrip} from './ThemeStrip';

const WINDOW_HEIGHT_RATIO = 0.3;
const MIN_PREVIEW_HEIGHT = 180;
const MAX_PREVIEW_HEIGHT = 380;

/** The user's own panel in whichever of `themes` they tap. It starts with the first. */
export function ThemeShowcase({themes}: {themes: readonly Theme[]}) {
  const windowHeight = useWindowDimensions().height;
  const [theme, setTheme] = useState(themes[0] ?? DEFAULT_THEME);
  const index = themes.indexOf(theme);
  const nextThemes = [...themes.slice(index + 1), ...themes.slice(0, index)];
  const height = Math.min(
    Math.max(windowHeight * WINDOW_HEIGHT_RATIO, MIN_PREVIEW_HEIGHT),
    MAX_PREVIEW_HEIGHT,
  );

  return (
    <View style={styles.showcase}>
      <PanelPreview
        theme={theme}
        style={[styles.preview, {height}]}
        backdrop={<ThemeCollage themes={nextThemes} height={height} />}
      />
      <View style={styles.caption}>
        <Text variant="label" style={styles.name}>
          {theme.name}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {`${STYLE_NAMES[theme.style]} · ${index + 1} of ${themes.length}`}
        </Text>
      </View>
      <ThemeStrip themes={themes} selectedTheme={theme} onSelect={setTheme} />
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: {gap: SPACING.sm},
  preview: {borderRadius: RADIUS.sheet, padding: SPACING.md},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  name: {flex: 1},
});
