import type {ClockState} from '../../device/Clock';
import {findNextSwitch} from '../../domain/profiles/automationRules';
import {listRunningSchedules} from '../../domain/schedule';
import type {Runtime} from '../runtime';
import {reportAlarmStatus} from './reportAlarmStatus';

/**
 * Sets the alarm for the next switch, the timed restore or `retryAtEpochMs`, whichever is first.
 * Never rejects: a failure is reported to the user, and the next launch, edit or event retries.
 */
export async function setNextAlarm(
  runtime: Runtime,
  clock: ClockState,
  retryAtEpochMs?: number,
): Promise<void> {
  const data = runtime.dataStore.getState();
  const next = findNextSwitch(listRunningSchedules(data), data.automation, clock);
  // A deadline that could not be cleared from storage would fire the alarm in a loop.
  const instants = [data.automation.timedRestore?.endsAtEpochMs, retryAtEpochMs].filter(
    (epochMs): epochMs is number => epochMs !== undefined && epochMs > clock.epochMs,
  );
  const isAccepted = await runtime.device.scheduler
    .setAlarm({
      scheduleAt: next?.startsAt ?? null,
      restoreAtEpochMs: instants.length > 0 ? Math.min(...instants) : null,
    })
    .then(
      () => true,
      () => false,
    );
  if (next === null && instants.length === 0) {
    // A failed cancellation is harmless: the old alarm finds nothing due.
    await reportAlarmStatus(runtime, 'idle');
  } else {
    await reportAlarmStatus(runtime, isAccepted ? 'set' : 'failed');
  }
}
