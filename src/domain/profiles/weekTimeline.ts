import {DAY_MINUTES, getMinuteOfDay, type Schedule, winsTie} from '../schedule';

/** A stretch of one day under one profile. The minutes count from midnight. */
export interface TimelineSegment {
  profileId: string;
  startMinute: number;
  endMinute: number;
}

/** A day with more switches than this is drawn at a resolution of one hour. */
const MAX_SEGMENT_COUNT = 24;

/** Each start of the day as its minute and the schedule that wins it, in order of time. */
function listStarts(schedules: readonly Schedule[], isoWeekday: number): [number, Schedule][] {
  const winners = new Map<number, Schedule>();
  for (const schedule of schedules) {
    if (schedule.enabled && schedule.days.includes(isoWeekday)) {
      const startMinute = getMinuteOfDay(schedule.startTime);
      const rival = winners.get(startMinute);
      winners.set(startMinute, !rival || winsTie(schedule, rival) ? schedule : rival);
    }
  }
  return [...winners].sort((first, second) => first[0] - second[0]);
}

/** Ends the last segment at `startMinute`, and starts one that runs to midnight. */
function switchAt(segments: TimelineSegment[], startMinute: number, profileId: string): void {
  if (segments.at(-1)?.startMinute === startMinute) {
    segments.pop();
  }
  const last = segments.at(-1);
  if (last?.profileId === profileId) {
    last.endMinute = DAY_MINUTES;
    return;
  }
  if (last) {
    last.endMinute = startMinute;
  }
  segments.push({profileId, startMinute, endMinute: DAY_MINUTES});
}

function reduceToHours(segments: readonly TimelineSegment[]): TimelineSegment[] {
  const reduced: TimelineSegment[] = [];
  for (const {startMinute, profileId} of segments) {
    switchAt(reduced, startMinute - (startMinute % 60), profileId);
  }
  return reduced;
}

/** The segments of each day, Monday first. Null when no schedule is enabled. */
export function createWeekTimeline(schedules: readonly Schedule[]): TimelineSegment[][] | null {
  const startsByDay = [1, 2, 3, 4, 5, 6, 7].map(day => listStarts(schedules, day));
  // The week's last switch holds into Monday.
  let profileId = startsByDay.flat().at(-1)?.[1].profileId;
  if (profileId === undefined) {
    return null;
  }
  const days: TimelineSegment[][] = [];
  for (const starts of startsByDay) {
    const segments: TimelineSegment[] = [];
    switchAt(segments, 0, profileId);
    for (const [startMinute, schedule] of starts) {
      profileId = schedule.profileId;
      switchAt(segments, startMinute, profileId);
    }
    days.push(segments.length > MAX_SEGMENT_COUNT ? reduceToHours(segments) : segments);
  }
  return days;
}
