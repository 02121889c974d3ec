import type {Grid, TilePlacement} from '../layout';
import type {Cell} from '../packTiles';

function isCovering(tile: TilePlacement, {col, row}: Cell): boolean {
  return col >= tile.col && col < tile.col + tile.w && row >= tile.row && row < tile.row + tile.h;
}

/** For packed tiles. As theirs does, a cell's `row` counts through all pages. */
export function listFreeCells(
  tiles: readonly TilePlacement[],
  pageIndex: number,
  {gridCols, gridRows}: Grid,
): Cell[] {
  return Array.from({length: gridCols * gridRows}, (_, index) => ({
    col: index % gridCols,
    row: pageIndex * gridRows + Math.floor(index / gridCols),
  })).filter(cell => !tiles.some(tile => isCovering(tile, cell)));
}
