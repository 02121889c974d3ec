/** Every color that the panel draws, derived from a theme. Each is a CSS color and may have alpha. */
export interface PanelPalette {
  /** Covers the whole screen behind the panel. */
  scrim: string;
  /** The panel's fill: one color, or a gradient's stops. It is drawn over the theme's image. */
  background: readonly string[];
  /** The opacity of the theme's image. */
  imageOpacity: number;
  /** A hairline around the panel (glass, neon). */
  panelBorder: string | null;
  /** The dots of the cute style. */
  pattern: string | null;
  tile: string;
  tileBorder: string | null;
  /** The shadow around active elements (neon). */
  glow: string | null;
  /** Drawn on `tile`: a slider's empty part, or an inactive icon's shape inside a card. */
  track: string;
  /** Both text colors are drawn on `background` and on `tile`; `text` also on `track`. */
  text: string;
  secondaryText: string;
  accent: string;
  /** Text and icons on `accent`. */
  onAccent: string;
  /** Opaque. Sheets and messages inside the panel; both text colors and `tile` are drawn on it. */
  sheet: string;
}
