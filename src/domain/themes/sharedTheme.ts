import * as v from 'valibot';
import {createId, HexColorSchema} from '../fields';
import {ThemeSchema, type Theme} from '../theme';

const {entries} = ThemeSchema;

const AnyCaseColorSchema = v.pipe(v.string(), v.toUpperCase(), HexColorSchema);

/**
 * The fields of a share code, for encoding and decoding. Every other field is dropped, so a code
 * cannot name an id or a file, and an image background becomes its dominant color.
 */
export const SharedThemeSchema = v.pipe(
  v.object({
    name: entries.name,
    premium: v.optional(entries.premium, false),
    style: v.optional(entries.style, 'minimal'),
    bgType: entries.bgType,
    bgColors: v.pipe(v.array(AnyCaseColorSchema), entries.bgColors),
    blur: entries.blur,
    cornerRadius: entries.cornerRadius,
    tileShape: entries.tileShape,
    accent: AnyCaseColorSchema,
    textColor: AnyCaseColorSchema,
    transparency: entries.transparency,
  }),
  v.transform(fields =>
    fields.bgType === 'image'
      ? {...fields, bgType: 'color' as const, bgColors: fields.bgColors.slice(0, 1)}
      : fields,
  ),
);
export type SharedTheme = v.InferOutput<typeof SharedThemeSchema>;

/** A new theme of the user's own, from a decoded share code or as a copy of another theme. */
export function createSavedTheme(
  source: SharedTheme & Partial<Pick<Theme, 'bgImageUri'>>,
  createdAt: string,
): Theme {
  return {bgImageUri: null, ...source, id: createId(), builtIn: false, dynamic: false, createdAt};
}
