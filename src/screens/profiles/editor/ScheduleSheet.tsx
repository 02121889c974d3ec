import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Sheet} from '../../../components/Sheet';
import {type Schedule, ScheduleSchema} from '../../../domain/schedule';
import {SPACING} from '../../../theme/dimensions';
import {DayPicker} from './DayPicker';
import {TieNote} from './TieNote';
import {TimePicker} from './TimePicker';

interface ScheduleSheetProps {
  schedule: Schedule;
  getTieText(schedule: Schedule): string | null;
  onDone(schedule: Schedule): void;
  /** Absent for a new schedule. */
  onDelete?: () => void;
  onClose(): void;
}

export function ScheduleSheet({
  schedule,
  getTieText,
  onDone,
  onDelete,
  onClose,
}: ScheduleSheetProps) {
  const [startTime, setStartTime] = useState<string | null>(schedule.startTime);
  const [days, setDays] = useState(schedule.days);
  const result = v.safeParse(ScheduleSchema, {...schedule, startTime, days});
  const daysError = result.issues?.find(issue => v.getDotPath(issue) === 'days')?.message;
  const tieText = result.success ? getTieText(result.output) : null;

  function finish() {
    if (result.success) {
      onDone(result.output);
      onClose();
    }
  }

  function deleteSchedule() {
    onDelete?.();
    onClose();
  }

  return (
    <Sheet
      title={onDelete ? 'Edit schedule' : 'New schedule'}
      onClose={onClose}
      footer={
        <>
          {tieText && <TieNote text={tieText} />}
          <ButtonRow>
            {onDelete ? (
              <Button title="Delete" variant="destructive" onPress={deleteSchedule} />
            ) : (
              <Button title="Cancel" onPress={onClose} />
            )}
            <Button title="Done" variant="filled" isDisabled={!result.success} onPress={finish} />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.pickers}>
        <TimePicker initialTime={schedule.startTime} onChange={setStartTime} />
        <View style={styles.days}>
          <DayPicker days={days} error={daysError} onChange={setDays} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A wide sheet is often a low one, so there the days move up beside the time.
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  days: {flexGrow: 1, flexShrink: 1, flexBasis: 328},
});
