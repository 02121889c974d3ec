import {GRIDS} from '../domain/layout';
import {computePanelMetrics, getPanelWidth} from './panelMetrics';

const DEFAULT_GRID = {gridCols: 4, gridRows: 5};

test.each([320, 360, 412, 800])('four columns in a %i dp window show the badge words', width => {
  expect(computePanelMetrics(getPanelWidth(width), DEFAULT_GRID, 1).isCompact).toBe(false);
});

test('five columns on a small phone are compact', () => {
  expect(computePanelMetrics(getPanelWidth(320), {gridCols: 5, gridRows: 5}, 1).isCompact).toBe(
    true,
  );
});

test('a large font scale enlarges the text up to 1.3', () => {
  expect(computePanelMetrics(getPanelWidth(800), DEFAULT_GRID, 2).textScale).toBe(1.3);
});

test.each(GRIDS)('a $gridCols-column cell is a 48 dp target on a 320 dp phone', grid => {
  expect(computePanelMetrics(getPanelWidth(320), grid, 1).cellWidth).toBeGreaterThanOrEqual(48);
});
