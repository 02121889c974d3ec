import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {DEFAULT_THEME} from '../../domain/builtInThemes';
import type {Theme} from '../../domain/theme';
import {STYLE_NAMES} from '../../domain/themes/themeLabels';
import {PanelPreview} from '../../panel/PanelPreview';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {ThemeCollage} from './ThemeCollage';
import {ThemeStrip} from './ThemeStrip';

const MIN_PREVIEW_HEIGHT = 136;

/** The user's own panel in whichever of `themes` they tap. It grows into the free height. */
export const ThemeShowcase = memo(function Showcase({themes}: {themes: readonly Theme[]}) {
  const [theme, setTheme] = useState(themes[0] ?? DEFAULT_THEME);
  const index = themes.indexOf(theme);
  const nextThemes = [...themes.slice(index + 1), ...themes.slice(0, index)];

  return (
    <View style={styles.showcase}>
      <PanelPreview
        theme={theme}
        style={styles.preview}
        backdrop={<ThemeCollage themes={nextThemes} />}
      />
      <View style={styles.caption}>
        <Text variant="label">{theme.name}</Text>
        <Text variant="caption" tone="secondary" isTabular>
          {`${STYLE_NAMES[theme.style]} · ${index + 1} of ${themes.length}`}
        </Text>
      </View>
      <ThemeStrip themes={themes} selectedTheme={theme} onSelect={setTheme} />
    </View>
  );
});

const styles = StyleSheet.create({
  showcase: {flexGrow: 1, gap: SPACING.sm},
  preview: {
    flexGrow: 1,
    height: MIN_PREVIEW_HEIGHT,
    borderRadius: RADIUS.sheet,
    padding: SPACING.md,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
