import * as v from 'valibot';

const RECORD_VERSION = 1;

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.literal(RECORD_VERSION), value: v.unknown()}),
);

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

/** Throws when `value` does not match `schema`, so nothing unreadable is ever stored. */
export function serializeRecord<Value>(schema: RecordSchema<Value>, value: Value): string {
  return JSON.stringify({version: RECORD_VERSION, value: v.parse(schema, value)});
}

/** Returns null for text that is not JSON, has an unknown version or does not match `schema`. */
export function parseRecord<Value>(schema: RecordSchema<Value>, text: string): Value | null {
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) {
    return null;
  }
  const record = v.safeParse(schema, envelope.output.value);
  return record.success ? record.output : null;
}
