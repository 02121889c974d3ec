import type {Grid} from '../../../domain/layout';
import {computePanelMetrics, getSpanSize, type PanelMetrics} from '../../../panel/panelMetrics';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';

const WIDTH_STEP = 8;
const PAGE_DOTS_HEIGHT = 18;
/** An upper bound for the panel's header and profile chips together. */
const HEADER_AND_PROFILES_HEIGHT = 112;

interface CanvasConstraints {
  grid: Grid;
  /** The real panel's width in this window. */
  panelWidth: number;
  fontScale: number;
  isTilesOnly: boolean;
  availableHeight: number;
}

export interface CanvasSize {
  /** The width at which the panel is laid out, before it is scaled. */
  panelWidth: number;
  /** The size of the scaled panel at which a 1×1 tile is MIN_TOUCH_SIZE on its shorter side. */
  minWidth: number;
  minHeight: number;
}

function computeMinSize(metrics: PanelMetrics, isTilesOnly: boolean): CanvasSize {
  const {width, padding, gap, cellWidth, rowHeight, gridRows} = metrics;
  const minScale = MIN_TOUCH_SIZE / (Math.min(cellWidth, rowHeight) + gap);
  const tilesHeight = padding + getSpanSize({w: 1, h: gridRows}, metrics).height + PAGE_DOTS_HEIGHT;
  const height = tilesHeight + (isTilesOnly ? 0 : HEADER_AND_PROFILES_HEIGHT);
  return {panelWidth: width, minWidth: width * minScale, minHeight: height * minScale};
}

/**
 * Cells are taller than wide, so a short canvas scales them below a touch target's width first.
 * This widens the panel, at most to square cells, until its targets fit in `availableHeight`. If
 * they never do, the panel keeps its real width and `minHeight` exceeds `availableHeight`.
 */
export function computeCanvasSize(constraints: CanvasConstraints): CanvasSize {
  const {grid, panelWidth, fontScale, isTilesOnly, availableHeight} = constraints;
  const realMetrics = computePanelMetrics(panelWidth, grid, fontScale);

  let metrics = realMetrics;
  while (computeMinSize(metrics, isTilesOnly).minHeight > availableHeight) {
    if (metrics.cellWidth >= metrics.rowHeight) {
      return computeMinSize(realMetrics, isTilesOnly);
    }
    metrics = computePanelMetrics(metrics.width + WIDTH_STEP, grid, fontScale);
  }
  return computeMinSize(metrics, isTilesOnly);
}
