import * as v from 'valibot';
import {createIntegerSchema, IdSchema, TimestampSchema} from './fields';

export const ScheduleSchema = v.object({
  id: IdSchema,
  profileId: IdSchema,
  startTime: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  /** ISO weekdays: 1 is Monday. */
  days: v.pipe(v.array(createIntegerSchema(1, 7)), v.minLength(1, 'Pick at least one day.')),
  enabled: v.boolean(),
  createdAt: TimestampSchema,
});
export type Schedule = v.InferOutput<typeof ScheduleSchema>;
