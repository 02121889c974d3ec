import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {THEME_STYLES} from '../../domain/theme';
import {createStyleEdits} from '../../domain/themes/themeEdits';
import {STYLE_DESCRIPTIONS, STYLE_NAMES} from '../../domain/themes/themeLabels';
import {SPACING} from '../../theme/dimensions';
import {ChoiceChips} from '../themes/ChoiceChips';
import type {ColorKey} from './colorField';
import {ColorRow} from './ColorRow';
import type {ThemeDraft} from './useThemeDraft';

interface ColorControlsProps {
  draft: ThemeDraft;
  onPickColor(colorKey: ColorKey): void;
}

export function ColorControls({draft: {theme, edit}, onPickColor}: ColorControlsProps) {
  return (
    <RowGroup>
      <ColorRow theme={theme} colorKey="accent" onPress={onPickColor} />
      <ColorRow theme={theme} colorKey="textColor" onPress={onPickColor} />
      <View>
        <Text variant="row" style={styles.title}>
          Style
        </Text>
        <ChoiceChips
          label="Style"
          values={THEME_STYLES}
          titles={STYLE_NAMES}
          value={theme.style}
          onChange={style => edit(createStyleEdits(style))}
        />
        <Text variant="caption" tone="secondary" style={styles.description}>
          {STYLE_DESCRIPTIONS[theme.style]}
        </Text>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  description: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
