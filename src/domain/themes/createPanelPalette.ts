import {colord, type Colord} from 'colord';
import type {PanelPalette} from '../panelPalette';
import type {ThemeStyle} from '../theme';
import {
  BLACK,
  compositeColor,
  interpolateColors,
  isLightColor,
  measureContrast,
  WHITE,
} from './color';
import {getBackgroundStops, type ThemeLook} from './themeLook';

const SCRIM = BLACK.alpha(0.32);

/** Sharp text of the app behind competes with the panel's, so an unblurred fill is more opaque. */
const UNBLURRED_TRANSPARENCY_FACTOR = 0.2;

// Each list is tried in order. The targets exceed 4.5:1 to leave a margin for what is not sampled
// here: the colors between a gradient's stops, and the rest of an image.
const SECONDARY_TEXT_ALPHAS = [0.68, 0.76, 0.84, 0.92];
const SECONDARY_TEXT_CONTRAST = 4.8;
const IMAGE_TINT_ALPHAS = [0.4, 0.5, 0.6, 0.7];
const MAX_IMAGE_TINT_ALPHA = 0.8;
const IMAGE_TEXT_CONTRAST = 9;

const ON_ACCENT_CONTRAST = 4.5;

type Decorations = Pick<PanelPalette, 'panelBorder' | 'tileBorder' | 'glow' | 'pattern'>;

function getOpacity(look: ThemeLook, hasWindowBlur: boolean): number {
  const factor = look.blur > 0 && !hasWindowBlur ? UNBLURRED_TRANSPARENCY_FACTOR : 1;
  return 1 - (look.transparency * factor) / 100;
}

function createImageTint(dominantColor: Colord, text: Colord): Colord {
  const tint = isLightColor(text) ? BLACK : WHITE;
  const alpha = IMAGE_TINT_ALPHAS.find(
    candidate =>
      text.contrast(compositeColor(tint.alpha(candidate), dominantColor)) >= IMAGE_TEXT_CONTRAST,
  );
  return tint.alpha(alpha ?? MAX_IMAGE_TINT_ALPHA);
}

function createTileColor(style: ThemeStyle, stops: Colord[], text: Colord): Colord {
  if (isLightColor(text)) {
    const isVivid = style === 'gradient' && stops.every(stop => stop.brightness() > 0.12);
    if (isVivid) {
      return BLACK.alpha(0.22);
    }
    return text.alpha(style === 'neon' ? 0.06 : 0.11);
  }
  if (stops.every(stop => stop.brightness() > 0.95)) {
    return text.alpha(0.07);
  }
  return WHITE.alpha(style === 'pastel' || style === 'cute' ? 0.76 : 0.5);
}

/** The text color at a low alpha is gray, which looks dirty on a colorful light panel or in neon. */
function createTrackColor(style: ThemeStyle, accent: Colord, text: Colord): Colord {
  const isTinted = isLightColor(text) ? style === 'neon' : style !== 'minimal';
  return isTinted ? accent.alpha(0.16) : text.alpha(0.12);
}

function createSecondaryText(text: Colord, surfaces: Colord[]): Colord {
  const alpha = SECONDARY_TEXT_ALPHAS.find(candidate =>
    surfaces.every(
      surface => measureContrast(text.alpha(candidate), surface) >= SECONDARY_TEXT_CONTRAST,
    ),
  );
  return text.alpha(alpha ?? 1);
}

function createOnAccent(accent: Colord): Colord {
  const darkShade = interpolateColors(accent, BLACK, 0.88);
  return [WHITE, darkShade].find(color => color.contrast(accent) >= ON_ACCENT_CONTRAST) ?? BLACK;
}

function createDecorations(look: ThemeLook, accent: Colord, text: Colord): Decorations {
  const none = {panelBorder: null, tileBorder: null, glow: null, pattern: null};
  const isDarkPanel = isLightColor(text);
  switch (look.style) {
    case 'glass':
      return {
        ...none,
        panelBorder: WHITE.alpha(isDarkPanel ? 0.26 : 0.7).toRgbString(),
        tileBorder: WHITE.alpha(isDarkPanel ? 0.16 : 0.6).toRgbString(),
      };
    case 'neon':
      return {
        ...none,
        panelBorder: accent.alpha(0.85).toRgbString(),
        tileBorder: accent.alpha(0.55).toRgbString(),
        glow: accent.alpha(0.7).toRgbString(),
      };
    case 'cute':
      return look.bgType === 'image'
        ? none
        : {...none, pattern: WHITE.alpha(isDarkPanel ? 0.12 : 0.65).toRgbString()};
    default:
      return none;
  }
}

/** The opaque colors of a panel whose `stops` are drawn at `opacity` over a white and a black app. */
function listSurfaces(stops: Colord[], opacity: number, tile: Colord): Colord[] {
  return [compositeColor(SCRIM, WHITE), BLACK]
    .flatMap(app => stops.map(stop => interpolateColors(app, stop, opacity)))
    .flatMap(panel => [panel, compositeColor(tile, panel)]);
}

export function createPanelPalette(
  look: ThemeLook,
  {hasWindowBlur}: {hasWindowBlur: boolean},
): PanelPalette {
  const text = colord(look.textColor);
  const accent = colord(look.accent);
  const opacity = getOpacity(look, hasWindowBlur);
  const isImage = look.bgType === 'image';

  const layers = getBackgroundStops(look).map(stop => ({
    stop,
    fill: isImage ? createImageTint(stop, text) : stop,
  }));
  const opaqueStops = layers.map(({stop, fill}) => compositeColor(fill, stop));
  const tile = createTileColor(look.style, opaqueStops, text);

  const middleStop = opaqueStops[Math.floor(opaqueStops.length / 2)] ?? BLACK;
  // A flat dark sheet needs a lighter tone to separate from the panel; over an image it does not.
  const sheet = isLightColor(text) && !isImage ? compositeColor(tile, middleStop) : middleStop;
  const surfaces = [...listSurfaces(opaqueStops, opacity, tile), compositeColor(tile, sheet)];

  return {
    ...createDecorations(look, accent, text),
    scrim: SCRIM.toRgbString(),
    background: layers.map(({fill}) => fill.alpha(fill.alpha() * opacity).toRgbString()),
    imageOpacity: isImage ? opacity : 0,
    tile: tile.toRgbString(),
    track: createTrackColor(look.style, accent, text).toRgbString(),
    text: look.textColor,
    secondaryText: createSecondaryText(text, surfaces).toRgbString(),
    accent: look.accent,
    onAccent: createOnAccent(accent).toHex(),
    sheet: sheet.toHex(),
  };
}
