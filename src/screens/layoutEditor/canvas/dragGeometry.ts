import type {TilePlacement} from '../../../domain/layout';
import type {Cell} from '../../../domain/packTiles';
import {type Frame, getTileFrame, type PanelMetrics} from '../../../panel/panelMetrics';
import type {Fit} from '../../../panel/ScaleToFit';

/** A finger this close to a side of the panel, or beyond it, turns the page. */
const EDGE_WIDTH = 16;

export interface Point {
  x: number;
  y: number;
}

export interface PageTile extends Frame, Pick<TilePlacement, 'id' | 'w' | 'h'> {}

/** The cell nearest to the dragged tile, and the direction in which the finger turns the page. */
export interface Hover extends Cell {
  tileId: string;
  pageStep: -1 | 0 | 1;
}

/** The tile with its frame measured from the corner of its own page. */
export function toPageTile(tile: TilePlacement, metrics: PanelMetrics): PageTile {
  const {id, w, h} = tile;
  return {id, w, h, ...getTileFrame({...tile, row: tile.row % metrics.gridRows}, metrics)};
}

/** Converts a point on the unscaled canvas to the visible page, whose top is at `gridTop`. */
export function toPagePoint({x, y}: Point, fit: Fit, gridTop: number): Point {
  'worklet';
  return {x: (x - fit.left) / fit.scale, y: (y - fit.top) / fit.scale - gridTop};
}

/** A point in a gap belongs to the nearer tile. */
export function findTileAt(
  {x, y}: Point,
  tiles: readonly PageTile[],
  gap: number,
): PageTile | undefined {
  'worklet';
  return tiles.find(
    ({left, top, width, height}) =>
      Math.abs(left + width / 2 - x) <= (width + gap) / 2 &&
      Math.abs(top + height / 2 - y) <= (height + gap) / 2,
  );
}

export function computeHover(
  tile: PageTile,
  corner: Point,
  finger: Point,
  {width, padding, gap, cellWidth, rowHeight, gridCols, gridRows}: PanelMetrics,
): Hover {
  'worklet';
  const col = Math.round((corner.x - padding) / (cellWidth + gap));
  const row = Math.round(corner.y / (rowHeight + gap));
  const forwardStep = finger.x > width - EDGE_WIDTH ? 1 : 0;
  return {
    tileId: tile.id,
    col: Math.max(0, Math.min(col, gridCols - tile.w)),
    row: Math.max(0, Math.min(row, gridRows - tile.h)),
    pageStep: finger.x < EDGE_WIDTH ? -1 : forwardStep,
  };
}
