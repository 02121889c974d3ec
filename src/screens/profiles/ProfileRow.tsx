import {useWindowDimensions} from 'react-native';
import type {Profile} from '../../domain/profile';
import {describeProfile} from '../../domain/profiles/describeProfile';
import {useData} from '../../services/hooks';
import {ActionRow} from '../shared/ActionRow';

/** On a narrower window the check mark would make the summary wrap. */
const MIN_WIDTH_FOR_CHECK = 360;

interface ProfileRowProps {
  profile: Profile;
  onEdit(profileId: string): void;
  onApply(profileId: string): void;
}

export function ProfileRow({profile, onEdit, onApply}: ProfileRowProps) {
  const {id, name, icon} = profile;
  const isActive = useData(({settings}) => settings.activeProfileId === id);
  const {width, fontScale} = useWindowDimensions();
  const hasCheck = isActive && width >= MIN_WIDTH_FOR_CHECK * fontScale;
  const summary = describeProfile(profile);

  return (
    <ActionRow
      icon={icon}
      title={name}
      subtitle={summary}
      label={`Edit ${name}, ${summary}`}
      onPress={() => onEdit(id)}
      action={{
        title: isActive ? 'Active' : 'Apply',
        label: isActive ? `${name} is active. Apply again` : `Apply ${name}`,
        icon: hasCheck ? 'check' : undefined,
        variant: isActive ? 'filled' : 'tonal',
        onPress: () => onApply(id),
      }}
    />
  );
}
