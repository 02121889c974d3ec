import {addMinutes, getIsoWeekday, parseLocalDateTime} from './localTime';

const MINUTES_PER_DAY = 24 * 60;

/** The seven ISO weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({length: 7}, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

export function getDayOfMonth(localDateTime: string): number {
  return parseLocalDateTime(localDateTime).getUTCDate();
}

/** The weeks of the month that holds `localDateTime`. A day of another month is null. */
export function listMonthWeeks(localDateTime: string, firstWeekday: number): (number | null)[][] {
  const date = parseLocalDateTime(localDateTime);
  const dayCount = new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0),
  ).getUTCDate();
  const monthStartWeekday = getIsoWeekday(`${localDateTime.slice(0, 7)}-01T00:00`);
  const leadingCount = (monthStartWeekday - firstWeekday + 7) % 7;
  return Array.from({length: Math.ceil((leadingCount + dayCount) / 7)}, (_, weekIndex) =>
    Array.from({length: 7}, (__, dayIndex) => {
      const day = weekIndex * 7 + dayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? day : null;
    }),
  );
}

/** The days of the month of the week that holds `localDateTime`, across a month's end too. */
export function listDaysOfWeek(localDateTime: string, firstWeekday: number): number[] {
  const todayIndex = listWeekdays(firstWeekday).indexOf(getIsoWeekday(localDateTime));
  return Array.from({length: 7}, (_, index) =>
    getDayOfMonth(addMinutes(localDateTime, (index - todayIndex) * MINUTES_PER_DAY)),
  );
}
