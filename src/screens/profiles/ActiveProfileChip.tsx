import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {findProfile} from '../../domain/profile';
import {useData} from '../../services/hooks';
import {NO_LIMIT, ProfileChooserSheet} from './ProfileChooserSheet';
import {useHasAlarmFailed} from './useHasAlarmFailed';
import {useProfileActions} from './useProfileActions';
import {useUpcomingSwitch} from './useUpcomingSwitch';

/** Home's chip: the active profile and how long it holds. It opens the chooser. */
export function ActiveProfileChip() {
  const profile = useData(({profiles, settings}) =>
    findProfile(profiles, settings.activeProfileId),
  );
  const {next, restore} = useUpcomingSwitch();
  const hasAlarmFailed = useHasAlarmFailed();
  const {apply, resultSheet} = useProfileActions();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const scheduledEnd = next?.profileId === profile?.id ? null : next;
  const end = restore?.isFirst ? restore : scheduledEnd;
  const activeTitle = profile && (end ? `${profile.name} until ${end.timeText}` : profile.name);
  const openChooser = () => setIsChooserOpen(true);

  return (
    <View style={styles.row}>
      {hasAlarmFailed ? (
        <Chip icon="alert-triangle" title="Switching paused" onPress={openChooser} />
      ) : (
        <Chip
          icon={profile?.icon ?? 'sliders'}
          title={activeTitle ?? 'Choose a profile'}
          label={activeTitle && `Active profile: ${activeTitle}`}
          onPress={openChooser}
        />
      )}
      {isChooserOpen && (
        <ProfileChooserSheet
          initialMinutes={NO_LIMIT}
          onApply={apply}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
      {resultSheet}
    </View>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});
