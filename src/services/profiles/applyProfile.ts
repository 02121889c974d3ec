import type {ClockState} from '../../device/Clock';
import type {TimedRestore} from '../../domain/automation';
import {MINUTE_MS} from '../../domain/localTime';
import {findProfile} from '../../domain/profile';
import type {ApplyReport} from '../../domain/profiles/applyReport';
import {getProfileValues, mergeValues} from '../../domain/profiles/settingValues';
import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';
import {runExclusive} from './runExclusive';
import {setNextAlarm} from './setNextAlarm';
import {
  commitReport,
  readPreviousValues,
  type SwitchRequest,
  updateAutomation,
  writeSettings,
} from './switchSettings';

// Each function here acts for the user. It rejects only when storage or the clock fails; a setting
// that fails is part of the report.

export interface ApplyResult {
  report: ApplyReport;
  /** Returns to the values, the active profile and the timed restore from before the apply. */
  undo(): Promise<ApplyReport>;
}

type PreviousState = Pick<TimedRestore, 'values' | 'profileId'>;

/**
 * Commits before the writes as well as after them. A process that dies in between then leaves no
 * profile marked active, no missed occurrence to override the user, and the timed restore in force.
 */
async function switchManually(
  runtime: Runtime,
  request: SwitchRequest,
  clock: ClockState,
  timedRestore: TimedRestore | null,
): Promise<ApplyReport> {
  const {settings, automation} = runtime.dataStore.getState();
  runtime.dataStore.commit({
    settings: {...settings, activeProfileId: null},
    automation: {...automation, lastHandledAt: clock.localDateTime, timedRestore},
  });
  await setNextAlarm(runtime, clock);
  const report = await writeSettings(runtime, request);
  commitReport(runtime, report);
  return report;
}

async function restoreManually(
  runtime: Runtime,
  {values, profileId}: PreviousState,
  timedRestore: TimedRestore | null,
): Promise<ApplyReport> {
  const clock = await runtime.device.clock.getState();
  return switchManually(runtime, {trigger: 'restore', values, profileId}, clock, timedRestore);
}

/** After two timed applies in a row the phone returns to what it had before the first. */
function createTimedRestore(
  previous: PreviousState,
  pendingRestore: TimedRestore | null,
  durationMinutes: number,
  clock: ClockState,
): TimedRestore {
  const {values, profileId} = pendingRestore ?? previous;
  return {
    endsAtEpochMs: clock.epochMs + durationMinutes * MINUTE_MS,
    durationMinutes,
    values: mergeValues(values, previous.values),
    profileId,
  };
}

/** Applies the profile until the next scheduled time, or for `durationMinutes` at most. */
export function applyProfile(
  runtime: Runtime,
  profileId: string,
  durationMinutes?: number,
): Promise<ApplyResult> {
  return runExclusive(runtime, async () => {
    const {profiles, settings, automation} = runtime.dataStore.getState();
    const profile = findProfile(profiles, profileId);
    if (!profile) {
      throw new Error(`No profile has profileId "${profileId}"`);
    }
    const values = getProfileValues(profile);
    const clock = await runtime.device.clock.getState();
    const previous = {
      values: await readPreviousValues(runtime, values),
      profileId: settings.activeProfileId,
    };
    const timedRestore = durationMinutes
      ? createTimedRestore(previous, automation.timedRestore, durationMinutes, clock)
      : null;
    const request: SwitchRequest = {trigger: 'manual', values, profileId};
    return {
      report: await switchManually(runtime, request, clock, timedRestore),
      undo: () =>
        runExclusive(runtime, () => restoreManually(runtime, previous, automation.timedRestore)),
    };
  });
}

/** Restores the previous values ahead of the deadline. Null when no timed apply is running. */
export function endTimedApply(runtime: Runtime): Promise<ApplyReport | null> {
  return runExclusive(runtime, async () => {
    const {timedRestore} = runtime.dataStore.getState().automation;
    return timedRestore && restoreManually(runtime, timedRestore, null);
  });
}

/** Writes the values of the last failed apply again. Null when a later apply has replaced it. */
export function retryLastFailure(runtime: Runtime): Promise<ApplyReport | null> {
  return runExclusive(runtime, async () => {
    const {lastFailure} = runtime.dataStore.getState().automation;
    const report = lastFailure && (await writeSettings(runtime, lastFailure));
    if (report) {
      commitReport(runtime, report);
    }
    return report;
  });
}

export function dismissLastFailure(runtime: Runtime): void {
  updateAutomation(runtime, {lastFailure: null});
  ignoreFailure(runtime.device.notifications.cancel('profile-result'));
}
