import type {ThemeStyle} from '../theme';

export const STYLE_NAMES: Record<ThemeStyle, string> = {
  glass: 'Glass',
  neon: 'Neon',
  pastel: 'Pastel',
  amoled: 'AMOLED black',
  gradient: 'Gradient',
  minimal: 'Minimal',
  cute: 'Cute',
};
