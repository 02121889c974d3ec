import * as v from 'valibot';
import {IdSchema, LocalDateTimeSchema} from './fields';
import {ApplyReportSchema} from './profiles/applyReport';
import {SettingValuesSchema} from './profiles/settingValues';

export const TIMED_APPLY_MINUTES = [30, 60, 120] as const;

/** The end of a profile that was applied for a limited time, and what to return to. */
const TimedRestoreSchema = v.object({
  endsAtEpochMs: v.number(),
  durationMinutes: v.number(),
  values: SettingValuesSchema,
  profileId: v.nullable(IdSchema),
});
export type TimedRestore = v.InferOutput<typeof TimedRestoreSchema>;

/** What profile switching must remember across process deaths and reboots. */
export const AutomationSchema = v.object({
  /** No occurrence at or before this time is applied. Null counts as the present. */
  lastHandledAt: v.nullable(LocalDateTimeSchema),
  /** The occurrence applied last. It is not applied again when the clock repeats its time. */
  lastOccurrence: v.nullable(v.object({startsAt: LocalDateTimeSchema, timeZone: v.string()})),
  timedRestore: v.nullable(TimedRestoreSchema),
  /** The report of the last apply, if a setting failed in it. */
  lastFailure: v.nullable(ApplyReportSchema),
});
export type Automation = v.InferOutput<typeof AutomationSchema>;

export const DEFAULT_AUTOMATION: Automation = {
  lastHandledAt: null,
  lastOccurrence: null,
  timedRestore: null,
  lastFailure: null,
};
