import {fitPanel} from './fitPanel';

const DEFAULT_GRID = {gridCols: 4, gridRows: 5};
const TWO_FULL_PAGES = 40;

test('a tall window keeps the chosen grid, however wide it is', () => {
  expect(fitPanel(800, false, DEFAULT_GRID, TWO_FULL_PAGES)).toEqual({
    width: 440,
    grid: DEFAULT_GRID,
  });
});

test('a phone in landscape shows a page in two rows', () => {
  expect(fitPanel(800, true, DEFAULT_GRID, TWO_FULL_PAGES).grid).toEqual({
    gridCols: 10,
    gridRows: 2,
  });
});

test('a small phone in landscape adds rows for the cells that do not fit', () => {
  expect(fitPanel(568, true, DEFAULT_GRID, TWO_FULL_PAGES).grid).toEqual({
    gridCols: 7,
    gridRows: 3,
  });
});

test('a few tiles get a narrower panel in landscape', () => {
  expect(fitPanel(800, true, DEFAULT_GRID, 7).width).toBe(600);
});

test('a short and narrow window keeps the chosen grid', () => {
  expect(fitPanel(360, true, DEFAULT_GRID, TWO_FULL_PAGES)).toEqual({
    width: 336,
    grid: DEFAULT_GRID,
  });
});
