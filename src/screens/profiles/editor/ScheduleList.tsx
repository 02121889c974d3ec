import {useMemo, useState} from 'react';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Switch} from '../../../components/Switch';
import {createId} from '../../../domain/fields';
import {formatTime} from '../../../domain/localTime';
import {describeDays, describeTie} from '../../../domain/profiles/describeProfile';
import {createLatestTimestamp, findTie, type Schedule} from '../../../domain/schedule';
import {sortByCreation, upsertItem} from '../../../domain/userData';
import {useData} from '../../../services/hooks';
import {useClockFormat} from '../useClockFormat';
import {ScheduleSheet} from './ScheduleSheet';

const PAGE_SIZE = 10;
const DEFAULT_START_TIMES: Record<string, string> = {work: '09:00', night: '22:00'};

interface ScheduleListProps {
  profileId: string;
  /** The profile's draft schedules, oldest first. */
  schedules: readonly Schedule[];
  isAddingAtFirst: boolean;
  onChange(schedules: readonly Schedule[]): void;
}

export function ScheduleList({profileId, schedules, isAddingAtFirst, onChange}: ScheduleListProps) {
  const [storedSchedules, profiles] = useData(data => [data.schedules, data.profiles] as const);
  const {is24Hour, firstWeekday} = useClockFormat();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [edited, setEdited] = useState(() => (isAddingAtFirst ? createSchedule() : null));
  // The newest are shown first, so that a schedule that was just added is never hidden.
  const shownSchedules = useMemo(
    () => schedules.slice(-shownCount).sort((a, b) => a.startTime.localeCompare(b.startTime)),
    [schedules, shownCount],
  );
  const hiddenCount = schedules.length - shownSchedules.length;

  function createSchedule(): Schedule {
    return {
      id: createId(),
      profileId,
      startTime: DEFAULT_START_TIMES[profileId] ?? '18:00',
      days: [1, 2, 3, 4, 5, 6, 7],
      enabled: true,
      createdAt: createLatestTimestamp([...storedSchedules, ...schedules], Date.now()),
    };
  }

  function getTieText(schedule: Schedule): string | null {
    const tie = findTie(schedule, storedSchedules);
    return tie && describeTie(tie, profiles, firstWeekday);
  }

  const putSchedule = (schedule: Schedule) =>
    onChange(sortByCreation(upsertItem(schedules, schedule)));

  function renderSchedule(schedule: Schedule) {
    const time = formatTime(schedule.startTime, is24Hour);
    const days = describeDays(schedule.days, firstWeekday);
    const tieText = getTieText(schedule);
    return (
      <Row
        key={schedule.id}
        icon={tieText ? 'alert-triangle' : 'clock'}
        title={time}
        subtitle={tieText ? `${days}. ${tieText}` : days}
        onPress={() => setEdited(schedule)}
        trailing={
          <Switch
            label={`${time}, ${days}`}
            isOn={schedule.enabled}
            onChange={enabled => putSchedule({...schedule, enabled})}
          />
        }
      />
    );
  }

  return (
    <>
      <RowGroup title="Schedules">
        {shownSchedules.map(renderSchedule)}
        {hiddenCount > 0 && (
          <Row
            icon="chevron-down"
            title={`Show more (${hiddenCount})`}
            onPress={() => setShownCount(2 * shownCount)}
          />
        )}
        <Row
          icon="plus"
          title="Add a schedule"
          subtitle={schedules.length === 0 ? 'No automatic switching' : undefined}
          onPress={() => setEdited(createSchedule())}
        />
      </RowGroup>
      {edited && (
        <ScheduleSheet
          schedule={edited}
          getTieText={getTieText}
          onDone={putSchedule}
          onDelete={
            schedules.includes(edited)
              ? () => onChange(schedules.filter(other => other !== edited))
              : undefined
          }
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
