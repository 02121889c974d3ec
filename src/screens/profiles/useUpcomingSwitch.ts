import {useMemo} from 'react';
import {findNextSwitch, getLocalDeadline} from '../../domain/profiles/automationRules';
import {
  countMinutesBetween,
  formatDuration,
  formatUpcomingTime,
} from '../../domain/profiles/describeProfile';
import {listRunningSchedules} from '../../domain/schedule';
import {useData, useDeviceState} from '../../services/hooks';

interface UpcomingTime {
  /** "18:00" or "Mon 9:00" */
  timeText: string;
  /** "8 h 19 min" */
  delayText: string;
}

/** The end of a timed apply. `isFirst` is false when a schedule will replace it. */
export type UpcomingRestore = UpcomingTime & {isFirst: boolean};

interface UpcomingSwitch {
  next: (UpcomingTime & {profileId: string}) | null;
  restore: UpcomingRestore | null;
}

/** Both parts are null until the clock has been read. */
export function useUpcomingSwitch(): UpcomingSwitch {
  const data = useData(({profiles, schedules, automation}) => ({profiles, schedules, automation}));
  const clock = useDeviceState(snapshot => snapshot.clock);

  return useMemo(() => {
    if (!clock) {
      return {next: null, restore: null};
    }
    const describeTime = (time: string) => ({
      timeText: formatUpcomingTime(time, clock.localDateTime, clock.is24Hour),
      delayText: formatDuration(Math.max(countMinutesBetween(clock.localDateTime, time), 1)),
    });
    const {timedRestore} = data.automation;
    const next = findNextSwitch(listRunningSchedules(data), data.automation, clock);
    const deadline = timedRestore && getLocalDeadline(timedRestore, clock);
    return {
      next: next && {...describeTime(next.startsAt), profileId: next.profileId},
      restore:
        deadline === null
          ? null
          : {...describeTime(deadline), isFirst: next === null || deadline < next.startsAt},
    };
  }, [data, clock]);
}
