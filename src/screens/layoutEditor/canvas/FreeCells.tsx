import {StyleSheet, View} from 'react-native';
import type {TilePlacement} from '../../../domain/layout';
import {listFreeCells} from '../../../domain/layoutEditing/listFreeCells';
import {getTileFrame} from '../../../panel/panelMetrics';
import {usePanelStyle} from '../../../panel/PanelStyleContext';

interface FreeCellsProps {
  tiles: readonly TilePlacement[];
  pageIndex: number;
}

/** Marks the room that is left on a page. */
export function FreeCells({tiles, pageIndex}: FreeCellsProps) {
  const {metrics, palette, controlRadius} = usePanelStyle();
  const size = metrics.shapeSize;
  const markStyle = {
    width: size,
    height: size,
    borderRadius: controlRadius,
    backgroundColor: palette.text,
  };

  return listFreeCells(tiles, pageIndex, metrics).map(cell => (
    <View
      key={`${cell.col},${cell.row}`}
      style={[styles.cell, getTileFrame({...cell, w: 1, h: 1}, metrics)]}
    >
      <View style={[styles.mark, markStyle]} />
    </View>
  ));
}

const styles = StyleSheet.create({
  cell: {position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
  mark: {opacity: 0.07},
});
