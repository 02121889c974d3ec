import type {TextStyle} from 'react-native';

export const FONT_FAMILY = 'Inter';

export const TEXT_VARIANTS = {
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5},
  subtitle: {fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.3},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  row: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 13.5, lineHeight: 18, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A text input that fills its frame. The frame shows the focus, so the input has no outline. */
export const INPUT_TEXT = {
  flex: 1,
  minWidth: 0,
  fontFamily: FONT_FAMILY,
  fontSize: TEXT_VARIANTS.row.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;
