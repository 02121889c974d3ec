import type {ThemeDefinition} from '../defineTheme';

export const NEON_THEMES: readonly ThemeDefinition[] = [
  {
    id: 'voltage',
    name: 'Voltage',
    premium: false,
    bgColors: ['#070818', '#16062B'],
    accent: '#22F5DF',
    textColor: '#E6FFFC',
    tileShape: 'squircle',
    cornerRadius: 22,
  },
];
