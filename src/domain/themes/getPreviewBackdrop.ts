import {colord, type Colord} from 'colord';
import {formatHexColor, isLightColor} from './color';
import {getBackgroundStops, type ThemeLook} from './themeLook';

/** A yellow that is darkened reads as olive, so these hues become amber. */
const YELLOW_HUES = {min: 48, max: 85};
const AMBER_HUE = 40;

/** The hue of `source` at another saturation and lightness. A gray source stays gray. */
function createTone(source: Colord, maxSaturation: number, lightness: number): Colord {
  const {h, s} = source.toHsl();
  const isYellow = h >= YELLOW_HUES.min && h <= YELLOW_HUES.max;
  return colord({h: isYellow ? AMBER_HUE : h, s: Math.min(maxSaturation, s * 2.5), l: lightness});
}

/** Greens, cyans and yellows are much brighter than other hues at the same HSL lightness. */
function limitBrightness(color: Colord, maxBrightness: number): Colord {
  const excess = Math.max(0, color.brightness() - maxBrightness);
  return color.desaturate(excess * 1.4).darken(excess * 0.6);
}

function createBackdropStops(look: ThemeLook): Colord[] {
  const stops = getBackgroundStops(look);
  const accent = colord(look.accent);
  const first = stops[0] ?? accent;
  const last = stops[stops.length - 1] ?? accent;
  const isDarkPanel = isLightColor(colord(look.textColor));

  switch (look.style) {
    case 'glass': {
      const sources = stops.length > 1 ? stops : [first.rotate(-30), first, first.rotate(40)];
      return sources.map(source => limitBrightness(createTone(source, 88, 65), 0.56));
    }
    case 'neon':
      return [createTone(first, 65, 16), createTone(last, 75, 22), createTone(first, 60, 6)];
    case 'amoled':
      return [createTone(accent, 10, 22), createTone(accent, 10, 8)];
    case 'gradient':
      return isDarkPanel
        ? [createTone(last, 50, 11), createTone(first, 42, 20)]
        : [createTone(accent, 50, 24), createTone(accent, 45, 42)];
    case 'minimal':
      return isDarkPanel
        ? [createTone(first, 14, 48), createTone(first, 14, 30)]
        : [createTone(first, 12, 78), createTone(first, 8, 54)];
    case 'pastel':
    case 'cute':
      return isDarkPanel
        ? [createTone(accent, 50, 72), createTone(last, 36, 48)]
        : [last.rotate(24), last.rotate(-24)].map(source =>
            limitBrightness(createTone(source, 74, 78), 0.73),
          );
  }
}

/** The stops, top to bottom, of the gradient that replaces the app and the scrim in a preview. */
export function getPreviewBackdrop(look: ThemeLook): string[] {
  return createBackdropStops(look).map(formatHexColor);
}
