import {useNavigation} from '@react-navigation/native';
import {Deferred} from '../../components/Deferred';
import {IconButton} from '../../components/IconButton';
import {RowGroup} from '../../components/RowGroup';
import {TabScreen} from '../shared/TabScreen';
import {LastFailureNotice} from './LastFailureNotice';
import {ProfileRow} from './ProfileRow';
import {ScheduleOverview} from './ScheduleOverview';
import {TimedApplyRow} from './TimedApplyRow';
import {useProfileActions} from './useProfileActions';
import {useProfiles} from './useProfiles';

export function ProfilesScreen() {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const actions = useProfileActions();
  const openEditor = (profileId?: string) => navigation.navigate('ProfileEditor', {profileId});

  return (
    <TabScreen
      title="Profiles"
      actions={<IconButton icon="plus" label="New profile" onPress={openEditor} />}
    >
      <LastFailureNotice actions={actions} />
      <RowGroup>
        {profiles.map(profile => (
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
