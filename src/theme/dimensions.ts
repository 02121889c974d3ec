export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {inner: 4, sm: 8, md: 12, lg: 16, card: 20, sheet: 28, pill: 999} as const;

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_RAIL_WIDTH = 80;
export const DISABLED_OPACITY = 0.4;

/** Centers content on tablets and in landscape. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
