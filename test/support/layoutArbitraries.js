import fc from 'fast-check';
import {createTile, DEFAULT_LAYOUT} from '../../src/domain/defaultLayout';
import {GRIDS, TILE_SIZES} from '../../src/domain/layout';
import {countPages, getPageIndex, packTiles} from '../../src/domain/packTiles';

export const PROPERTY_OPTIONS = {seed: 20270112, numRuns: 300};

export const gridArbitrary = fc.constantFrom(...GRIDS);
export const sizeArbitrary = fc.constantFrom(...TILE_SIZES);

/** Up to three page groups, large enough to give full pages and overflow pages. */
export const layoutArbitrary = fc
  .tuple(
    gridArbitrary,
    fc.array(fc.array(sizeArbitrary, {minLength: 1, maxLength: 24, size: 'max'}), {
      minLength: 1,
      maxLength: 3,
    }),
  )
  .map(([grid, groups]) => {
    const tiles = groups.flatMap((sizes, pageGroup) =>
      sizes.map((size, index) =>
        createTile('app', {pageGroup, size, packageName: `g${pageGroup}.t${index}`}),
      ),
    );
    return {...DEFAULT_LAYOUT, ...grid, tiles: packTiles(tiles, grid)};
  });

/** A layout, one of its tiles, and any cell of an existing page or of a new last page. */
export const dropArbitrary = layoutArbitrary.chain(layout =>
  fc.record({
    layout: fc.constant(layout),
    tile: fc.constantFrom(...layout.tiles),
    target: fc.record({
      pageIndex: fc.nat(countPages(layout.tiles, layout)),
      col: fc.nat(layout.gridCols - 1),
      row: fc.nat(layout.gridRows - 1),
    }),
  }),
);

/** The ids of each page's tiles, in list order. */
export function listPageIds(layout) {
  return Array.from({length: countPages(layout.tiles, layout)}, (_, pageIndex) =>
    layout.tiles.filter(tile => getPageIndex(tile, layout) === pageIndex).map(tile => tile.id),
  );
}
