import {colord, type Colord} from 'colord';
import {formatHexColor, isLightColor} from './color';
import {getBackgroundStops, type ThemeLook} from './themeLook';

/** The hue of `source` at another saturation and lightness. A gray source stays gray. */
function createTone(source: Colord, maxSaturation: number, lightness: number): Colord {
  const {h, s} = source.toHsl();
  return colord({h, s: Math.min(maxSaturation, s * 2.5), l: lightness});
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
      return sources.map(source => createTone(source, 92, 64));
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
        : [createTone(last.rotate(30), 70, 78), createTone(last.rotate(-30), 74, 76)];
  }
}

/** The stops, top to bottom, of the gradient that replaces the app and the scrim in a preview. */
export function getPreviewBackdrop(look: ThemeLook): string[] {
  return createBackdropStops(look).map(formatHexColor);
}
