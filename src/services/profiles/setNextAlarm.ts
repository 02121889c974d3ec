import type {ClockState} from '../../device/Clock';
import {findNextSwitch} from '../../domain/profiles/automationRules';
import {listRunningSchedules} from '../../domain/schedule';
import type {Runtime} from '../runtime';

/**
 * Sets the alarm for the next switch, the timed restore or `retryAtEpochMs`, whichever is first.
 * Never rejects: the next launch, edit or event sets the alarm again.
 */
export async function setNextAlarm(
  {device, dataStore}: Runtime,
  clock: ClockState,
  retryAtEpochMs?: number,
): Promise<void> {
  const data = dataStore.getState();
  const next = findNextSwitch(listRunningSchedules(data), data.automation, clock);
  // A deadline that could not be cleared from storage would fire the alarm in a loop.
  const instants = [data.automation.timedRestore?.endsAtEpochMs, retryAtEpochMs].filter(
    (epochMs): epochMs is number => epochMs !== undefined && epochMs > clock.epochMs,
  );
  await device.scheduler
    .setAlarm({
      scheduleAt: next?.startsAt ?? null,
      restoreAtEpochMs: instants.length > 0 ? Math.min(...instants) : null,
    })
    .catch(() => {});
}
