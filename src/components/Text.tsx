import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {FONT_FAMILY, TEXT_VARIANTS, type TextVariant} from '../theme/typography';

const TONE_COLOR_KEYS = {
  primary: 'text',
  secondary: 'textSecondary',
  error: 'errorText',
  success: 'successText',
} as const;

export type TextTone = keyof typeof TONE_COLOR_KEYS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`. The panel passes its theme's colors here. */
  color?: string;
  /** Gives every digit the same width, for a number that changes in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.base,
        TEXT_VARIANTS[variant],
        isTabular && styles.tabular,
        {color: color ?? colors[TONE_COLOR_KEYS[tone]]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontFamily: FONT_FAMILY, includeFontPadding: false},
  tabular: {fontVariant: ['tabular-nums']},
});
