import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {type HomeWidgetContent, MINI_PANEL_KEYS} from '../../../device/HomeWidgets';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import {RADIUS, SPACING} from '../../../theme/dimensions';

const CELL_SIZE = 58;
const CELL_GAP = 5;

/** The first cell is drawn as on, to show the accent. */
export function MiniPanelPreview({colors}: Pick<HomeWidgetContent, 'colors'>) {
  return (
    <View style={[styles.widget, {backgroundColor: colors.background}]}>
      {MINI_PANEL_KEYS.map((key, index) => {
        const {icon, label, shortLabel = label} = TILE_CATALOG[key];
        const backgroundColor = index === 0 ? colors.accent : colors.tile;
        const color = index === 0 ? colors.onAccent : colors.text;
        return (
          <View key={key} style={[styles.cell, {backgroundColor}]}>
            <Icon name={icon} size={18} color={color} />
            <Text color={color} allowFontScaling={false} numberOfLines={1} style={styles.label}>
              {shortLabel}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    // The extra dp keeps pixel rounding from wrapping the second cell of a row.
    width: 2 * CELL_SIZE + 3 * CELL_GAP + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CELL_GAP,
    padding: CELL_GAP,
    borderRadius: RADIUS.card,
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card - CELL_GAP,
  },
  label: {fontSize: 10, lineHeight: 12, fontWeight: '500'},
});
