import type {ThemeDefinition} from '../defineTheme';

export const PASTEL_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'sorbet',
    name: 'Sorbet',
    premium: false,
    bgColors: ['#FFEFE4', '#E9E2FF'],
    accent: '#6A54D8',
    textColor: '#2B2447',
    tileShape: 'squircle',
    cornerRadius: 32,
  },
];
