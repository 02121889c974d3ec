import type {Grid} from '../../domain/layout';
import {getPanelMargin, getPanelWidth} from '../panelMetrics';

/** Narrower columns would lose the badges' words and the music card's third button. */
const MIN_COLUMN_WIDTH = 77;
const MAX_COLUMN_WIDTH = 100;
/** The height of a 2×2 tile. */
const MIN_ROW_COUNT = 2;

export interface PanelFit {
  width: number;
  grid: Grid;
}

/** A short window spreads a page's cells over more columns, so that few rows need scrolling. */
export function fitPanel(windowWidth: number, isShortWindow: boolean, grid: Grid): PanelFit {
  const maxWidth = Math.floor(windowWidth - 2 * getPanelMargin(windowWidth));
  const cellCount = grid.gridCols * grid.gridRows;
  const gridCols = Math.min(
    Math.floor(maxWidth / MIN_COLUMN_WIDTH),
    Math.ceil(cellCount / MIN_ROW_COUNT),
  );
  if (!isShortWindow || gridCols <= grid.gridCols) {
    return {width: getPanelWidth(windowWidth), grid};
  }
  return {
    width: Math.min(maxWidth, gridCols * MAX_COLUMN_WIDTH),
    grid: {gridCols, gridRows: Math.ceil(cellCount / gridCols)},
  };
}
