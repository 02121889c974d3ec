import type {Grid, TilePlacement} from './layout';

interface Cell {
  col: number;
  row: number;
}

function listCoveredCells({w, h}: TilePlacement, {col, row}: Cell, gridCols: number): number[] {
  return Array.from(
    {length: w * h},
    (_, index) => (row + Math.floor(index / w)) * gridCols + col + (index % w),
  );
}

function findFreeCell(tile: TilePlacement, occupiedCells: Set<number>, grid: Grid): Cell | null {
  for (let row = 0; row + tile.h <= grid.gridRows; row++) {
    for (let col = 0; col + tile.w <= grid.gridCols; col++) {
      const cells = listCoveredCells(tile, {col, row}, grid.gridCols);
      if (cells.every(cell => !occupiedCells.has(cell))) {
        return {col, row};
      }
    }
  }
  return null;
}

/**
 * Assigns `col` and `row` in list order. A tile takes the first hole on the current page that fits
 * it. A new page starts when none does, and wherever `pageGroup` differs from the previous tile's.
 */
export function packTiles(tiles: readonly TilePlacement[], grid: Grid): TilePlacement[] {
  const occupiedCells = new Set<number>();
  let pageIndex = -1;
  return tiles.map((tile, index) => {
    const isSameGroup = index > 0 && tile.pageGroup === tiles[index - 1]?.pageGroup;
    let cell = isSameGroup ? findFreeCell(tile, occupiedCells, grid) : null;
    if (cell === null) {
      pageIndex += 1;
      occupiedCells.clear();
      cell = {col: 0, row: 0};
    }
    listCoveredCells(tile, cell, grid.gridCols).forEach(covered => occupiedCells.add(covered));
    return {...tile, col: cell.col, row: pageIndex * grid.gridRows + cell.row};
  });
}

export function getPageIndex(tile: TilePlacement, grid: Grid): number {
  return Math.floor(tile.row / grid.gridRows);
}

/** For packed tiles. An empty layout has one page. */
export function countPages(tiles: readonly TilePlacement[], grid: Grid): number {
  const lastTile = tiles.at(-1);
  return lastTile ? getPageIndex(lastTile, grid) + 1 : 1;
}
