import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {describeProfile} from '../../domain/profiles/describeProfile';
import {useProfiles} from './useProfiles';

interface ProfileChoicesProps {
  /** Marked as active. */
  activeProfileId?: string | null;
  footnote?: string;
  onSelect(profileId: string): void;
}

export function ProfileChoices({activeProfileId, footnote, onSelect}: ProfileChoicesProps) {
  const profiles = useProfiles();

  return (
    <RowGroup footnote={footnote}>
      {profiles.map(profile => (
        <Row
          key={profile.id}
          icon={profile.icon}
          title={profile.name}
          subtitle={describeProfile(profile)}
          value={profile.id === activeProfileId ? 'Active' : undefined}
          onPress={() => onSelect(profile.id)}
        />
      ))}
    </RowGroup>
  );
}
