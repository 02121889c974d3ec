import type {Layout, TilePlacement} from '../layout';
import type {ListPosition} from './insertTile';
import {splitIntoPages} from './pages';

/** A row of the editor's list. A row without a tile is the heading of its page. */
export interface LayoutRow {
  id: string;
  pageIndex: number;
  tile: TilePlacement | null;
}

function createHeading(pageIndex: number): LayoutRow {
  return {id: `page:${pageIndex}`, pageIndex, tile: null};
}

/** Ends with the heading of a page that does not exist yet. */
export function listLayoutRows(layout: Layout): LayoutRow[] {
  const pages = splitIntoPages(layout);
  return [
    ...pages.flatMap((page, pageIndex) => [
      createHeading(pageIndex),
      ...page.tiles.map(tile => ({id: tile.id, pageIndex, tile})),
    ]),
    createHeading(pages.length),
  ];
}

/** Where the row at `rowIndex` of reordered `rows` belongs. Above the first heading is the start. */
export function getRowPosition(rows: readonly LayoutRow[], rowIndex: number): ListPosition {
  const rowsAbove = rows.slice(0, rowIndex).reverse();
  const index = rowsAbove.findIndex(row => row.tile === null);
  return {pageIndex: rowsAbove[index]?.pageIndex ?? 0, index: Math.max(index, 0)};
}
