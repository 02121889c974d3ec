import type {Clock, ClockState} from '../../../src/device/Clock';
import {createSyncEmitter} from '../core/createEmitter';
import {
  DAY_MS,
  getUtcOffsetMinutes,
  MINUTE_MS,
  toAlarmEpochMs,
  toEpochMs,
  toLocalDateTime,
} from '../core/timeZones';
import type {System} from '../system/createSystem';

const DEFAULT_TIME_ZONE = 'Europe/Berlin';
const DEFAULT_LOCAL_DATE_TIME = '2027-01-12T09:41';

export function createFakeClock(system: System, isUiVisible: () => boolean) {
  const {timeline, headless} = system;
  const settings = system.createSavedRecord('clock', {
    epochMs: toEpochMs(DEFAULT_LOCAL_DATE_TIME, DEFAULT_TIME_ZONE),
    timeZone: DEFAULT_TIME_ZONE,
    is24Hour: true,
    firstWeekday: 1,
  });
  const clockChanged = createSyncEmitter();
  let bootEpochMs = settings.epochMs;
  let eventCount = 0;

  const getEpochMs = () => bootEpochMs + timeline.getElapsedMs();
  const resolveLocalTime = (localDateTime: string) => toEpochMs(localDateTime, settings.timeZone);
  const resolveAlarmTime = (localDateTime: string) =>
    toAlarmEpochMs(localDateTime, settings.timeZone, getEpochMs());

  const getState = (): ClockState => ({
    localDateTime: toLocalDateTime(getEpochMs(), settings.timeZone),
    epochMs: getEpochMs(),
    utcOffsetMinutes: getUtcOffsetMinutes(getEpochMs(), settings.timeZone),
    timeZone: settings.timeZone,
    is24Hour: settings.is24Hour,
    firstWeekday: settings.firstWeekday,
  });

  system.events.changed.subscribe(() => {
    const hasMinuteChanged =
      Math.floor(getEpochMs() / MINUTE_MS) !== Math.floor(settings.epochMs / MINUTE_MS);
    settings.epochMs = getEpochMs();
    if (hasMinuteChanged && isUiVisible()) {
      eventCount++;
    }
  });

  async function broadcastTimeChange() {
    eventCount++;
    clockChanged.emit();
    await headless.run({type: 'timeChange'});
    // An alarm that the change has passed is due at once.
    await timeline.advance(0);
  }

  const module: Clock = system.createObservable(getState, {getChangeKey: () => eventCount});

  /** Each control that moves time resolves once the headless tasks that it started have ended. */
  const controls = {
    getState,
    getTimeZone: () => settings.timeZone,
    advanceMilliseconds: timeline.advance,
    advanceSeconds: (seconds: number) => timeline.advance(seconds * 1000),
    advanceMinutes: (minutes: number) => timeline.advance(minutes * MINUTE_MS),
    advanceHours: (hours: number) => timeline.advance(hours * 60 * MINUTE_MS),
    advanceDays: (days: number) => timeline.advance(days * DAY_MS),
    advanceTo(localDateTime: string) {
      const durationMs = resolveLocalTime(localDateTime) - getEpochMs();
      if (durationMs < 0) {
        throw new Error(`localDateTime "${localDateTime}" is in the past; use setLocalDateTime`);
      }
      return timeline.advance(durationMs);
    },
    /** The user sets the clock: no time elapses. */
    setLocalDateTime(localDateTime: string) {
      bootEpochMs += resolveLocalTime(localDateTime) - getEpochMs();
      return broadcastTimeChange();
    },
    setTimeZone(timeZone: string) {
      settings.timeZone = timeZone;
      return broadcastTimeChange();
    },
    setFormat(format: Partial<Pick<ClockState, 'is24Hour' | 'firstWeekday'>>) {
      Object.assign(settings, format);
      eventCount++;
    },
  };

  return {module, controls, getEpochMs, resolveAlarmTime, clockChanged};
}

export type FakeClock = ReturnType<typeof createFakeClock>;
