import {StyleSheet, View} from 'react-native';
import {RowContent} from '../../components/RowContent';
import {RowGroup} from '../../components/RowGroup';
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
      <View style={styles.styleChoice}>
        <RowContent title="Style" subtitle={STYLE_DESCRIPTIONS[theme.style]} />
        <ChoiceChips
          label="Style"
          values={THEME_STYLES}
          titles={STYLE_NAMES}
          value={theme.style}
          onChange={style => edit(createStyleEdits(style))}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({styleChoice: {paddingBottom: SPACING.sm}});
