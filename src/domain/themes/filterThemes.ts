import {BUILT_IN_THEMES} from '../builtInThemes';
import {THEME_STYLES, type Theme} from '../theme';

export const THEME_FILTERS = ['all', 'dynamic', 'mine', ...THEME_STYLES] as const;
export type ThemeFilter = (typeof THEME_FILTERS)[number];

interface GallerySources {
  /** Oldest first. */
  savedThemes: readonly Theme[];
  dynamicTheme: Theme;
}

/** Takes one theme of each style in turn, so that the first rows show every style. */
function interleaveStyles(themes: readonly Theme[]): Theme[] {
  const groups = THEME_STYLES.map(style => themes.filter(theme => theme.style === style));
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
      return [...[...savedThemes].reverse(), dynamicTheme, ...interleaveStyles(BUILT_IN_THEMES)];
    case 'dynamic':
      return [dynamicTheme];
    case 'mine':
      return [...savedThemes].reverse();
    default:
      return BUILT_IN_THEMES.filter(theme => theme.style === filter);
  }
}
