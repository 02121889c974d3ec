import {BUILT_IN_THEMES, DEFAULT_THEME} from '../builtInThemes';
import {DYNAMIC_THEME_ID} from '../theme';
import {createDynamicTheme} from './createDynamicTheme';
import {resolveTheme} from './resolveTheme';

const SOURCES = {savedThemes: [], wallpaperColors: ['#3366CC'], isPro: false};
const PREMIUM_THEME = BUILT_IN_THEMES.find(theme => theme.premium);

test('resolves a saved theme', () => {
  const savedTheme = {...DEFAULT_THEME, id: 'saved', builtIn: false};

  expect(resolveTheme('saved', {...SOURCES, savedThemes: [savedTheme]})).toBe(savedTheme);
});

test('resolves a premium theme with Pro', () => {
  expect(resolveTheme(PREMIUM_THEME.id, {...SOURCES, isPro: true})).toBe(PREMIUM_THEME);
});

test('builds the dynamic theme from the wallpaper', () => {
  expect(resolveTheme(DYNAMIC_THEME_ID, SOURCES)).toEqual(createDynamicTheme(['#3366CC']));
});

test('falls back to the default for a locked theme', () => {
  expect(resolveTheme(PREMIUM_THEME.id, SOURCES)).toBe(DEFAULT_THEME);
});

test('falls back to the default for a missing theme', () => {
  expect(resolveTheme('deleted', SOURCES)).toBe(DEFAULT_THEME);
});
