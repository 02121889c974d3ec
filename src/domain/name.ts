import * as v from 'valibot';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 30;

/**
 * Bounds the bytes of a name, since one visible character can hold any number of code points.
 * Up to this bound a theme's share code stays within 2,000 characters.
 */
const MAX_NAME_CODE_UNITS = 390;

/** Counts characters as a reader does: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return Array.from(splitGraphemes(text)).length;
}

/** The name of a theme or a profile, for forms, storage and imports. */
export const NameSchema = v.pipe(
  v.string(),
  v.transform(name => name.replace(/\s+/g, ' ').trim()),
  v.nonEmpty('Enter a name.'),
  v.check(
    name => name.length <= MAX_NAME_CODE_UNITS && countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  ),
);
