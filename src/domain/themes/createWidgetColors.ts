import {colord, type Colord} from 'colord';
import {
  BLACK,
  compositeColor,
  formatHexColor,
  interpolateColors,
  isLightColor,
  WHITE,
} from './color';
import {createPanelPalette} from './createPanelPalette';
import type {ThemeLook} from './themeLook';

const TEXT_CONTRAST = 4.5;
const FALLBACK_TILE_FRACTION = 0.2;

function chooseTextColor(preferred: Colord, background: Colord): Colord {
  if (preferred.contrast(background) >= TEXT_CONTRAST) {
    return preferred;
  }
  return isLightColor(background) ? BLACK : WHITE;
}

function chooseTileColor(preferred: Colord, background: Colord, text: Colord): Colord {
  if (text.contrast(preferred) >= TEXT_CONTRAST) {
    return preferred;
  }
  const opposite = isLightColor(background) ? WHITE : BLACK;
  return interpolateColors(background, opposite, FALLBACK_TILE_FRACTION);
}

/** Opaque `#RRGGBB` colors for the home-screen widgets. Their text is readable with any theme. */
export function createWidgetColors(look: ThemeLook) {
  const palette = createPanelPalette(look, {hasWindowBlur: false});
  const background = colord(palette.sheet);
  const text = chooseTextColor(colord(palette.text), background);
  const tile = chooseTileColor(compositeColor(colord(palette.tile), background), background, text);
  return {
    background: formatHexColor(background),
    tile: formatHexColor(tile),
    text: formatHexColor(text),
    accent: palette.accent,
    onAccent: formatHexColor(colord(palette.onAccent)),
  };
}
