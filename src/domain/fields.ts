import * as v from 'valibot';

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Ids are parts of storage keys, so they hold no separator. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,300}$/));

export const PackageNameSchema = v.pipe(v.string(), v.regex(/^[\w.]{1,255}$/));

/** An instant as an ISO 8601 string in UTC. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A wall-clock time without a zone, such as `2027-01-12T09:41`. */
export const LocalDateTimeSchema = v.pipe(v.string(), v.isoDateTime());

export const HexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));

export function createId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
