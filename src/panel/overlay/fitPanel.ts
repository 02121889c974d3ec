import type {Grid} from '../../domain/layout';
import {getPanelMargin, getPanelWidth} from '../panelMetrics';

/** Narrower columns would lose the badges' words and the music card's third button. */
const MIN_COLUMN_WIDTH = 77;
const MAX_COLUMN_WIDTH = 100;
/** Fewer columns would leave the header no room for the profiles. */
const MIN_COLUMN_COUNT = 6;
/** The side of the largest tile. Two rows are counted in blocks of its size. */
const BLOCK_SIDE = 2;

export interface PanelFit {
  width: number;
  grid: Grid;
}

/**
 * A short window spreads a page over as many columns as show it in two rows, as far as they fit.
 * `tileCellCount` is the number of cells that the tiles of all pages cover.
 */
export function fitPanel(
  windowWidth: number,
  isShortWindow: boolean,
  grid: Grid,
  tileCellCount: number,
): PanelFit {
  const maxWidth = Math.floor(windowWidth - 2 * getPanelMargin(windowWidth));
  const pageCellCount = grid.gridCols * grid.gridRows;
  const blockCount = Math.ceil(Math.min(tileCellCount, pageCellCount) / BLOCK_SIDE ** 2);
  const gridCols = Math.min(
    Math.max(blockCount * BLOCK_SIDE, MIN_COLUMN_COUNT),
    Math.floor(maxWidth / MIN_COLUMN_WIDTH),
  );
  if (!isShortWindow || gridCols <= grid.gridCols) {
    return {width: getPanelWidth(windowWidth), grid};
  }
  return {
    width: Math.min(maxWidth, gridCols * MAX_COLUMN_WIDTH),
    grid: {gridCols, gridRows: Math.ceil(pageCellCount / gridCols)},
  };
}
