import * as v from 'valibot';
import {createIntegerSchema, HexColorSchema, IdSchema, TimestampSchema} from './fields';
import {NameSchema} from './name';

export const THEME_STYLES = [
  'glass',
  'neon',
  'pastel',
  'amoled',
  'gradient',
  'minimal',
  'cute',
] as const;
export type ThemeStyle = (typeof THEME_STYLES)[number];

export const TILE_SHAPES = ['circle', 'rounded', 'square', 'squircle'] as const;
export type TileShape = (typeof TILE_SHAPES)[number];

export const BACKGROUND_TYPES = ['color', 'gradient', 'image'] as const;
export type BackgroundType = (typeof BACKGROUND_TYPES)[number];

export const MAX_BLUR = 25;
export const MAX_CORNER_RADIUS = 40;
export const MAX_BACKGROUND_COLORS = 3;

export const DEFAULT_THEME_ID = 'frost';
export const DYNAMIC_THEME_ID = 'dynamic';

export const ThemeSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  builtIn: v.boolean(),
  premium: v.boolean(),
  dynamic: v.boolean(),
  style: v.picklist(THEME_STYLES),
  bgType: v.picklist(BACKGROUND_TYPES),
  /** A gradient's stops. Otherwise only the first counts: the color, or the image's dominant one. */
  bgColors: v.pipe(v.array(HexColorSchema), v.minLength(1), v.maxLength(MAX_BACKGROUND_COLORS)),
  bgImageUri: v.nullable(v.string()),
  blur: createIntegerSchema(0, MAX_BLUR),
  cornerRadius: createIntegerSchema(0, MAX_CORNER_RADIUS),
  tileShape: v.picklist(TILE_SHAPES),
  accent: HexColorSchema,
  textColor: HexColorSchema,
  transparency: createIntegerSchema(0, 100),
  createdAt: TimestampSchema,
});
export type Theme = v.InferOutput<typeof ThemeSchema>;
