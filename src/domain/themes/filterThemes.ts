import {BUILT_IN_THEMES} from '../builtInThemes';
import {THEME_STYLES, type Theme, type ThemeStyle} from '../theme';

export const THEME_FILTERS = ['all', 'dynamic', 'mine', ...THEME_STYLES] as const;
export type ThemeFilter = (typeof THEME_FILTERS)[number];

interface GallerySources {
  /** Oldest first. */
  savedThemes: readonly Theme[];
  dynamicTheme: Theme;
}

function listStyleThemes(style: ThemeStyle): Theme[] {
  return BUILT_IN_THEMES.filter(theme => theme.style === style);
}

/** Takes one theme of each style in turn, so that the first rows show every style and Dynamic. */
function interleaveStyles(dynamicTheme: Theme): Theme[] {
  const groups = [...THEME_STYLES.map(listStyleThemes), [dynamicTheme]];
  const roundCount = Math.max(...groups.map(group => group.length));
  return Array.from({length: roundCount}).flatMap((_, index) =>
    groups.flatMap(group => group[index] ?? []),
  );
}

/** The gallery's themes in display order. The user's own come first, newest first. */
export function filterThemes(
  filter: ThemeFilter,
  {savedThemes, dynamicTheme}: GallerySources,
): Theme[] {
  switch (filter) {
    case 'all':
      return [...[...savedThemes].reverse(), ...interleaveStyles(dynamicTheme)];
    case 'dynamic':
      return [dynamicTheme];
    case 'mine':
      return [...savedThemes].reverse();
    default:
      return listStyleThemes(filter);
  }
}
