import type {Grid, TilePlacement} from '../domain/layout';
import {getPageIndex} from '../domain/packTiles';

/** In portrait. A sheet keeps to it in landscape too. */
export const MAX_PANEL_WIDTH = 440;

/** The window's `justifyContent` for each panel position. */
export const JUSTIFICATIONS = {top: 'flex-start', center: 'center', bottom: 'flex-end'} as const;

export const MAX_FONT_SCALE = 1.3;
const MIN_ROW_HEIGHT = 80;
/** The column pitch that the longest badge, and the longest label, need at text scale 1. */
const BADGE_PITCH = 76;
const LABEL_PITCH = 68;
/** Text may shrink this far below the user's font scale before badges give way to glyphs. */
const MIN_TEXT_SHRINK = 0.92;

/** All in dp. */
export interface PanelMetrics extends Grid {
  width: number;
  padding: number;
  gap: number;
  cellWidth: number;
  rowHeight: number;
  /** The side of the shape that holds a tile's icon. */
  shapeSize: number;
  cardPadding: number;
  /** The user's font scale, as far as the cells allow. */
  textScale: number;
  /** The cells are too narrow for a badge's words, so it shows as its glyph. */
  isCompact: boolean;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function computePanelMetrics(width: number, grid: Grid, fontScale: number): PanelMetrics {
  const {gridCols, gridRows} = grid;
  const isNarrow = width / gridCols < 80;
  const padding = isNarrow ? 10 : 12;
  const gap = isNarrow ? 6 : 8;
  const pitch = (width - 2 * padding + gap) / gridCols;
  const preferredScale = Math.min(fontScale, MAX_FONT_SCALE);
  const isCompact = pitch / BADGE_PITCH < preferredScale * MIN_TEXT_SHRINK;
  const textScale = Math.min(preferredScale, pitch / (isCompact ? LABEL_PITCH : BADGE_PITCH));
  const shapeSize = Math.round(Math.min(Math.max(pitch * 0.66, 44), 58));
  return {
    gridCols,
    gridRows,
    width,
    padding,
    gap,
    cellWidth: pitch - gap,
    rowHeight: Math.max(Math.ceil(shapeSize + 33 * textScale), MIN_ROW_HEIGHT),
    shapeSize,
    cardPadding: pitch < 70 ? 8 : 10,
    textScale,
    isCompact,
  };
}

export function getSpanSize({w, h}: Pick<TilePlacement, 'w' | 'h'>, metrics: PanelMetrics) {
  const {cellWidth, rowHeight, gap} = metrics;
  return {width: w * (cellWidth + gap) - gap, height: h * (rowHeight + gap) - gap};
}

/** The width of two columns: the least that a 2×1 or 2×2 tile has. */
export function getCardWidth(metrics: PanelMetrics): number {
  return getSpanSize({w: 2, h: 1}, metrics).width;
}

/** The frame of a packed tile on the strip of all pages, which lie side by side. */
export function getTileFrame(
  tile: Pick<TilePlacement, 'col' | 'row' | 'w' | 'h'>,
  metrics: PanelMetrics,
): Frame {
  const {width, padding, gap, cellWidth, rowHeight, gridRows} = metrics;
  return {
    left: getPageIndex(tile, metrics) * width + padding + tile.col * (cellWidth + gap),
    top: (tile.row % gridRows) * (rowHeight + gap),
    ...getSpanSize(tile, metrics),
  };
}

/** The panel's distance from the edges of a window that is `windowWidth` wide. */
export function getPanelMargin(windowWidth: number): number {
  return windowWidth < 350 ? 8 : 12;
}

export function getPanelWidth(windowWidth: number): number {
  return Math.floor(Math.min(windowWidth - 2 * getPanelMargin(windowWidth), MAX_PANEL_WIDTH));
}
