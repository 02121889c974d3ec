import {BUILT_IN_THEMES} from '../builtInThemes';
import {DYNAMIC_THEME_ID, type Theme} from '../theme';
import {isThemeLocked} from '../themes/isThemeLocked';
import type {Outcome} from './applyReport';

/** What happens when a profile switches the panel to `themeId`. */
export function getThemeOutcome(
  themeId: string,
  savedThemes: readonly Theme[],
  isPro: boolean,
): Outcome {
  if (themeId === DYNAMIC_THEME_ID) {
    return 'applied';
  }
  const theme = [...BUILT_IN_THEMES, ...savedThemes].find(({id}) => id === themeId);
  if (!theme) {
    return 'themeMissing';
  }
  return isThemeLocked(theme, isPro) ? 'themeLocked' : 'applied';
}
