import type {Grid, Layout, TileSize} from '../layout';
import {countPages, packTiles} from '../packTiles';

export function formatGrid({gridCols, gridRows}: Grid): string {
  return `${gridCols}×${gridRows}`;
}

export function formatTileSize(size: TileSize): string {
  return size.replace('x', '×');
}

/** Such as `4×5 grid, 2 pages`. */
export function describeLayout(layout: Layout): string {
  if (layout.tiles.length === 0) {
    return 'No tiles yet';
  }
  const pageCount = countPages(packTiles(layout.tiles, layout), layout);
  return `${formatGrid(layout)} grid, ${pageCount} ${pageCount === 1 ? 'page' : 'pages'}`;
}
