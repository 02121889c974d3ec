import type {ThemeDefinition} from '../defineTheme';

export const CUTE_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'mochi',
    name: 'Mochi',
    premium: false,
    bgColors: ['#FFDCE8'],
    accent: '#CF2D68',
    textColor: '#521A33',
    tileShape: 'circle',
    cornerRadius: 38,
  },
];
