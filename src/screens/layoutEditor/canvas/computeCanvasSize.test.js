import {computeCanvasSize} from './computeCanvasSize';

const SMALL_PHONE = {
  grid: {gridCols: 5, gridRows: 5},
  panelWidth: 304,
  fontScale: 1,
  isTilesOnly: true,
};

test('a tall canvas keeps the real panel width', () => {
  const size = computeCanvasSize({...SMALL_PHONE, availableHeight: 500});

  expect(size.panelWidth).toBe(304);
});

test('a short canvas widens the panel until its targets fit', () => {
  const size = computeCanvasSize({...SMALL_PHONE, availableHeight: 290});

  expect(size.panelWidth).toBeGreaterThan(304);
  expect(size.minHeight).toBeLessThanOrEqual(290);
});

test('a canvas that is too short for five rows of targets needs more than its height', () => {
  const size = computeCanvasSize({...SMALL_PHONE, availableHeight: 200});

  expect(size.minHeight).toBeGreaterThan(5 * 48);
});
