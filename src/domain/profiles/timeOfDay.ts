import {DAY_MINUTES, getMinuteOfDay} from '../schedule';

/** A time as it is typed. `isPm` counts only on a 12-hour clock. */
export interface TimeFields {
  hour: string;
  minute: string;
  isPm: boolean;
}

const MINUTE_STEP = 5;

const padNumber = (value: number) => String(value).padStart(2, '0');

/** `HH:mm` for the minutes since midnight. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return `${padNumber(Math.floor((minuteOfDay % DAY_MINUTES) / 60))}:${padNumber(minuteOfDay % 60)}`;
}

export function splitTime(timeOfDay: string, is24Hour: boolean): TimeFields {
  const hour = Number(timeOfDay.slice(0, 2));
  return {
    hour: is24Hour ? padNumber(hour) : String(hour % 12 || 12),
    minute: timeOfDay.slice(3),
    isPm: hour >= 12,
  };
}

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d{1,2}$/.test(text) && Number(text) >= min && Number(text) <= max;
}

/** `HH:mm`, or null when a field is out of range. */
export function joinTime({hour, minute, isPm}: TimeFields, is24Hour: boolean): string | null {
  const isHourValid = is24Hour ? isIntegerInRange(hour, 0, 23) : isIntegerInRange(hour, 1, 12);
  if (!isHourValid || !isIntegerInRange(minute, 0, 59)) {
    return null;
  }
  const hourOfDay = is24Hour ? Number(hour) : (Number(hour) % 12) + (isPm ? 12 : 0);
  return formatMinuteOfDay(hourOfDay * 60 + Number(minute));
}

/** Moves by one hour, or to the next multiple of five minutes. It wraps at midnight. */
export function stepTime(timeOfDay: string, unit: 'hour' | 'minute', direction: 1 | -1): string {
  const minuteOfDay = getMinuteOfDay(timeOfDay);
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  const stepped =
    unit === 'hour'
      ? minuteOfDay + direction * 60
      : (roundToStep(minuteOfDay / MINUTE_STEP) + direction) * MINUTE_STEP;
  return formatMinuteOfDay(stepped + DAY_MINUTES);
}
