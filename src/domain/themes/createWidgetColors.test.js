import {colord} from 'colord';
import fc from 'fast-check';
import {themeArbitrary} from '../../../test/support/themeArbitraries';
import {BUILT_IN_THEMES} from '../builtInThemes';
import {createWidgetColors} from './createWidgetColors';

function assertForAnyColors(check) {
  fc.assert(
    fc.property(themeArbitrary, theme => check(createWidgetColors(theme))),
    {seed: 1, numRuns: 500},
  );
}

test('every color is opaque', () => {
  assertForAnyColors(colors => {
    expect(Object.values(colors).join('')).toMatch(/^(#[0-9A-F]{6}){5}$/);
  });
});

test('text has a contrast of 4.5 on every surface', () => {
  assertForAnyColors(({background, tile, text, accent, onAccent}) => {
    expect(colord(text).contrast(background)).toBeGreaterThanOrEqual(4.5);
    expect(colord(text).contrast(tile)).toBeGreaterThanOrEqual(4.5);
    expect(colord(onAccent).contrast(accent)).toBeGreaterThanOrEqual(4.5);
  });
});

test('a built-in theme keeps its text color', () => {
  const textColors = BUILT_IN_THEMES.map(theme => createWidgetColors(theme).text);

  expect(textColors).toEqual(BUILT_IN_THEMES.map(theme => theme.textColor));
});
