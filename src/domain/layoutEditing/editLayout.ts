import isEqual from 'fast-deep-equal';
import {
  type Grid,
  type Layout,
  MAX_TILE_COUNT,
  TILE_SPANS,
  type TilePlacement,
  type TileSize,
} from '../layout';
import {packTiles} from '../packTiles';
import {insertTile, type ListPosition, listPagesWithout} from './insertTile';
import {canFitOnPage, joinPages, splitIntoPages} from './pages';

export function findTile(layout: Layout, tileId: string | null): TilePlacement | undefined {
  return layout.tiles.find(tile => tile.id === tileId);
}

export function getTile(layout: Layout, tileId: string): TilePlacement {
  const tile = findTile(layout, tileId);
  if (!tile) {
    throw new Error(`The layout has no tile with id "${tileId}"`);
  }
  return tile;
}

export function getListPosition(layout: Layout, tileId: string): ListPosition {
  const indexes = splitIntoPages(layout).map(page => page.tiles.findIndex(({id}) => id === tileId));
  return {pageIndex: indexes.findIndex(index => index >= 0), index: Math.max(...indexes)};
}

function replaceTiles(layout: Layout, tiles: readonly TilePlacement[]): Layout {
  return {...layout, tiles: packTiles(tiles, layout)};
}

function putTile(layout: Layout, tile: TilePlacement, position: ListPosition): Layout {
  return joinPages(layout, insertTile(listPagesWithout(layout, tile.id), tile, position, layout));
}

/** Changes neither order nor page groups, so the previous grid brings its arrangement back. */
export function changeGrid(layout: Layout, {gridCols, gridRows}: Grid): Layout {
  return replaceTiles({...layout, gridCols, gridRows}, layout.tiles);
}

/** Tiles that had overflowed flow back into the freed room. */
export function removeTile(layout: Layout, tileId: string): Layout {
  return replaceTiles(
    layout,
    layout.tiles.filter(tile => tile.id !== tileId),
  );
}

/** A tile that grows stays on its page. One that shrinks lets overflowed tiles flow back. */
export function resizeTile(layout: Layout, tileId: string, size: TileSize): Layout {
  const tile = getTile(layout, tileId);
  const resized = {...tile, ...TILE_SPANS[size]};
  if (resized.w * resized.h > tile.w * tile.h) {
    return putTile(layout, resized, getListPosition(layout, tileId));
  }
  return replaceTiles(
    layout,
    layout.tiles.map(other => (other === tile ? resized : other)),
  );
}

export function moveTile(layout: Layout, tileId: string, position: ListPosition): Layout {
  return putTile(layout, getTile(layout, tileId), position);
}

export function moveTileToPage(layout: Layout, tileId: string, pageIndex: number): Layout {
  return moveTile(layout, tileId, {pageIndex, index: Infinity});
}

/** From the start of a page, the tile goes to the end of the previous one. */
export function moveTileEarlier(layout: Layout, tileId: string): Layout {
  const {pageIndex, index} = getListPosition(layout, tileId);
  if (index > 0) {
    return moveTile(layout, tileId, {pageIndex, index: index - 1});
  }
  return pageIndex > 0 ? moveTileToPage(layout, tileId, pageIndex - 1) : layout;
}

/** A tile that can go no later on its page goes to the start of the next one. */
export function moveTileLater(layout: Layout, tileId: string): Layout {
  const position = getListPosition(layout, tileId);
  const moved = moveTile(layout, tileId, {...position, index: position.index + 1});
  return isEqual(getListPosition(moved, tileId), position)
    ? moveTile(layout, tileId, {pageIndex: position.pageIndex + 1, index: 0})
    : moved;
}

export type AddTileResult =
  {ok: true; layout: Layout} | {ok: false; reason: 'duplicate' | 'tileLimit'};

/** Moves no other tile: `tile` takes the first page with room from `fromPageIndex` on. */
export function addTile(layout: Layout, tile: TilePlacement, fromPageIndex: number): AddTileResult {
  if (findTile(layout, tile.id)) {
    return {ok: false, reason: 'duplicate'};
  }
  if (layout.tiles.length >= MAX_TILE_COUNT) {
    return {ok: false, reason: 'tileLimit'};
  }
  const pages = splitIntoPages(layout);
  const freePageIndex = pages.findIndex(
    (page, index) => index >= fromPageIndex && canFitOnPage([...page.tiles, tile], layout),
  );
  const pageIndex = freePageIndex >= 0 ? freePageIndex : pages.length;
  return {ok: true, layout: putTile(layout, tile, {pageIndex, index: Infinity})};
}
