import type {Automation, TimedRestore} from '../automation';
import {addMinutes, MINUTE_MS} from '../localTime';
import {
  findLatestOccurrence,
  findNextOccurrence,
  type Occurrence,
  type Schedule,
} from '../schedule';

export interface ClockReading {
  localDateTime: string;
  epochMs: number;
  timeZone: string;
}

/**
 * Within one zone, a clock that goes back by up to this much repeats time that has passed, as
 * daylight saving does. One that goes back further corrects a wrong time. cron draws the same line.
 */
const MAX_REPEAT_MINUTES = 180;

function limitDeadline(restore: TimedRestore, clock: ClockReading): TimedRestore {
  const latestEpochMs = clock.epochMs + restore.durationMinutes * MINUTE_MS;
  return {...restore, endsAtEpochMs: Math.min(restore.endsAtEpochMs, latestEpochMs)};
}

/** Pulls stored times back after westward travel or a clock set back, so that none blocks the future. */
export function alignWithClock(automation: Automation, clock: ClockReading): Automation {
  const {lastHandledAt, lastOccurrence, timedRestore} = automation;
  const now = clock.localDateTime;
  const wasClockWrong =
    lastOccurrence?.timeZone === clock.timeZone &&
    lastOccurrence.startsAt > addMinutes(now, MAX_REPEAT_MINUTES);
  return {
    ...automation,
    lastHandledAt: lastHandledAt !== null && lastHandledAt < now ? lastHandledAt : now,
    lastOccurrence: wasClockWrong ? null : lastOccurrence,
    timedRestore: timedRestore && limitDeadline(timedRestore, clock),
  };
}

/** The later of `localDateTime` and the occurrence applied last in this zone. */
function skipAppliedTime(localDateTime: string, automation: Automation, clock: ClockReading) {
  const {lastOccurrence} = alignWithClock(automation, clock);
  const isApplied =
    lastOccurrence?.timeZone === clock.timeZone && lastOccurrence.startsAt > localDateTime;
  return isApplied ? lastOccurrence.startsAt : localDateTime;
}

/** The wall-clock time at which `restore` is due, at the zone's present offset. */
export function getLocalDeadline(restore: TimedRestore, clock: ClockReading): string {
  const minuteCount =
    Math.floor(restore.endsAtEpochMs / MINUTE_MS) - Math.floor(clock.epochMs / MINUTE_MS);
  return addMinutes(clock.localDateTime, minuteCount);
}

export interface DueWork {
  /** Runs before `occurrence`. */
  restore: TimedRestore | null;
  occurrence: Occurrence | null;
}

/** The latest missed occurrence, and the timed restore if its deadline preceded every missed one. */
export function findDueWork(
  schedules: readonly Schedule[],
  automation: Automation,
  clock: ClockReading,
): DueWork {
  const {lastHandledAt, timedRestore} = automation;
  const now = clock.localDateTime;
  const first = findNextOccurrence(
    schedules,
    skipAppliedTime(lastHandledAt ?? now, automation, clock),
  );
  const isRestoreDue =
    timedRestore !== null &&
    timedRestore.endsAtEpochMs <= clock.epochMs &&
    (first === null || getLocalDeadline(timedRestore, clock) < first.startsAt);
  return {
    restore: isRestoreDue ? timedRestore : null,
    occurrence: first && first.startsAt <= now ? findLatestOccurrence(schedules, now) : null,
  };
}

/** The occurrence that will be applied next. */
export function findNextSwitch(
  schedules: readonly Schedule[],
  automation: Automation,
  clock: ClockReading,
): Occurrence | null {
  return findNextOccurrence(schedules, skipAppliedTime(clock.localDateTime, automation, clock));
}
