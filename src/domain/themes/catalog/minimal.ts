import type {ThemeDefinition} from '../defineTheme';

export const MINIMAL_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'paper',
    name: 'Paper',
    premium: false,
    bgColors: ['#FAFAF7'],
    accent: '#16161A',
    textColor: '#16161A',
    tileShape: 'square',
    cornerRadius: 10,
  },
];
