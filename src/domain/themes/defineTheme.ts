import type {Theme, ThemeStyle} from '../theme';

/** Bundled themes have no creation time of their own. */
const BUILT_IN_CREATED_AT = '2027-01-01T00:00:00.000Z';

export type ThemeDefinition = Pick<
  Theme,
  'id' | 'name' | 'premium' | 'bgColors' | 'accent' | 'textColor' | 'tileShape' | 'cornerRadius'
> &
  Partial<Pick<Theme, 'blur' | 'transparency'>>;

/** Completes a bundled theme. It is opaque by default, and a gradient if it has several colors. */
export function defineTheme(style: ThemeStyle, definition: ThemeDefinition): Theme {
  return {
    builtIn: true,
    dynamic: false,
    style,
    bgType: definition.bgColors.length > 1 ? 'gradient' : 'color',
    bgImageUri: null,
    blur: 0,
    transparency: 0,
    createdAt: BUILT_IN_CREATED_AT,
    ...definition,
  };
}
