import fc from 'fast-check';
import * as v from 'valibot';
import {themeArbitrary} from '../../../test/support/themeArbitraries';
import {DEFAULT_THEME} from '../builtInThemes';
import {ThemeSchema} from '../theme';
import {fixThemeContrast} from './fixThemeContrast';
import {measureWorstTextContrast} from './themeContrast';

const OPAQUE_THEME = {...DEFAULT_THEME, transparency: 0};

test('turns any theme into a valid, readable one', () => {
  fc.assert(
    fc.property(themeArbitrary, theme => {
      const fixed = v.parse(ThemeSchema, fixThemeContrast(theme));

      expect(measureWorstTextContrast(fixed)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 4, numRuns: 100},
  );
});

test('returns a readable theme unchanged', () => {
  expect(fixThemeContrast(DEFAULT_THEME)).toBe(DEFAULT_THEME);
});

test('changes only the text color when that suffices', () => {
  const theme = {...OPAQUE_THEME, textColor: '#334488'};

  expect(fixThemeContrast(theme)).toEqual({...theme, textColor: expect.any(String)});
});

test('lowers the transparency no further than needed', () => {
  const {transparency} = fixThemeContrast({...DEFAULT_THEME, transparency: 100});

  expect(transparency).toBeGreaterThanOrEqual(DEFAULT_THEME.transparency);
});

test('darkens white text on white instead of changing the background', () => {
  const theme = {...OPAQUE_THEME, bgColors: ['#FFFFFF']};

  expect(fixThemeContrast(theme).bgColors).toEqual(['#FFFFFF']);
});

test("keeps an image's dominant color", () => {
  const theme = {...DEFAULT_THEME, bgType: 'image', bgColors: ['#808080'], textColor: '#808080'};

  expect(fixThemeContrast(theme).bgColors).toEqual(['#808080']);
});
