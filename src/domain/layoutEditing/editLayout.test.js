import {listPageIds} from '../../../test/support/layoutArbitraries';
import {createTile, DEFAULT_LAYOUT} from '../defaultLayout';
import {MAX_TILE_COUNT} from '../layout';
import {dropTile} from './dropTile';
import {
  addTile,
  getTile,
  moveTileEarlier,
  moveTileLater,
  moveTileToPage,
  removeTile,
  resizeTile,
} from './editLayout';
import {getRowPosition, listLayoutRows} from './layoutRows';

// Both pages of the default layout are full.
const [FIRST_PAGE_IDS, SECOND_PAGE_IDS] = listPageIds(DEFAULT_LAYOUT);

test('a tile dropped on the first cell takes it', () => {
  const layout = dropTile(DEFAULT_LAYOUT, 'bluetooth', {pageIndex: 0, col: 0, row: 0});
  expect(getTile(layout, 'bluetooth')).toMatchObject({col: 0, row: 0});
});

test('a drop on the right half of a wide tile lands in that row', () => {
  const layout = dropTile(DEFAULT_LAYOUT, 'bluetooth', {pageIndex: 0, col: 1, row: 2});
  expect(getTile(layout, 'bluetooth').row).toBe(2);
});

test('a drop on the neighboring cell moves only the two tiles', () => {
  const layout = dropTile(DEFAULT_LAYOUT, 'mobile_data', {pageIndex: 0, col: 1, row: 3});
  const movedTiles = layout.tiles.filter(({id, col, row}) => {
    const original = getTile(DEFAULT_LAYOUT, id);
    return col !== original.col || row !== original.row;
  });
  expect(movedTiles.map(tile => tile.id)).toEqual(['bluetooth', 'mobile_data']);
});

test('a drop on a full page pushes its last tile into the room on the next page', () => {
  const layout = dropTile(DEFAULT_LAYOUT, 'timer', {pageIndex: 0, col: 0, row: 3});
  expect(listPageIds(layout)[1]).toEqual([
    ...SECOND_PAGE_IDS.filter(id => id !== 'timer'),
    'camera',
  ]);
});

test('overflow gets a page of its own when the next page is full', () => {
  const layout = resizeTile(DEFAULT_LAYOUT, 'bluetooth', '2x1');
  expect(listPageIds(layout).slice(1)).toEqual([['camera'], SECOND_PAGE_IDS]);
});

test('shrinking a tile again brings the overflow back', () => {
  const grown = resizeTile(DEFAULT_LAYOUT, 'bluetooth', '2x1');
  expect(resizeTile(grown, 'bluetooth', '1x1')).toEqual(DEFAULT_LAYOUT);
});

test('removing a tile lets the overflow flow back', () => {
  const grown = resizeTile(DEFAULT_LAYOUT, 'bluetooth', '2x1');
  expect(listPageIds(removeTile(grown, 'dnd'))[0]).toContain('camera');
});

test('removing a tile pulls nothing from a page that the user arranged', () => {
  expect(listPageIds(removeTile(DEFAULT_LAYOUT, 'music'))[1]).toEqual(SECOND_PAGE_IDS);
});

test('a page disappears with its last tile', () => {
  const layout = moveTileToPage(DEFAULT_LAYOUT, 'power_menu', 2);
  expect(moveTileToPage(layout, 'power_menu', 1)).toEqual(DEFAULT_LAYOUT);
});

test('moving the first tile of a page earlier takes it to the previous page', () => {
  expect(listPageIds(moveTileEarlier(DEFAULT_LAYOUT, 'calendar'))[0]).toContain('calendar');
});

test('moving the last tile of a page later takes it to the start of the next page', () => {
  expect(listPageIds(moveTileLater(DEFAULT_LAYOUT, 'camera'))[1][0]).toBe('camera');
});

test('an added tile takes the room on the current page', () => {
  const {layout} = addTile(removeTile(DEFAULT_LAYOUT, 'dnd'), createTile('notes'), 0);
  expect(listPageIds(layout)[0]).toContain('notes');
});

test('an added tile starts a new page when all pages are full', () => {
  const {layout} = addTile(DEFAULT_LAYOUT, createTile('notes'), 0);
  expect(listPageIds(layout)).toEqual([FIRST_PAGE_IDS, SECOND_PAGE_IDS, ['notes']]);
});

test('a tile cannot be added twice', () => {
  expect(addTile(DEFAULT_LAYOUT, createTile('wifi'), 0)).toEqual({ok: false, reason: 'duplicate'});
});

test('a tile past the limit is refused', () => {
  const tiles = Array.from({length: MAX_TILE_COUNT}, (_, index) =>
    createTile('app', {packageName: `app${index}`}),
  );
  expect(addTile({...DEFAULT_LAYOUT, tiles}, createTile('wifi'), 0)).toEqual({
    ok: false,
    reason: 'tileLimit',
  });
});

test.each([
  ['above the first heading', 0, {pageIndex: 0, index: 0}],
  ['below the second tile', 3, {pageIndex: 0, index: 2}],
  ['below the second heading', 15, {pageIndex: 1, index: 0}],
  ['below the last heading', 29, {pageIndex: 2, index: 0}],
])('a row dropped %s gets its list position', (_, rowIndex, expectedPosition) => {
  expect(getRowPosition(listLayoutRows(DEFAULT_LAYOUT), rowIndex)).toEqual(expectedPosition);
});
