import {useNavigation} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {useWindowDimensions} from 'react-native';
import {Deferred} from '../../components/Deferred';
import {IconButton} from '../../components/IconButton';
import {RowGroup} from '../../components/RowGroup';
import {TabScreen} from '../shared/TabScreen';
import {AlarmFailureNotice} from './AlarmFailureNotice';
import {LastFailureNotice} from './LastFailureNotice';
import {ProfileRow} from './ProfileRow';
import {ScheduleOverview} from './ScheduleOverview';
import {TimedApplyRow} from './TimedApplyRow';
import {useProfileActions} from './useProfileActions';
import {useProfiles} from './useProfiles';

const MIN_ROW_HEIGHT = 62;

export function ProfilesScreen() {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const actions = useProfileActions();
  const {height} = useWindowDimensions();
  // The rows below the window mount in a background render.
  const rowCount = useDeferredValue(Infinity, Math.ceil(height / MIN_ROW_HEIGHT));
  const openEditor = (profileId?: string) => navigation.navigate('ProfileEditor', {profileId});

  return (
    <TabScreen
      title="Profiles"
      actions={<IconButton icon="plus" label="New profile" onPress={openEditor} />}
    >
      <AlarmFailureNotice />
      <LastFailureNotice actions={actions} />
      <RowGroup>
        {profiles.slice(0, rowCount).map(profile => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            onEdit={openEditor}
            onApply={actions.apply}
          />
        ))}
        <TimedApplyRow actions={actions} />
      </RowGroup>
      <Deferred>
        <ScheduleOverview />
      </Deferred>
      {actions.resultSheet}
    </TabScreen>
  );
}
