import {createTile} from '../domain/defaultLayout';
import {arrangeTiles} from './arrangeTiles';

const THREE_COLUMNS = {gridCols: 3, gridRows: 4};
const CARDS = [createTile('music'), createTile('brightness')];

const listWidths = tiles => tiles.map(tile => tile.w);

test('on three columns a page of cards fills the width', () => {
  expect(listWidths(arrangeTiles(CARDS, THREE_COLUMNS))).toEqual([3, 3]);
});

test('cards keep their width beside a 1×1 tile', () => {
  const tiles = [...CARDS, createTile('dnd')];

  expect(listWidths(arrangeTiles(tiles, THREE_COLUMNS))).toEqual([2, 2, 1]);
});

test('on four columns cards keep their width', () => {
  expect(listWidths(arrangeTiles(CARDS, {gridCols: 4, gridRows: 4}))).toEqual([2, 2]);
});
