import type {Grid, Layout, TilePlacement} from '../layout';
import {type Cell, getPageIndex, packPage, sortByReadingOrder} from '../packTiles';
import {getTile} from './editLayout';
import {insertIntoPage, insertTile, listPagesWithout} from './insertTile';
import {joinPages, type Page} from './pages';

/** Where the tile's top left corner is dropped. `row` counts from the top of the page. */
export interface DropTarget extends Cell {
  pageIndex: number;
}

/** A step between rows counts double, so a tile stays in the row that the user aims at. */
function getDistance(a: Cell, b: Cell): number {
  return Math.abs(a.col - b.col) + 2 * Math.abs(a.row - b.row);
}

/** Tries `tile` at every index among `others`. */
function listCandidates(
  others: readonly TilePlacement[],
  tile: TilePlacement,
  target: Cell,
  grid: Grid,
) {
  const previousCells = new Map(others.map(other => [other.id, other]));
  return Array.from({length: others.length + 1}, (_, index) => {
    const {placed, overflow} = packPage(insertIntoPage(others, tile, index, grid), grid);
    return {
      index,
      distance: getDistance(placed.find(({id}) => id === tile.id) ?? tile, target),
      overflowCount: overflow.length,
      movedCount: placed.filter(cell => getDistance(cell, previousCells.get(cell.id) ?? cell) > 0)
        .length,
    };
  });
}

/** Returns null when the tile would land where it already is. */
function planDrop(layout: Layout, tileId: string, target: DropTarget): Page[] | null {
  const tile = getTile(layout, tileId);
  const {pageIndex} = target;
  const isSamePage = getPageIndex(tile, layout) === pageIndex;
  const currentDistance = getDistance({...tile, row: tile.row % layout.gridRows}, target);
  const pages = listPagesWithout(layout, tileId).map((page, index) =>
    index === pageIndex ? {...page, tiles: sortByReadingOrder(page.tiles)} : page,
  );
  const [best] = listCandidates(pages[pageIndex]?.tiles ?? [], tile, target, layout)
    // Rearranging a page must not push a tile off it.
    .filter(({distance, overflowCount}) =>
      isSamePage ? overflowCount === 0 && distance < currentDistance : true,
    )
    .sort(
      (a, b) =>
        a.distance - b.distance || a.overflowCount - b.overflowCount || a.movedCount - b.movedCount,
    );
  return best ? insertTile(pages, tile, {pageIndex, index: best.index}, layout) : null;
}

/** Puts the tile as near to `target` as packing allows, and moves the fewest other tiles for it. */
export function dropTile(layout: Layout, tileId: string, target: DropTarget): Layout {
  const pages = planDrop(layout, tileId, target);
  return pages ? joinPages(layout, pages) : layout;
}

/** The tiles after `dropTile`, except that an emptied page stays, so no page shifts mid-drag. */
export function previewDrop(layout: Layout, tileId: string, target: DropTarget): TilePlacement[] {
  const pages = planDrop(layout, tileId, target);
  if (!pages) {
    return layout.tiles;
  }
  return pages.flatMap((page, pageIndex) =>
    page.tiles.map(tile => ({...tile, row: pageIndex * layout.gridRows + tile.row})),
  );
}
