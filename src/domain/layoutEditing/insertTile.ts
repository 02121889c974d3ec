import type {Grid, Layout, TilePlacement} from '../layout';
import {packPage} from '../packTiles';
import {createNextPage, flowOverflow, type Page, splitIntoPages} from './pages';

/** A `pageIndex` past the last page stands for a new last page. */
export interface ListPosition {
  pageIndex: number;
  /** Among the other tiles of the page. */
  index: number;
}

/** The page that `tileId` leaves empty stays, so that page indexes keep their meaning. */
export function listPagesWithout(layout: Layout, tileId: string): Page[] {
  return splitIntoPages(layout).map(page => ({
    ...page,
    tiles: page.tiles.filter(tile => tile.id !== tileId),
  }));
}

/** Inserts at `index`, or as little before it as `tile` needs to fit on the page. */
export function insertIntoPage(
  tiles: readonly TilePlacement[],
  tile: TilePlacement,
  index: number,
  grid: Grid,
): TilePlacement[] {
  const result = [...tiles.slice(0, index), tile, ...tiles.slice(index)];
  const isOverflowing = packPage(result, grid).overflow.includes(tile);
  return isOverflowing ? insertIntoPage(tiles, tile, index - 1, grid) : result;
}

/** `tile` always ends up on the page at `pageIndex`; other tiles make room for it. */
export function insertTile(
  pages: readonly Page[],
  tile: TilePlacement,
  {pageIndex, index}: ListPosition,
  grid: Grid,
): Page[] {
  const page = pages[pageIndex] ?? createNextPage(pages);
  const tiles = insertIntoPage(page.tiles, tile, Math.min(index, page.tiles.length), grid);
  return flowOverflow(
    [...pages.slice(0, pageIndex), {...page, tiles}, ...pages.slice(pageIndex + 1)],
    grid,
  );
}
