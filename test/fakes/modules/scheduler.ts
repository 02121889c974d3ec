import type {AlarmTimes, Scheduler} from '../../../src/device/Scheduler';
import type {CancelTimer} from '../core/createTimeline';
import {MINUTE_MS} from '../core/timeZones';
import type {System} from '../system/createSystem';
import type {FakeClock} from './clock';

export interface Alarm extends AlarmTimes {
  epochMs: number;
  isExact: boolean;
}

export function createFakeScheduler(system: System, clock: FakeClock) {
  const {grants, timeline, headless, events} = system;
  const state = system.createSavedRecord<{alarm: Alarm | null}>('scheduler', {alarm: null});
  let deliveryDelayMs = 0;
  let cancelTimer: CancelTimer | undefined;

  function replaceAlarm(alarm: Alarm | null) {
    cancelTimer?.();
    state.alarm = alarm;
    if (alarm) {
      cancelTimer = timeline.setTimer(alarm.epochMs + deliveryDelayMs - clock.getEpochMs(), () => {
        state.alarm = null;
        return headless.run({type: 'alarm'});
      });
    }
  }

  const restartTimer = () => replaceAlarm(state.alarm);

  restartTimer();
  clock.clockChanged.subscribe(restartTimer);
  events.rebooted.subscribe(() => replaceAlarm(null));
  events.grantChanged.subscribe(({key, isGranted}) => {
    if (key === 'exactAlarms' && isGranted) {
      headless.run({type: 'restart'});
    } else if (key === 'exactAlarms' && state.alarm?.isExact) {
      replaceAlarm(null);
    }
  });

  const module: Scheduler = {
    async setAlarm(times) {
      const isExact = grants.isGranted('exactAlarms');
      const epochMs = Math.min(
        times.scheduleAt === null ? Infinity : clock.resolveAlarmTime(times.scheduleAt),
        times.restoreAtEpochMs ?? Infinity,
      );
      replaceAlarm(epochMs === Infinity ? null : {...times, epochMs, isExact});
      return {isExact};
    },
  };

  const controls = {
    getAlarm: () => state.alarm,
    /** Delivers the current alarm and all later ones this late, as Doze does. */
    setDelayMinutes(minutes: number) {
      deliveryDelayMs = minutes * MINUTE_MS;
      restartTimer();
    },
    /** As a force-stop does. */
    clearAlarm: () => replaceAlarm(null),
  };

  return {module, controls};
}
