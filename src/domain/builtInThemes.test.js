import {colord} from 'colord';
import * as v from 'valibot';
import {BUILT_IN_THEMES, DEFAULT_THEME} from './builtInThemes';
import {DEFAULT_THEME_ID, THEME_STYLES, ThemeSchema} from './theme';
import {compositeColor} from './themes/color';
import {createPanelPalette} from './themes/createPanelPalette';
import {isThemeLocked} from './themes/isThemeLocked';
import {listPanelColors, measureWorstTextContrast} from './themes/themeContrast';

const listStyleThemes = style => BUILT_IN_THEMES.filter(theme => theme.style === style);

test('every built-in is a valid theme', () => {
  expect(BUILT_IN_THEMES.filter(theme => !v.is(ThemeSchema, theme))).toEqual([]);
});

test.each(['id', 'name'])('every built-in has its own %s', field => {
  expect(new Set(BUILT_IN_THEMES.map(theme => theme[field])).size).toBe(BUILT_IN_THEMES.length);
});

test('the default theme is a free built-in', () => {
  expect(BUILT_IN_THEMES).toContainEqual({...DEFAULT_THEME, id: DEFAULT_THEME_ID, premium: false});
});

test.each(THEME_STYLES)('the %s style has at least 10 themes', style => {
  expect(listStyleThemes(style).length).toBeGreaterThanOrEqual(10);
});

test.each(THEME_STYLES)('the %s style has at least 3 themes that need no Pro', style => {
  const freeThemes = listStyleThemes(style).filter(theme => !isThemeLocked(theme, false));

  expect(freeThemes.length).toBeGreaterThanOrEqual(3);
});

test('every AMOLED theme is opaque true black', () => {
  for (const theme of listStyleThemes('amoled')) {
    expect(createPanelPalette(theme, {hasWindowBlur: true}).background).toEqual(['rgb(0, 0, 0)']);
  }
});

describe.each(BUILT_IN_THEMES)('$name', theme => {
  test('keeps all text at 4.5:1', () => {
    expect(measureWorstTextContrast(theme)).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps active shapes at 3:1 against tiles', () => {
    const palette = createPanelPalette(theme, {hasWindowBlur: true});

    const contrasts = listPanelColors(theme, palette).map(panelColor =>
      compositeColor(colord(palette.tile), panelColor).contrast(palette.accent),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });
});
