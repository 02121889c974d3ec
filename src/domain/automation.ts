import * as v from 'valibot';
import {LocalDateTimeSchema} from './fields';

/** What profile switching must remember across process deaths and reboots. */
export const AutomationSchema = v.object({
  /** No occurrence at or before this time is applied again. */
  lastHandledAt: v.nullable(LocalDateTimeSchema),
});
export type Automation = v.InferOutput<typeof AutomationSchema>;

export const DEFAULT_AUTOMATION: Automation = {lastHandledAt: null};
