import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {findProfile} from '../../domain/profile';
import {listSchedulePermissions} from '../../domain/profiles/listSchedulePermissions';
import {createWeekTimeline} from '../../domain/profiles/weekTimeline';
import {listRunningSchedules} from '../../domain/schedule';
import {useData, useDeviceState} from '../../services/hooks';
import {ProfileChoices} from './ProfileChoices';
import {ScheduleAccessRow} from './ScheduleAccessRow';
import {useHasAlarmFailed} from './useHasAlarmFailed';
import {useUpcomingSwitch} from './useUpcomingSwitch';
import {WeekTimeline} from './WeekTimeline';

const ONE_PROFILE_HINT =
  'A profile stays on until the next one starts. Schedule another to end it.';

/** The week and the next switch, or the empty state. */
export function ScheduleOverview() {
  const navigation = useNavigation();
  const data = useData(({profiles, schedules}) => ({profiles, schedules}));
  const timeline = useMemo(() => createWeekTimeline(listRunningSchedules(data)), [data]);
  const neededKeys = useMemo(() => listSchedulePermissions(data), [data]);
  const missingKeys = useDeviceState(({permissions}) =>
    neededKeys.filter(key => permissions?.[key] === false),
  );
  const {next} = useUpcomingSwitch();
  const hasAlarmFailed = useHasAlarmFailed();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextProfile = findProfile(data.profiles, next?.profileId ?? null);
  const hasOneProfile = new Set(timeline?.flat().map(({profileId}) => profileId)).size === 1;
  const openPicker = () => setIsPickerOpen(true);

  function addSchedule(profileId: string) {
    setIsPickerOpen(false);
    navigation.navigate('ProfileEditor', {profileId, isAddingSchedule: true});
  }

  return (
    <>
      {timeline ? (
        <RowGroup title="This week" footnote={hasOneProfile ? ONE_PROFILE_HINT : undefined}>
          {next && nextProfile && !hasAlarmFailed && (
            <Row
              icon="clock"
              title={`Next: ${nextProfile.name} at ${next.timeText}`}
              subtitle={`In ${next.delayText}`}
              hasChevron
              onPress={() => navigation.navigate('ProfileEditor', {profileId: nextProfile.id})}
            />
          )}
          {missingKeys.length > 0 && <ScheduleAccessRow missingKeys={missingKeys} />}
          <WeekTimeline timeline={timeline} />
          <Row icon="plus" title="Add a schedule" onPress={openPicker} />
        </RowGroup>
      ) : (
        <Card style={styles.emptyCard}>
          <EmptyState
            icon="clock"
            title="No automatic switching"
            message={
              data.schedules.length > 0
                ? 'Your schedules are all turned off. Open a profile to turn one on.'
                : 'Have a profile turn on by itself, like Night at bedtime.'
            }
            action={{title: 'Add a schedule', icon: 'plus', onPress: openPicker}}
          />
        </Card>
      )}
      <Sheet
        isOpen={isPickerOpen}
        title="Schedule which profile?"
        onClose={() => setIsPickerOpen(false)}
      >
        <ProfileChoices onSelect={addSchedule} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({emptyCard: {padding: 0}});
