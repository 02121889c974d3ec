import fc from 'fast-check';
import * as v from 'valibot';
import {
  dropArbitrary,
  gridArbitrary,
  layoutArbitrary,
  listPageIds,
  PROPERTY_OPTIONS,
  sizeArbitrary,
} from '../../../test/support/layoutArbitraries';
import {createTile} from '../defaultLayout';
import {LayoutSchema} from '../layout';
import {getPageIndex, packTiles} from '../packTiles';
import {dropTile, previewDrop} from './dropTile';
import {
  addTile,
  changeGrid,
  getTile,
  moveTile,
  moveTileEarlier,
  moveTileLater,
  moveTileToPage,
  removeTile,
  resizeTile,
} from './editLayout';

function checkProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), PROPERTY_OPTIONS);
}

const listIds = tiles => tiles.map(tile => tile.id).sort();
const getCell = (tile, grid) => ({col: tile.col, row: tile.row % grid.gridRows});
const getTilePageIndex = (layout, id) => getPageIndex(getTile(layout, id), layout);

/** The page that the tile leaves empty disappears, which shifts the later pages by one. */
function getExpectedPageIndex(layout, tile, targetPageIndex) {
  const sourcePageIndex = getPageIndex(tile, layout);
  const isSourceEmptied = listPageIds(layout)[sourcePageIndex].length === 1;
  return isSourceEmptied && sourcePageIndex < targetPageIndex
    ? targetPageIndex - 1
    : targetPageIndex;
}

describe('after any sequence of edits', () => {
  const stepArbitrary = fc.record({
    edit: fc.constantFrom(
      (layout, id, step) => dropTile(layout, id, step),
      (layout, id, step) => moveTile(layout, id, step),
      (layout, id, {pageIndex}) => moveTileToPage(layout, id, pageIndex),
      (layout, id) => moveTileEarlier(layout, id),
      (layout, id) => moveTileLater(layout, id),
      (layout, id, {size}) => resizeTile(layout, id, size),
      (layout, _, {grid}) => changeGrid(layout, grid),
      (layout, id, {pageIndex}) =>
        addTile(removeTile(layout, id), getTile(layout, id), pageIndex).layout,
    ),
    tileIndex: fc.nat(),
    pageIndex: fc.nat(5),
    index: fc.nat(25),
    col: fc.nat(4),
    row: fc.nat(4),
    size: sizeArbitrary,
    grid: gridArbitrary,
  });
  const editedArbitrary = fc
    .tuple(layoutArbitrary, fc.array(stepArbitrary, {minLength: 1}))
    .map(([original, steps]) => ({
      original,
      edited: steps.reduce(
        (layout, step) =>
          step.edit(layout, layout.tiles[step.tileIndex % layout.tiles.length].id, step),
        original,
      ),
    }));

  test('no tile is lost or duplicated', () => {
    checkProperty(editedArbitrary, ({original, edited}) => {
      expect(listIds(edited.tiles)).toEqual(listIds(original.tiles));
    });
  });

  test('no two tiles overlap', () => {
    checkProperty(editedArbitrary, ({edited}) => {
      const cells = edited.tiles.flatMap(({col, row, w, h}) =>
        Array.from({length: w * h}, (_, i) => `${col + (i % w)},${row + Math.floor(i / w)}`),
      );
      expect(new Set(cells).size).toBe(cells.length);
    });
  });

  test('no tile is split across pages or leaves the grid', () => {
    checkProperty(editedArbitrary, ({edited: {tiles, gridCols, gridRows}}) => {
      expect(
        tiles.filter(({col, row, w, h}) => col + w > gridCols || (row % gridRows) + h > gridRows),
      ).toEqual([]);
    });
  });

  test('the panel packs the tiles as the editor showed them', () => {
    checkProperty(editedArbitrary, ({edited}) => {
      expect(packTiles(edited.tiles, edited)).toEqual(edited.tiles);
    });
  });

  test('the layout can be stored', () => {
    checkProperty(editedArbitrary, ({edited}) => {
      expect(v.parse(LayoutSchema, edited)).toEqual(edited);
    });
  });

  test('switching the grid and back restores the arrangement', () => {
    checkProperty(editedArbitrary, gridArbitrary, ({edited}, grid) => {
      expect(changeGrid(changeGrid(edited, grid), edited)).toEqual(edited);
    });
  });
});

