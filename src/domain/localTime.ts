// Wall-clock strings (`2027-01-12T09:41`) are computed on as if they were UTC, which has no
// daylight saving and does not depend on the zone that Hermes has cached.

export const MINUTE_MS = 60_000;

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** The result's UTC fields hold the wall-clock time. */
export function parseLocalDateTime(localDateTime: string): Date {
  return new Date(`${localDateTime}:00Z`);
}

export function addMinutes(localDateTime: string, minuteCount: number): string {
  const date = new Date(parseLocalDateTime(localDateTime).getTime() + minuteCount * MINUTE_MS);
  return date.toISOString().slice(0, 16);
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(localDateTime: string): number {
  return parseLocalDateTime(localDateTime).getUTCDay() || 7;
}

export function getWeekdayName(isoWeekday: number): string {
  return WEEKDAY_NAMES[isoWeekday - 1] ?? '';
}

export function getMonthName(localDateTime: string): string {
  return MONTH_NAMES[parseLocalDateTime(localDateTime).getUTCMonth()] ?? '';
}

/** `HH:mm` */
export function getTimeOfDay(localDateTime: string): string {
  return localDateTime.slice(11);
}

/** Splits `HH:mm` for display. `period` is empty on a 24-hour clock. */
export function getTimeParts(timeOfDay: string, is24Hour: boolean) {
  const hour = Number(timeOfDay.slice(0, 2));
  const minuteText = timeOfDay.slice(3);
  if (is24Hour) {
    return {digits: `${hour}:${minuteText}`, period: ''};
  }
  return {digits: `${hour % 12 || 12}:${minuteText}`, period: hour < 12 ? 'AM' : 'PM'};
}

/** `18:00` or `6:00 PM` */
export function formatTime(timeOfDay: string, is24Hour: boolean): string {
  const {digits, period} = getTimeParts(timeOfDay, is24Hour);
  return `${digits} ${period}`.trim();
}

/** `Tue 12 Jan` */
export function formatShortDate(localDateTime: string): string {
  const weekday = getWeekdayName(getIsoWeekday(localDateTime)).slice(0, 3);
  const month = getMonthName(localDateTime).slice(0, 3);
  return `${weekday} ${parseLocalDateTime(localDateTime).getUTCDate()} ${month}`;
}
