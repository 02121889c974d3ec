import type {ClockState} from '../../src/device/Clock';

export function formatClock({localDateTime, is24Hour}: ClockState) {
  const wallClock = new Date(`${localDateTime}Z`);
  const format = (options: Intl.DateTimeFormatOptions) =>
    wallClock.toLocaleString('en-GB', {timeZone: 'UTC', ...options});
  return {
    time: format({hour: 'numeric', minute: '2-digit', hourCycle: is24Hour ? 'h23' : 'h12'}),
    date: format({weekday: 'long', day: 'numeric', month: 'long'}),
  };
}
