import {colord} from 'colord';
import type {Theme, ThemeStyle} from '../theme';
import {BLACK, formatHexColor, isLightColor} from './color';
import type {ThemeLook} from './themeLook';

export type ThemeBackground = Pick<Theme, 'bgType' | 'bgColors' | 'bgImageUri'>;

/** The fields that the editor's controls change. */
export type ThemeEdits = Partial<ThemeLook & ThemeBackground>;

const STOP_HUE_STEP = 40;
const STOP_LIGHTNESS_STEP = 0.08;

/** Appends a stop that differs visibly from the last one, and is about as light or dark. */
export function appendGradientStop(colors: readonly string[]): string[] {
  const lastStop = colord(colors.at(-1) ?? BLACK);
  const lightnessChange = isLightColor(lastStop) ? -STOP_LIGHTNESS_STEP : STOP_LIGHTNESS_STEP;
  return [...colors, formatHexColor(lastStop.rotate(STOP_HUE_STEP).lighten(lightnessChange))];
}

/** A color or gradient background that starts with the first color of `background`. */
export function convertBackground(
  background: ThemeBackground,
  bgType: 'color' | 'gradient',
): ThemeBackground {
  const firstStop = background.bgColors.slice(0, 1);
  const bgColors = bgType === 'color' ? firstStop : appendGradientStop(firstStop);
  return {bgType, bgColors, bgImageUri: null};
}

/** AMOLED is defined by its opaque black background. The other styles keep the theme's colors. */
export function createStyleEdits(style: ThemeStyle): ThemeEdits {
  return style === 'amoled'
    ? {style, bgType: 'color', bgColors: [formatHexColor(BLACK)], bgImageUri: null, transparency: 0}
    : {style};
}
