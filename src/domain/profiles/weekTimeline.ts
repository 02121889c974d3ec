import {DAY_MINUTES, getMinuteOfWeek, type Schedule, winsTie} from '../schedule';

/** A stretch of one day under one profile. The minutes count from midnight. */
export interface TimelineSegment {
  profileId: string;
  startMinute: number;
  endMinute: number;
}

/** A day with more switches than this is drawn at a resolution of one hour. */
const MAX_SEGMENT_COUNT = 24;

function findWinnersByMinute(schedules: readonly Schedule[]): [number, Schedule][] {
  const winners = new Map<number, Schedule>();
  for (const schedule of schedules.filter(({enabled}) => enabled)) {
    for (const day of schedule.days) {
      const minuteOfWeek = getMinuteOfWeek(day, schedule.startTime);
      const rival = winners.get(minuteOfWeek);
      if (!rival || winsTie(schedule, rival)) {
        winners.set(minuteOfWeek, schedule);
      }
    }
  }
  return [...winners].sort(([first], [second]) => first - second);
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
  const winners = findWinnersByMinute(schedules);
  // The week's last switch holds into Monday.
  let profileId = winners.at(-1)?.[1].profileId;
  if (profileId === undefined) {
    return null;
  }
  const days: TimelineSegment[][] = [];
  for (let dayStart = 0; days.length < 7; dayStart += DAY_MINUTES) {
    const segments: TimelineSegment[] = [];
    switchAt(segments, 0, profileId);
    for (const [minuteOfWeek, schedule] of winners) {
      if (minuteOfWeek >= dayStart && minuteOfWeek < dayStart + DAY_MINUTES) {
        profileId = schedule.profileId;
        switchAt(segments, minuteOfWeek - dayStart, profileId);
      }
    }
    days.push(segments.length > MAX_SEGMENT_COUNT ? reduceToHours(segments) : segments);
  }
  return days;
}
