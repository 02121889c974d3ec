import type {ViewStyle} from 'react-native';
import type {PanelPalette} from '../../domain/panelPalette';
import type {PanelStyle} from '../PanelStyleContext';

/** An outline takes no room, so themes with and without one lay out alike. */
export function getOutlineStyle(color: string | null): ViewStyle | null {
  return color === null
    ? null
    : {outlineColor: color, outlineWidth: 1, outlineOffset: -1, outlineStyle: 'solid'};
}

export function getGlowStyle({glow}: PanelPalette): ViewStyle | null {
  return glow === null ? null : {boxShadow: `0 0 14px ${glow}`};
}

/** The surface of a 2×1 or 2×2 tile. */
export function getCardStyle({palette, cardRadius, metrics}: PanelStyle): ViewStyle {
  return {
    flex: 1,
    padding: metrics.cardPadding,
    borderRadius: cardRadius,
    backgroundColor: palette.tile,
    ...getOutlineStyle(palette.tileBorder),
  };
}

/** The surface of a chip or a button. */
export function getControlStyle(
  {palette, controlRadius}: PanelStyle,
  isActive: boolean,
): ViewStyle {
  return {
    borderRadius: controlRadius,
    backgroundColor: isActive ? palette.accent : palette.tile,
    ...(isActive ? getGlowStyle(palette) : getOutlineStyle(palette.tileBorder)),
  };
}
