import {findBuiltInProfile, LEAVE_ALL} from '../profile';
import {describeDays, describeProfile, formatDuration, formatUpcomingTime} from './describeProfile';

test.each([
  [findBuiltInProfile('night'), 'Silent\u00A0· 10%\u00A0· DND\u00A0on'],
  [{...LEAVE_ALL, brightness: 0, dnd: 'off'}, '0%\u00A0· DND\u00A0off'],
  [LEAVE_ALL, 'Changes nothing yet'],
])('profile %# is described by what it sets', (profile, expected) => {
  expect(describeProfile(profile)).toBe(expected);
});

test("days are listed from the locale's first weekday", () => {
  expect(describeDays([1, 3, 7], 7)).toBe('Sun, Mon, Wed');
});

test.each([
  [1, '1 min'],
  [120, '2 h'],
  [499, '8 h 19 min'],
  [1501, '1 day 1 h'],
  [2880, '2 days'],
])('%i minutes read as "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test('a time that is a day or more away names its weekday', () => {
  expect(formatUpcomingTime('2027-01-13T09:41', '2027-01-12T09:41', false)).toBe('Wed 9:41 AM');
});