describe('a drop on the canvas', () => {
  test('leaves the tile on the page where it was dropped', () => {
    checkProperty(dropArbitrary, ({layout, tile, target}) => {
      expect(getTilePageIndex(dropTile(layout, tile.id, target), tile.id)).toBe(
        getExpectedPageIndex(layout, tile, target.pageIndex),
      );
    });
  });

  test("on the tile's own cell changes nothing", () => {
    checkProperty(dropArbitrary, ({layout, tile}) => {
      const target = {pageIndex: getPageIndex(tile, layout), ...getCell(tile, layout)};
      expect(dropTile(layout, tile.id, target)).toBe(layout);
    });
  });

  test('within a page moves no tile to another page', () => {
    checkProperty(dropArbitrary, ({layout, tile, target}) => {
      const dropped = dropTile(layout, tile.id, {...target, pageIndex: getPageIndex(tile, layout)});
      expect(listPageIds(dropped).map(ids => ids.sort())).toEqual(
        listPageIds(layout).map(ids => ids.sort()),
      );
    });
  });

  test('moves no tile on the pages before the two that it involves', () => {
    checkProperty(dropArbitrary, ({layout, tile, target}) => {
      const firstPageIndex = Math.min(target.pageIndex, getPageIndex(tile, layout));
      const listEarlierCells = ({tiles}) =>
        tiles
          .filter(other => getPageIndex(other, layout) < firstPageIndex)
          .map(({id, col, row}) => ({id, col, row}));
      expect(listEarlierCells(dropTile(layout, tile.id, target))).toEqual(listEarlierCells(layout));
    });
  });

  test('keeps the cells of the tiles in uninvolved page groups', () => {
    checkProperty(dropArbitrary, ({layout, tile, target}) => {
      const targetTile = layout.tiles.find(t => getPageIndex(t, layout) === target.pageIndex);
      const dropped = dropTile(layout, tile.id, target);
      const others = layout.tiles.filter(
        ({pageGroup}) => pageGroup !== tile.pageGroup && pageGroup !== targetTile?.pageGroup,
      );
      expect(others.map(({id}) => getCell(getTile(dropped, id), layout))).toEqual(
        others.map(other => getCell(other, layout)),
      );
    });
  });

  test('gives each tile the cell that the preview showed', () => {
    checkProperty(dropArbitrary, ({layout, tile, target}) => {
      const listCells = tiles => tiles.map(other => ({id: other.id, ...getCell(other, layout)}));
      expect(listCells(dropTile(layout, tile.id, target).tiles)).toEqual(
        listCells(previewDrop(layout, tile.id, target)),
      );
    });
  });
});

test('a move in the list leaves the tile on the page where it was dropped', () => {
  checkProperty(dropArbitrary, fc.nat(25), ({layout, tile, target: {pageIndex}}, index) => {
    expect(getTilePageIndex(moveTile(layout, tile.id, {pageIndex, index}), tile.id)).toBe(
      getExpectedPageIndex(layout, tile, pageIndex),
    );
  });
});

test('a tile that grows stays on its page', () => {
  checkProperty(dropArbitrary, ({layout, tile}) => {
    expect(getTilePageIndex(resizeTile(layout, tile.id, '2x2'), tile.id)).toBe(
      getPageIndex(tile, layout),
    );
  });
});

test('adding a tile moves no other tile', () => {
  checkProperty(dropArbitrary, sizeArbitrary, ({layout, target}, size) => {
    const {tiles} = addTile(layout, createTile('clock', {size}), target.pageIndex).layout;
    const toPosition = ({id, col, row}) => ({id, col, row});
    expect(tiles.filter(({id}) => id !== 'clock').map(toPosition)).toEqual(
      layout.tiles.map(toPosition),
    );
  });
});
