import {colord, extend, type Colord} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const WHITE = colord('#FFFFFF');
export const BLACK = colord('#000000');

/** Formats an opaque color as a theme stores it: `#RRGGBB`. */
export function formatHexColor(color: Colord): string {
  return color.toHex().toUpperCase();
}

/** Interpolates two opaque colors in sRGB, as Android does for gradients and alpha blending. */
export function interpolateColors(start: Colord, end: Colord, fraction: number): Colord {
  const from = start.toRgb();
  const to = end.toRgb();
  return colord({
    r: Math.round(from.r + (to.r - from.r) * fraction),
    g: Math.round(from.g + (to.g - from.g) * fraction),
    b: Math.round(from.b + (to.b - from.b) * fraction),
  });
}

/** The color that results from drawing `layer`, which may have alpha, on an opaque `surface`. */
export function compositeColor(layer: Colord, surface: Colord): Colord {
  return interpolateColors(surface, layer, layer.alpha());
}

/** The WCAG contrast ratio of `foreground`, which may have alpha, on an opaque `surface`. */
export function measureContrast(foreground: Colord, surface: Colord): number {
  return compositeColor(foreground, surface).contrast(surface);
}

/** Whether `color` has more contrast with black than with white. */
export function isLightColor(color: Colord): boolean {
  return color.contrast(BLACK) > color.contrast(WHITE);
}

/** `sampleCount` evenly spaced colors of a gradient with evenly spaced opaque `stops`. */
export function sampleGradient(stops: readonly Colord[], sampleCount: number): Colord[] {
  return Array.from({length: sampleCount}, (_, sampleIndex) => {
    const position = (sampleIndex / (sampleCount - 1)) * (stops.length - 1);
    const start = stops[Math.floor(position)] ?? BLACK;
    const end = stops[Math.ceil(position)] ?? BLACK;
    return interpolateColors(start, end, position % 1);
  });
}
