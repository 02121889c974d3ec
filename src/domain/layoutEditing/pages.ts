import type {Grid, Layout, TilePlacement} from '../layout';
import {getPageIndex, packPage, packTiles} from '../packTiles';

/** A page as the user sees it. Overflow pages share the `pageGroup` of the page before them. */
export interface Page {
  pageGroup: number;
  tiles: readonly TilePlacement[];
}

export function splitIntoPages(layout: Layout): Page[] {
  const pages: {pageGroup: number; tiles: TilePlacement[]}[] = [];
  for (const tile of packTiles(layout.tiles, layout)) {
    const pageIndex = getPageIndex(tile, layout);
    const page = pages[pageIndex] ?? {pageGroup: tile.pageGroup, tiles: []};
    page.tiles.push({...tile, row: tile.row % layout.gridRows});
    pages[pageIndex] = page;
  }
  return pages;
}

export function createNextPage(pages: readonly Page[]): Page {
  return {pageGroup: (pages.at(-1)?.pageGroup ?? -1) + 1, tiles: []};
}

export function canFitOnPage(tiles: readonly TilePlacement[], grid: Grid): boolean {
  return packPage(tiles, grid).overflow.length === 0;
}

/**
 * Moves the tiles that do not fit their page onward: to the start of its overflow page, else to
 * the free room of the next page, else to a new page. Pages of other groups keep their arrangement.
 */
export function flowOverflow(pages: readonly Page[], grid: Grid): Page[] {
  const [page, ...laterPages] = pages;
  if (!page) {
    return [];
  }
  const {placed, overflow} = packPage(page.tiles, grid);
  const [nextPage] = laterPages;
  if (overflow.length > 0) {
    if (nextPage?.pageGroup === page.pageGroup) {
      laterPages[0] = {...nextPage, tiles: [...overflow, ...nextPage.tiles]};
    } else if (nextPage && canFitOnPage([...nextPage.tiles, ...overflow], grid)) {
      laterPages[0] = {...nextPage, tiles: [...nextPage.tiles, ...overflow]};
    } else {
      laterPages.unshift({...page, tiles: overflow});
    }
  }
  return [{...page, tiles: placed}, ...flowOverflow(laterPages, grid)];
}

function isOverflowOf(page: Page, previousPage: Page, grid: Grid): boolean {
  return (
    page.pageGroup === previousPage.pageGroup &&
    !canFitOnPage([...previousPage.tiles, ...page.tiles.slice(0, 1)], grid)
  );
}

/**
 * Returns the layout that packs into `pages`, without the empty ones. An overflow page becomes a
 * group of its own where its first tile would otherwise flow back.
 */
export function joinPages(layout: Layout, pages: readonly Page[]): Layout {
  const usedPages = pages.filter(page => page.tiles.length > 0);
  let pageGroup = 0;
  const tiles = usedPages.flatMap((page, index) => {
    const previousPage = usedPages[index - 1];
    if (previousPage && !isOverflowOf(page, previousPage, layout)) {
      pageGroup += 1;
    }
    return page.tiles.map(tile => ({...tile, pageGroup}));
  });
  return {...layout, tiles: packTiles(tiles, layout)};
}
