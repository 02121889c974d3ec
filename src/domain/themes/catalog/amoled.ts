import type {ThemeDefinition} from '../defineTheme';

export const AMOLED_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'eclipse',
    name: 'Eclipse',
    premium: false,
    bgColors: ['#000000'],
    accent: '#FF9F0A',
    textColor: '#F5F5F7',
    tileShape: 'circle',
    cornerRadius: 30,
  },
];
