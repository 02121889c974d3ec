import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../domain/icon';
import type {Grid} from '../../domain/layout';
import {usePanelStyle} from '../../panel/PanelStyleContext';
import {SHAPE_RADIUS_RATIOS} from '../../panel/parts/IconShape';
import {getGlowStyle, getOutlineStyle} from '../../panel/parts/surfaceStyles';

export const THUMBNAIL_GRID: Grid = {gridCols: 4, gridRows: 4};

// Fractions of the panel's side. Two paddings, four cells and three gaps add up to 1.
const PADDING_RATIO = 0.075;
const CELL_RATIO = 0.184;
const GAP_RATIO = 0.038;

/** Below this cell size, in dp, a glyph is an illegible speck. */
const MIN_CELL_SIZE_FOR_ICONS = 13;

interface SampleTile {
  icon?: IconName;
  col: number;
  row: number;
  w: number;
  h: number;
  isActive?: boolean;
}

const SAMPLE_TILES: readonly SampleTile[] = [
  {icon: 'wifi', col: 0, row: 0, w: 2, h: 1, isActive: true},
  {icon: 'bluetooth', col: 0, row: 1, w: 2, h: 1},
  {icon: 'music', col: 2, row: 0, w: 2, h: 2},
  // A slider: its track, then its filled part.
  {col: 0, row: 2, w: 4, h: 1},
  {icon: 'sun', col: 0, row: 2, w: 2.6, h: 1, isActive: true},
  {icon: 'moon', col: 0, row: 3, w: 1, h: 1},
  {icon: 'bell', col: 1, row: 3, w: 1, h: 1, isActive: true},
  {icon: 'map-pin', col: 2, row: 3, w: 1, h: 1},
  {icon: 'camera', col: 3, row: 3, w: 1, h: 1},
];

export function ThumbnailTiles({panelSize}: {panelSize: number}) {
  const {theme, palette} = usePanelStyle();
  const cellSize = panelSize * CELL_RATIO;
  const gap = panelSize * GAP_RATIO;
  const getOffset = (index: number) => panelSize * PADDING_RATIO + index * (cellSize + gap);
  const getLength = (span: number) => span * (cellSize + gap) - gap;
  const borderRadius = cellSize * SHAPE_RADIUS_RATIOS[theme.tileShape];
  const activeStyle = {backgroundColor: palette.accent, ...getGlowStyle(palette)};
  const inactiveStyle = {backgroundColor: palette.tile, ...getOutlineStyle(palette.tileBorder)};

  return SAMPLE_TILES.map(({icon, col, row, w, h, isActive}, index) => {
    const height = getLength(h);
    const iconSize = Math.round(cellSize * (h > 1 ? 0.8 : 0.52));
    const frame = {left: getOffset(col), top: getOffset(row), width: getLength(w), height};
    return (
      <View
        key={index}
        style={[
          styles.tile,
          isActive ? activeStyle : inactiveStyle,
          {...frame, borderRadius, paddingLeft: (height - iconSize) / 2},
        ]}
      >
        {icon && cellSize >= MIN_CELL_SIZE_FOR_ICONS && (
          <Icon name={icon} size={iconSize} color={isActive ? palette.onAccent : palette.text} />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({tile: {position: 'absolute', justifyContent: 'center'}});
