import {listDaysOfWeek, listMonthWeeks} from './calendar';

test('a month starts under its weekday', () => {
  expect(listMonthWeeks('2027-01-12T09:41', 1)[0]).toEqual([null, null, null, null, 1, 2, 3]);
});

test('a Sunday-first January 2027 needs six weeks', () => {
  expect(listMonthWeeks('2027-01-12T09:41', 7)).toHaveLength(6);
});

test("a leap year's February ends on the 29th", () => {
  expect(listMonthWeeks('2028-02-01T00:00', 1).flat().filter(Boolean).at(-1)).toBe(29);
});

test('a week runs across the end of a month', () => {
  expect(listDaysOfWeek('2027-01-01T00:00', 1)).toEqual([28, 29, 30, 31, 1, 2, 3]);
});
