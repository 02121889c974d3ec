import type {Theme} from '../../domain/theme';
import type {ThemeEdits} from '../../domain/themes/themeEdits';

/** Names one of a theme's colors. A number is an index into `bgColors`. */
export type ColorKey = 'accent' | 'textColor' | number;

export interface ColorField {
  title: string;
  color: string;
  createEdits(color: string): ThemeEdits;
}

/** Null when the theme has no editable background color at the index `key`. */
export function getColorField(theme: Theme, key: ColorKey): ColorField | null {
  if (typeof key === 'string') {
    const title = key === 'accent' ? 'Accent color' : 'Text color';
    return {title, color: theme[key], createEdits: color => ({[key]: color})};
  }
  const {bgType, bgColors} = theme;
  const color = bgColors[key];
  if (color === undefined || bgType === 'image') {
    return null;
  }
  return {
    title: bgType === 'gradient' ? `Gradient color ${key + 1}` : 'Background color',
    color,
    createEdits: newColor => ({
      bgColors: bgColors.map((stop, index) => (index === key ? newColor : stop)),
    }),
  };
}
