import {formatMinuteOfDay, joinTime, splitTime, stepTime} from './timeOfDay';

test.each([true, false])('every time survives its fields when is24Hour is %s', is24Hour => {
  const times = Array.from({length: 1440}, (_, minute) => formatMinuteOfDay(minute));

  expect(times.map(time => joinTime(splitTime(time, is24Hour), is24Hour))).toEqual(times);
});

test('12 AM is midnight', () => {
  expect(joinTime({hour: '12', minute: '5', isPm: false}, false)).toBe('00:05');
});

test.each([
  ['24', '00', true],
  ['0', '00', false],
  ['13', '00', false],
  ['7', '60', true],
  ['', '00', true],
  ['-1', '00', true],
  ['7', '1.', true],
])('hour "%s" and minute "%s" are no time when is24Hour is %s', (hour, minute, is24Hour) => {
  expect(joinTime({hour, minute, isPm: false}, is24Hour)).toBeNull();
});

test.each([
  ['23:30', 'hour', 1, '00:30'],
  ['00:00', 'minute', -1, '23:55'],
  ['09:41', 'minute', 1, '09:45'],
  ['09:41', 'minute', -1, '09:40'],
])('%s stepped by %s in direction %i is %s', (time, unit, direction, expected) => {
  expect(stepTime(time, unit, direction)).toBe(expected);
});
