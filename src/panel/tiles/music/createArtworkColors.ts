import {colord} from 'colord';
import type {PanelPalette} from '../../../domain/panelPalette';

/** Each tint keeps both of its text colors at 4.5:1 in any hue and over any artwork. */
const DARK = {
  tintLightness: 11,
  text: '#FFFFFF',
  secondaryText: 'rgba(255, 255, 255, 0.9)',
  track: 'rgba(255, 255, 255, 0.2)',
};
const LIGHT = {
  tintLightness: 97,
  text: '#111113',
  secondaryText: 'rgba(17, 17, 19, 0.8)',
  track: 'rgba(17, 17, 19, 0.14)',
};
const TINT_ALPHA = 0.74;
/** So close to black or white, the panel's own saturation would read as gray. */
const SATURATION_GAIN = 2.5;

/** The colors on top of blurred artwork. The tint has the panel's hue, so the card fits the theme. */
export function createArtworkColors({text, sheet}: Pick<PanelPalette, 'text' | 'sheet'>) {
  const {tintLightness, ...colors} = colord(text).isLight() ? DARK : LIGHT;
  const {h, s} = colord(sheet).toHsl();
  const tint = colord({h, s: s * SATURATION_GAIN, l: tintLightness, a: TINT_ALPHA});
  return {...colors, tint: tint.toRgbString()};
}
