import {BUILT_IN_THEMES, DEFAULT_THEME} from '../builtInThemes';
import {DYNAMIC_THEME_ID, type Theme} from '../theme';
import {createDynamicTheme} from './createDynamicTheme';
import {isThemeLocked} from './isThemeLocked';

export interface ThemeSources {
  savedThemes: readonly Theme[];
  wallpaperColors: readonly string[] | null;
  isPro: boolean;
}

/** Finds a built-in, saved or dynamic theme, whether or not it is locked. */
export function findTheme(
  themeId: string,
  {savedThemes, wallpaperColors}: Omit<ThemeSources, 'isPro'>,
): Theme | undefined {
  if (themeId === DYNAMIC_THEME_ID) {
    return createDynamicTheme(wallpaperColors);
  }
  const hasId = ({id}: Theme) => id === themeId;
  return BUILT_IN_THEMES.find(hasId) ?? savedThemes.find(hasId);
}

/** The theme to draw for `themeId`: the default when that theme is missing or locked. */
export function resolveTheme(themeId: string, sources: ThemeSources): Theme {
  const theme = findTheme(themeId, sources);
  return theme && !isThemeLocked(theme, sources.isPro) ? theme : DEFAULT_THEME;
}
