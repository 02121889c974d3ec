import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {SliderRow} from '../../components/SliderRow';
import {MAX_CORNER_RADIUS, TILE_SHAPES} from '../../domain/theme';
import {SPACING} from '../../theme/dimensions';
import {ShapeOption} from './ShapeOption';
import type {ThemeDraft} from './useThemeDraft';

export function ShapeControls({draft: {theme, edit}}: {draft: ThemeDraft}) {
  return (
    <RowGroup>
      <View role="radiogroup" aria-label="Tile shape" style={styles.shapes}>
        {TILE_SHAPES.map(tileShape => (
          <ShapeOption
            key={tileShape}
            shape={tileShape}
            isSelected={tileShape === theme.tileShape}
            onPress={() => edit({tileShape})}
          />
        ))}
      </View>
      <SliderRow
        title="Corner radius"
        value={theme.cornerRadius}
        min={0}
        max={MAX_CORNER_RADIUS}
        onChange={cornerRadius => edit({cornerRadius})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shapes: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm},
});
