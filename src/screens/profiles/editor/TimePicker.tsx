import {type ComponentRef, useRef, useState} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import {Text} from '../../../components/Text';
import {joinTime, splitTime, stepTime, type TimeFields} from '../../../domain/profiles/timeOfDay';
import {useClockFormat} from '../useClockFormat';
import {PeriodToggle} from './PeriodToggle';
import {TimeUnitField} from './TimeUnitField';

interface TimePickerProps {
  /** `HH:mm` */
  initialTime: string;
  /** Null while the typed text is not a time. */
  onChange(time: string | null): void;
}

/** Follows the phone's 12- or 24-hour setting. */
export function TimePicker({initialTime, onChange}: TimePickerProps) {
  const {is24Hour} = useClockFormat();
  const minuteInput = useRef<ComponentRef<typeof TextInput>>(null);
  const [lastValidTime, setLastValidTime] = useState(initialTime);
  // The text as typed. It stays after the field loses focus only when it is not a time.
  const [typedFields, setTypedFields] = useState<TimeFields | null>(null);
  const fields = typedFields ?? splitTime(lastValidTime, is24Hour);
  const isValid = joinTime(fields, is24Hour) !== null;
  const isFieldInvalid = (unit: 'hour' | 'minute') =>
    joinTime({...splitTime(lastValidTime, is24Hour), [unit]: fields[unit]}, is24Hour) === null;

  function changeFields(changes: Partial<TimeFields>) {
    const nextFields = {...fields, ...changes};
    const time = joinTime(nextFields, is24Hour);
    setTypedFields(nextFields);
    setLastValidTime(time ?? lastValidTime);
    onChange(time);
  }

  function typeHour(hour: string) {
    changeFields({hour});
    if (hour.length === 2 && joinTime({...fields, hour}, is24Hour) !== null) {
      minuteInput.current?.focus();
    }
  }

  function stepUnit(unit: 'hour' | 'minute', direction: 1 | -1) {
    const time = stepTime(lastValidTime, unit, direction);
    setTypedFields(null);
    setLastValidTime(time);
    onChange(time);
  }

  function normalizeFields() {
    setTypedFields(current => (current && joinTime(current, is24Hour) === null ? current : null));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TimeUnitField
          label="Hour"
          text={fields.hour}
          hasError={isFieldInvalid('hour')}
          onChangeText={typeHour}
          onStep={direction => stepUnit('hour', direction)}
          onBlur={normalizeFields}
        />
        <Text aria-hidden allowFontScaling={false} style={styles.colon}>
          :
        </Text>
        <TimeUnitField
          ref={minuteInput}
          label="Minute"
          text={fields.minute}
          hasError={isFieldInvalid('minute')}
          onChangeText={minute => changeFields({minute})}
          onStep={direction => stepUnit('minute', direction)}
          onBlur={normalizeFields}
        />
        {!is24Hour && <PeriodToggle isPm={fields.isPm} onChange={isPm => changeFields({isPm})} />}
      </View>
      {!isValid && (
        <Text role="alert" variant="caption" tone="error" style={styles.error}>
          {is24Hour ? 'Enter a time from 00:00 to 23:59.' : 'Enter a time from 1:00 to 12:59.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%', alignItems: 'center', marginVertical: -8},
  row: {flexDirection: 'row', alignItems: 'center'},
  error: {textAlign: 'center'},
  colon: {
    width: 24,
    marginBottom: 6,
    fontSize: 40,
    lineHeight: 48,
    fontWeight: '500',
    textAlign: 'center',
  },
});
