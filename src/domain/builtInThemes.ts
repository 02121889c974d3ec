import {THEME_STYLES, type Theme, type ThemeStyle} from './theme';
import {AMOLED_THEMES} from './themes/catalog/amoled';
import {CUTE_THEMES} from './themes/catalog/cute';
import {FROST, GLASS_THEMES} from './themes/catalog/glass';
import {GRADIENT_THEMES} from './themes/catalog/gradient';
import {MINIMAL_THEMES} from './themes/catalog/minimal';
import {NEON_THEMES} from './themes/catalog/neon';
import {PASTEL_THEMES} from './themes/catalog/pastel';
import {defineTheme, type ThemeDefinition} from './themes/defineTheme';

const DEFINITIONS: Record<ThemeStyle, readonly ThemeDefinition[]> = {
  glass: GLASS_THEMES,
  neon: NEON_THEMES,
  pastel: PASTEL_THEMES,
  amoled: AMOLED_THEMES,
  gradient: GRADIENT_THEMES,
  minimal: MINIMAL_THEMES,
  cute: CUTE_THEMES,
};

export const BUILT_IN_THEMES: readonly Theme[] = THEME_STYLES.flatMap(style =>
  DEFINITIONS[style].map(definition => defineTheme(style, definition)),
);

export const DEFAULT_THEME: Theme = defineTheme('glass', FROST);
