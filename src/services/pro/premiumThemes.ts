import {DEFAULT_THEME} from '../../domain/builtInThemes';
import type {Theme} from '../../domain/theme';
import {filterThemes} from '../../domain/themes/filterThemes';

/** The built-in themes that Pro unlocks, in the gallery's order. */
export function listPremiumThemes(): Theme[] {
  const galleryThemes = filterThemes('all', {savedThemes: [], dynamicTheme: DEFAULT_THEME});
  return galleryThemes.filter(theme => theme.premium);
}
