import {useState} from 'react';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {TIMED_APPLY_MINUTES} from '../../domain/automation';
import {ProfileChooserSheet} from './ProfileChooserSheet';
import type {ProfileActions} from './useProfileActions';
import {useUpcomingSwitch} from './useUpcomingSwitch';

export function TimedApplyRow({actions}: {actions: ProfileActions}) {
  const {restore} = useUpcomingSwitch();
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  if (restore) {
    return (
      <Row
        icon="timer"
        title={
          restore.isFirst ? `Switches back at ${restore.timeText}` : 'On until the next switch'
        }
        subtitle={restore.isFirst ? `In ${restore.delayText}` : 'A schedule comes first'}
        trailing={<Button title="End now" isCompact onPress={actions.endTimed} />}
      />
    );
  }
  return (
    <>
      <Row
        icon="timer"
        title="Apply for a while"
        subtitle="30 min, 1 h or 2 h"
        hasChevron
        onPress={() => setIsChooserOpen(true)}
      />
      {isChooserOpen && (
        <ProfileChooserSheet
          initialMinutes={TIMED_APPLY_MINUTES[0]}
          onApply={actions.apply}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
