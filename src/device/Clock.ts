import type {Observable} from './Observable';

export interface ClockState {
  /** Wall-clock time, such as `2027-01-12T09:41`. Hermes caches the time zone, so `Date` is unfit. */
  localDateTime: string;
  epochMs: number;
  /** The zone's offset from UTC at `epochMs`, positive east of Greenwich. */
  utcOffsetMinutes: number;
  /** The zone id, such as `Europe/Berlin`. It tells travel from a daylight-saving change. */
  timeZone: string;
  is24Hour: boolean;
  /** The locale's first ISO weekday: 1 is Monday. */
  firstWeekday: number;
}

/** Emits on clock, zone and format changes, and each minute while the panel or the app shows. */
export type Clock = Observable<ClockState>;
