import type {ThemeStyle, TileShape} from '../theme';

export const STYLE_NAMES: Record<ThemeStyle, string> = {
  glass: 'Glass',
  neon: 'Neon',
  pastel: 'Pastel',
  amoled: 'AMOLED black',
  gradient: 'Gradient',
  minimal: 'Minimal',
  cute: 'Cute',
};

export const STYLE_DESCRIPTIONS: Record<ThemeStyle, string> = {
  glass: 'A fine, bright edge around the panel and its tiles.',
  neon: 'Outlines and a glow in your accent color.',
  pastel: 'Soft, bright tiles without edges.',
  amoled: 'True black, so the pixels behind the tiles stay off.',
  gradient: 'Tinted tiles that let the background through.',
  minimal: 'Flat, quiet tiles and nothing else.',
  cute: 'Polka dots behind the tiles.',
};

export const TILE_SHAPE_NAMES: Record<TileShape, string> = {
  circle: 'Circle',
  rounded: 'Rounded',
  square: 'Square',
  squircle: 'Squircle',
};
