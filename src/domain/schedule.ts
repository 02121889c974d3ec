import * as v from 'valibot';
import {createIntegerSchema, IdSchema, TimestampSchema} from './fields';
import {addMinutes, getIsoWeekday, getTimeOfDay} from './localTime';
import {listProfiles} from './profile';
import {type ListItem, sortByCreation, type UserData} from './userData';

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

export interface Occurrence {
  profileId: string;
  /** Wall-clock time, such as `2027-01-12T18:00`. */
  startsAt: string;
}

export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** The minutes from midnight to `timeOfDay` (`HH:mm`). */
export function getMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Of two schedules that start together the later-created wins, and failing that the later-listed. */
export function winsTie(candidate: Schedule, earlierListed: Schedule): boolean {
  return !(candidate.createdAt < earlierListed.createdAt);
}

/** The first start at or beyond `localDateTime`, searching forward (1) or backward (-1). */
function findNearestOccurrence(
  schedules: readonly Schedule[],
  localDateTime: string,
  direction: 1 | -1,
): Occurrence | null {
  const origin =
    getIsoWeekday(localDateTime) * DAY_MINUTES + getMinuteOfDay(getTimeOfDay(localDateTime));
  let nearest: Schedule | null = null;
  let nearestDistance = WEEK_MINUTES;
  for (const schedule of schedules.filter(({enabled}) => enabled)) {
    const startMinute = getMinuteOfDay(schedule.startTime);
    for (const day of schedule.days) {
      const start = day * DAY_MINUTES + startMinute;
      const distance = (direction * (start - origin) + WEEK_MINUTES) % WEEK_MINUTES;
      if (
        nearest === null ||
        distance < nearestDistance ||
        (distance === nearestDistance && winsTie(schedule, nearest))
      ) {
        nearest = schedule;
        nearestDistance = distance;
      }
    }
  }
  return (
    nearest && {
      profileId: nearest.profileId,
      startsAt: addMinutes(localDateTime, direction * nearestDistance),
    }
  );
}

/** The first occurrence strictly after `localDateTime`. */
export function findNextOccurrence(
  schedules: readonly Schedule[],
  localDateTime: string,
): Occurrence | null {
  return findNearestOccurrence(schedules, addMinutes(localDateTime, 1), 1);
}

/** The last occurrence at or before `localDateTime`. */
export function findLatestOccurrence(
  schedules: readonly Schedule[],
  localDateTime: string,
): Occurrence | null {
  return findNearestOccurrence(schedules, localDateTime, -1);
}

export interface Tie {
  rival: Schedule;
  /** The ISO weekdays that both schedules have. */
  days: number[];
  isWon: boolean;
}

/** The latest-created schedule of another profile that starts together with `schedule`. */
export function findTie(schedule: Schedule, schedules: readonly Schedule[]): Tie | null {
  const getSharedDays = (other: Schedule) => other.days.filter(day => schedule.days.includes(day));
  const rivals = schedules.filter(
    other =>
      other.startTime === schedule.startTime &&
      other.enabled &&
      other.profileId !== schedule.profileId &&
      getSharedDays(other).length > 0,
  );
  const rival = sortByCreation(rivals).pop();
  if (!rival || !schedule.enabled) {
    return null;
  }
  return {
    rival,
    days: getSharedDays(rival),
    isWon: sortByCreation([schedule, rival])[1] === schedule,
  };
}

/** The enabled schedules. One whose profile was set aside as unreadable is left out. */
export function listRunningSchedules(data: Pick<UserData, 'profiles' | 'schedules'>): Schedule[] {
  const profileIds = new Set(listProfiles(data.profiles).map(({id}) => id));
  return data.schedules.filter(({enabled, profileId}) => enabled && profileIds.has(profileId));
}

/** A timestamp after that of every item, so that a clock set back cannot change who wins a tie. */
export function createLatestTimestamp(items: readonly ListItem[], nowEpochMs: number): string {
  const epochMs = items.reduce(
    (latestMs, {createdAt}) => Math.max(latestMs, Date.parse(createdAt) + 1),
    nowEpochMs,
  );
  return new Date(epochMs).toISOString();
}
