import fc from 'fast-check';
import {themeArbitrary} from '../../../test/support/themeArbitraries';
import {DEFAULT_THEME} from '../builtInThemes';
import {isThemeReadable, measureWorstTextContrast} from './themeContrast';

const WHITE_ON_BLACK = {
  ...DEFAULT_THEME,
  style: 'minimal',
  bgType: 'color',
  bgColors: ['#000000'],
  transparency: 0,
};

test('text in the color of the background measures 1:1', () => {
  expect(measureWorstTextContrast({...WHITE_ON_BLACK, textColor: '#000000'})).toBe(1);
});

test('white text on a transparent panel is unreadable over a white app', () => {
  expect(isThemeReadable({...WHITE_ON_BLACK, transparency: 100})).toBe(false);
});

test('black text on a transparent panel is unreadable over a black app', () => {
  const theme = {...WHITE_ON_BLACK, bgColors: ['#FFFFFF'], textColor: '#000000', transparency: 100};

  expect(isThemeReadable(theme)).toBe(false);
});

test('a gradient that darkens between two readable stops is unreadable', () => {
  const createTheme = bgColors => ({
    ...WHITE_ON_BLACK,
    style: 'pastel',
    bgType: 'gradient',
    bgColors,
    textColor: '#000000',
  });

  expect(isThemeReadable(createTheme(['#FF0000']))).toBe(true);
  expect(isThemeReadable(createTheme(['#009900']))).toBe(true);
  expect(isThemeReadable(createTheme(['#FF0000', '#009900']))).toBe(false);
});

test.each(['#FFFFFF', '#000000'])('the tint makes %s text readable on any image', textColor => {
  fc.assert(
    fc.property(themeArbitrary, theme => {
      expect(isThemeReadable({...theme, bgType: 'image', transparency: 0, textColor})).toBe(true);
    }),
    {seed: 4, numRuns: 300},
  );
});
