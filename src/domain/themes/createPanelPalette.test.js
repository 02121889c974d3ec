import {colord} from 'colord';
import fc from 'fast-check';
import {colorArbitrary} from '../../../test/support/themeArbitraries';
import {DEFAULT_THEME} from '../builtInThemes';
import {createPanelPalette} from './createPanelPalette';

const createPalette = (changes, hasWindowBlur = true) =>
  createPanelPalette({...DEFAULT_THEME, ...changes}, {hasWindowBlur});
const getFillAlpha = palette => colord(palette.background[0]).alpha();

test.each([
  [0, 1],
  [40, 0.6],
  [100, 0],
])('a transparency of %d gives a fill alpha of %d', (transparency, expectedAlpha) => {
  expect(getFillAlpha(createPalette({transparency}))).toBe(expectedAlpha);
});

test('a blurred theme is more opaque without window blur', () => {
  expect(getFillAlpha(createPalette({}, false))).toBeGreaterThan(getFillAlpha(createPalette({})));
});

test('an unblurred theme does not depend on window blur', () => {
  expect(createPalette({blur: 0}, false)).toEqual(createPalette({blur: 0}, true));
});

test('a color background ignores further entries of bgColors', () => {
  expect(createPalette({bgType: 'color'}).background).toHaveLength(1);
});

test('an opaque image theme has a translucent fill', () => {
  const palette = createPalette({bgType: 'image', transparency: 0});

  expect(palette.imageOpacity).toBe(1);
  expect(getFillAlpha(palette)).toBeLessThan(1);
});

test.each([
  ['glass', 'panelBorder'],
  ['neon', 'glow'],
  ['cute', 'pattern'],
])('the %s style has a %s that the minimal style lacks', (style, decoration) => {
  expect(createPalette({style})[decoration]).not.toBeNull();
  expect(createPalette({style: 'minimal'})[decoration]).toBeNull();
});

test('text on any accent reaches 4.5:1', () => {
  fc.assert(
    fc.property(colorArbitrary, accent => {
      expect(colord(accent).contrast(createPalette({accent}).onAccent)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 4, numRuns: 300},
  );
});
