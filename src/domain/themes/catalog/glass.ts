import {DEFAULT_THEME_ID} from '../../theme';
import type {ThemeDefinition} from '../defineTheme';

export const FROST: ThemeDefinition = {
  id: DEFAULT_THEME_ID,
  name: 'Frost',
  premium: false,
  bgColors: ['#12162E', '#1B142E', '#2A141B'],
  accent: '#FFFFFF',
  textColor: '#FFFFFF',
  tileShape: 'circle',
  cornerRadius: 32,
  blur: 24,
  transparency: 36,
};

export const GLASS_THEMES: readonly ThemeDefinition[] = [FROST];
