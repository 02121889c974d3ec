import type {ThemeDefinition} from '../defineTheme';

export const GRADIENT_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'ember',
    name: 'Ember',
    premium: false,
    bgColors: ['#B92F12', '#A3155A', '#4A178C'],
    accent: '#FFE7B8',
    textColor: '#FFFFFF',
    tileShape: 'squircle',
    cornerRadius: 32,
  },
];
