import {useState} from 'react';
import {Row} from '../../components/Row';
import {TIMED_APPLY_MINUTES} from '../../domain/automation';
import {ActionRow} from '../shared/ActionRow';
import {ProfileChooserSheet} from './ProfileChooserSheet';
import {useHasAlarmFailed} from './useHasAlarmFailed';
import type {ProfileActions} from './useProfileActions';
import {type UpcomingRestore, useUpcomingSwitch} from './useUpcomingSwitch';

function describeRestore(restore: UpcomingRestore, hasAlarmFailed: boolean) {
  if (hasAlarmFailed) {
    return {title: "Won't switch back", subtitle: 'No alarm is set'};
  }
  return restore.isFirst
    ? {title: `Switches back at ${restore.timeText}`, subtitle: `In ${restore.delayText}`}
    : {title: 'On until the next switch', subtitle: 'A schedule comes first'};
}

export function TimedApplyRow({actions}: {actions: ProfileActions}) {
  const {restore} = useUpcomingSwitch();
  const hasAlarmFailed = useHasAlarmFailed();
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  if (restore) {
    return (
      <ActionRow
        icon="timer"
        {...describeRestore(restore, hasAlarmFailed)}
        action={{title: 'End now', onPress: actions.endTimed}}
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
