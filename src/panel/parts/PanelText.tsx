import {Text, type TextProps} from '../../components/Text';
import {usePanelStyle} from '../PanelStyleContext';

const VARIANTS = {
  display: {size: 28, lineHeight: 34, weight: '700'},
  value: {size: 20, lineHeight: 24, weight: '600'},
  heading: {size: 16, lineHeight: 22, weight: '600'},
  title: {size: 13, lineHeight: 17, weight: '600'},
  body: {size: 12, lineHeight: 16, weight: '400'},
  label: {size: 11.5, lineHeight: 15, weight: '500'},
  caption: {size: 9.5, lineHeight: 13, weight: '500'},
} as const;

interface PanelTextProps extends Omit<TextProps, 'variant' | 'tone'> {
  variant: keyof typeof VARIANTS;
  isSecondary?: boolean;
}

/** One line by default, in the theme's text color, at the font scale that the grid has room for. */
export function PanelText({variant, isSecondary, color, style, ...textProps}: PanelTextProps) {
  const {palette, metrics} = usePanelStyle();
  const {size, lineHeight, weight} = VARIANTS[variant];
  const typography = {
    fontSize: size * metrics.textScale,
    lineHeight: lineHeight * metrics.textScale,
    fontWeight: weight,
  };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...textProps}
      color={color ?? (isSecondary ? palette.secondaryText : palette.text)}
      style={[typography, style]}
    />
  );
}
