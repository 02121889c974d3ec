import type {Grid, TilePlacement} from '../domain/layout';
import {getPageIndex, packTiles} from '../domain/packTiles';

/**
 * Packs the tiles for display. On three columns no two cards fit side by side, so on a page without
 * a 1×1 tile the cards widen over the third column, which would stay empty.
 */
export function arrangeTiles(tiles: readonly TilePlacement[], grid: Grid): TilePlacement[] {
  const packedTiles = packTiles(tiles, grid);
  if (grid.gridCols !== 3) {
    return packedTiles;
  }
  const pagesWithSmallTile = new Set(
    packedTiles.filter(tile => tile.w === 1).map(tile => getPageIndex(tile, grid)),
  );
  return packedTiles.map(tile =>
    pagesWithSmallTile.has(getPageIndex(tile, grid)) ? tile : {...tile, w: grid.gridCols},
  );
}
