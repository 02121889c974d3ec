import {addMinutes, formatShortDate, formatTime, getIsoWeekday} from './localTime';

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['18:30', false, '6:30 PM'],
  ['09:41', true, '9:41'],
])('%s with is24Hour %s reads %s', (timeOfDay, is24Hour, expected) => {
  expect(formatTime(timeOfDay, is24Hour)).toBe(expected);
});

test('Sunday is weekday 7', () => {
  expect(getIsoWeekday('2027-01-17T23:59')).toBe(7);
});

test('adding minutes carries into the next year', () => {
  expect(addMinutes('2027-12-31T23:30', 45)).toBe('2028-01-01T00:15');
});

test('the short date has the weekday, the day and the month', () => {
  expect(formatShortDate('2027-01-12T09:41')).toBe('Tue 12 Jan');
});
