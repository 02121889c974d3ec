import {useState} from 'react';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {TIMED_APPLY_MINUTES} from '../../domain/automation';
import {formatDuration} from '../../domain/profiles/describeProfile';
import {useData} from '../../services/hooks';
import {AlarmFailureNotice} from './AlarmFailureNotice';
import {ProfileChoices} from './ProfileChoices';

export const NO_LIMIT = 0;

const DURATION_OPTIONS = [
  {value: NO_LIMIT, title: 'No limit'},
  ...TIMED_APPLY_MINUTES.map(value => ({value, title: formatDuration(value)})),
];

interface ProfileChooserSheetProps {
  initialMinutes: number;
  onApply(profileId: string, durationMinutes?: number): void;
  onClose(): void;
}

export function ProfileChooserSheet({initialMinutes, onApply, onClose}: ProfileChooserSheetProps) {
  const activeProfileId = useData(({settings}) => settings.activeProfileId);
  const [durationMinutes, setDurationMinutes] = useState(initialMinutes);
  const isTimed = durationMinutes !== NO_LIMIT;

  return (
    <Sheet title="Apply a profile" onClose={onClose}>
      <AlarmFailureNotice />
      <SegmentedControl<number>
        label="Duration"
        options={DURATION_OPTIONS}
        value={durationMinutes}
        onChange={setDurationMinutes}
      />
      <ProfileChoices
        activeProfileId={activeProfileId}
        footnote={
          isTimed
            ? `Your current settings return in ${formatDuration(durationMinutes)}.`
            : 'Stays on until you switch or a schedule starts.'
        }
        onSelect={profileId => {
          onClose();
          onApply(profileId, isTimed ? durationMinutes : undefined);
        }}
      />
    </Sheet>
  );
}
