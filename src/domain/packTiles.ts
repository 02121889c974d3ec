import type {Grid, TilePlacement} from './layout';

export interface Cell {
  col: number;
  row: number;
}

/** Returns a function that occupies the first hole that fits a tile, or returns null. */
function createPageAllocator({gridCols, gridRows}: Grid): (tile: TilePlacement) => Cell | null {
  const isOccupied = new Array<boolean>(gridCols * gridRows).fill(false);

  return ({w, h}) => {
    const offsets = Array.from({length: w * h}, (_, i) => Math.floor(i / w) * gridCols + (i % w));
    for (let row = 0; row + h <= gridRows; row++) {
      for (let col = 0; col + w <= gridCols; col++) {
        const origin = row * gridCols + col;
        if (!isOccupied[origin] && offsets.every(offset => !isOccupied[origin + offset])) {
          offsets.forEach(offset => (isOccupied[origin + offset] = true));
          return {col, row};
        }
      }
    }
    return null;
  };
}

/**
 * Assigns `col` and `row` in list order. A tile takes the first hole on the current page that fits
 * it. A new page starts when none does, and wherever `pageGroup` differs from the previous tile's.
 */
export function packTiles(tiles: readonly TilePlacement[], grid: Grid): TilePlacement[] {
  let allocateCell = createPageAllocator(grid);
  let pageIndex = -1;
  return tiles.map((tile, index) => {
    const isSameGroup = index > 0 && tile.pageGroup === tiles[index - 1]?.pageGroup;
    let cell = isSameGroup ? allocateCell(tile) : null;
    if (cell === null) {
      pageIndex += 1;
      allocateCell = createPageAllocator(grid);
      cell = allocateCell(tile) ?? {col: 0, row: 0};
    }
    return {...tile, col: cell.col, row: pageIndex * grid.gridRows + cell.row};
  });
}

export interface PackedPage {
  /** Their `row` counts from the top of the page. */
  placed: TilePlacement[];
  overflow: TilePlacement[];
}

/** Packs a single page in list order, and skips the tiles that do not fit. */
export function packPage(tiles: readonly TilePlacement[], grid: Grid): PackedPage {
  const allocateCell = createPageAllocator(grid);
  const page: PackedPage = {placed: [], overflow: []};
  for (const tile of tiles) {
    const cell = allocateCell(tile);
    if (cell) {
      page.placed.push({...tile, ...cell});
    } else {
      page.overflow.push(tile);
    }
  }
  return page;
}

export function getPageIndex({row}: Cell, grid: Grid): number {
  return Math.floor(row / grid.gridRows);
}

/** For packed tiles. An empty layout has one page. */
export function countPages(tiles: readonly TilePlacement[], grid: Grid): number {
  const lastTile = tiles.at(-1);
  return lastTile ? getPageIndex(lastTile, grid) + 1 : 1;
}

/** Differs from list order where packing has put a later tile into an earlier hole. */
export function sortByReadingOrder(tiles: readonly TilePlacement[]): TilePlacement[] {
  return [...tiles].sort((a, b) => a.row - b.row || a.col - b.col);
}
