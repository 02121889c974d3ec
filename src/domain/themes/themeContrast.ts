import {colord, type Colord} from 'colord';
import type {PanelPalette} from '../panelPalette';
import {BLACK, compositeColor, measureContrast, sampleGradient, WHITE} from './color';
import {createPanelPalette} from './createPanelPalette';
import type {ThemeLook} from './themeLook';

/** WCAG's level AA for text. */
export const MIN_TEXT_CONTRAST = 4.5;

/** Odd, so that a middle stop is sampled. */
const GRADIENT_SAMPLE_COUNT = 9;

/** The opaque colors along the panel, over a white and a black app. */
export function listPanelColors(look: ThemeLook, palette: PanelPalette): Colord[] {
  const image = colord(look.bgColors[0] ?? BLACK).alpha(palette.imageOpacity);
  return [WHITE, BLACK].flatMap(app => {
    const behindFill = compositeColor(image, compositeColor(colord(palette.scrim), app));
    const stops = palette.background.map(stop => compositeColor(colord(stop), behindFill));
    return stops.length > 1 ? sampleGradient(stops, GRADIENT_SAMPLE_COUNT) : stops;
  });
}

function measurePaletteContrast(look: ThemeLook, palette: PanelPalette): number {
  const text = colord(palette.text);
  const secondaryText = colord(palette.secondaryText);
  const drawLayer = (layer: string, surfaces: Colord[]) => {
    const color = colord(layer);
    return surfaces.map(surface => compositeColor(color, surface));
  };

  const panelColors = listPanelColors(look, palette);
  const patternColors = palette.pattern ? drawLayer(palette.pattern, panelColors) : [];
  const baseColors = [...panelColors, ...patternColors, colord(palette.sheet)];
  const tileColors = drawLayer(palette.tile, baseColors);
  const trackColors = drawLayer(palette.track, tileColors);

  return Math.min(
    // The secondary text is the text at an alpha of at most 1, so it is the worse of the two.
    ...[...baseColors, ...tileColors].map(surface => measureContrast(secondaryText, surface)),
    ...trackColors.map(surface => measureContrast(text, surface)),
    measureContrast(colord(palette.onAccent), colord(palette.accent)),
  );
}

/**
 * The lowest contrast ratio of any text on any surface of the panel, with and without window blur.
 * An image counts as its dominant color.
 */
export function measureWorstTextContrast(look: ThemeLook): number {
  return Math.min(
    measurePaletteContrast(look, createPanelPalette(look, {hasWindowBlur: true})),
    measurePaletteContrast(look, createPanelPalette(look, {hasWindowBlur: false})),
  );
}

export function isThemeReadable(look: ThemeLook): boolean {
  return measureWorstTextContrast(look) >= MIN_TEXT_CONTRAST;
}
