import {colord} from 'colord';
import fc from 'fast-check';
import * as v from 'valibot';
import {colorArbitrary} from '../../../test/support/themeArbitraries';
import {ThemeSchema} from '../theme';
import {createDynamicTheme} from './createDynamicTheme';
import {measureWorstTextContrast} from './themeContrast';

test('every wallpaper gives a valid theme with all text at 4.5:1', () => {
  const wallpapers = fc.option(fc.array(colorArbitrary, {minLength: 1, maxLength: 3}));
  fc.assert(
    fc.property(wallpapers, colors => {
      const theme = v.parse(ThemeSchema, createDynamicTheme(colors));

      expect(measureWorstTextContrast(theme)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 4, numRuns: 300},
  );
});

test("the accent has the hue of the wallpaper's primary color", () => {
  const {accent} = createDynamicTheme(['#228844', '#CC3333']);

  expect(Math.abs(colord(accent).hue() - colord('#228844').hue())).toBeLessThan(20);
});

test.each([[null], [['#000000']], [['#FFFFFF']]])('the theme is gray for the colors %j', colors => {
  const {accent, textColor, bgColors} = createDynamicTheme(colors);

  const saturations = [accent, textColor, ...bgColors].map(color => colord(color).toHsl().s);

  expect(Math.max(...saturations)).toBe(0);
});
