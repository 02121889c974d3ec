import {colord, type Colord} from 'colord';
import type {Theme} from '../theme';

/** The fields that decide how a panel is drawn. */
export type ThemeLook = Pick<
  Theme,
  | 'style'
  | 'bgType'
  | 'bgColors'
  | 'blur'
  | 'cornerRadius'
  | 'tileShape'
  | 'accent'
  | 'textColor'
  | 'transparency'
>;

/** The entries of `bgColors` that are drawn: all of a gradient's, otherwise the first. */
export function getBackgroundStops(look: ThemeLook): Colord[] {
  const colors = look.bgType === 'gradient' ? look.bgColors : look.bgColors.slice(0, 1);
  return colors.map(color => colord(color));
}
