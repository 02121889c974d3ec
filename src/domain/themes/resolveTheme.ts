import {BUILT_IN_THEMES, DEFAULT_THEME} from '../builtInThemes';
import {DYNAMIC_THEME_ID, type Theme} from '../theme';
import {createDynamicTheme} from './createDynamicTheme';
import {isThemeLocked} from './isThemeLocked';

export interface ThemeSources {
  savedThemes: readonly Theme[];
  wallpaperColors: readonly string[] | null;
  isPro: boolean;
}

/** The theme to draw for `themeId`: the default when that theme is missing or locked. */
export function resolveTheme(
  themeId: string,
  {savedThemes, wallpaperColors, isPro}: ThemeSources,
): Theme {
  if (themeId === DYNAMIC_THEME_ID) {
    return createDynamicTheme(wallpaperColors);
  }
  const theme =
    BUILT_IN_THEMES.find(({id}) => id === themeId) ?? savedThemes.find(({id}) => id === themeId);
  return theme && !isThemeLocked(theme, isPro) ? theme : DEFAULT_THEME;
}
