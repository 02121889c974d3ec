import fc from 'fast-check';
import {createSchedule} from '../../test/support/profileData';
import {addMinutes} from './localTime';
import {createWeekTimeline} from './profiles/weekTimeline';
import {createLatestTimestamp, findLatestOccurrence, findNextOccurrence, findTie} from './schedule';

const TUESDAY_MORNING = '2027-01-12T09:41';
const PROPERTY_OPTIONS = {seed: 20270112, numRuns: 300};

const formatMinute = minute => addMinutes('2027-01-01T00:00', minute).slice(11);

// A few fixed times make ties and exact hits frequent.
const minuteArbitrary = fc.oneof(fc.constantFrom(0, 540, 1439), fc.integer({min: 0, max: 1439}));

const schedulesArbitrary = fc.uniqueArray(
  fc.record({
    profileId: fc.constantFrom('home', 'work', 'night', 'gaming'),
    startTime: minuteArbitrary.map(formatMinute),
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
    enabled: fc.constantFrom(true, true, false),
    createdAt: fc.nat(10_000).map(epochMs => new Date(epochMs).toISOString()),
  }),
  {selector: schedule => schedule.createdAt, maxLength: 12},
);

const timeArbitrary = fc
  .tuple(fc.nat(800), minuteArbitrary)
  .map(([dayIndex, minute]) => addMinutes('2026-12-25T00:00', dayIndex * 1440 + minute));

/** The reference: it tries every minute of a week, from `firstOffset` minutes after `time`. */
function scanMinutes(schedules, time, firstOffset, step) {
  const date = new Date(`${time}Z`);
  date.setUTCMinutes(date.getUTCMinutes() + firstOffset);
  const newestFirst = schedules
    .filter(({enabled}) => enabled)
    .map(schedule => ({...schedule, parts: schedule.startTime.split(':').map(Number)}))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  for (let minuteIndex = 0; minuteIndex < 7 * 1440; minuteIndex++) {
    const [day, hour, minute] = [date.getUTCDay() || 7, date.getUTCHours(), date.getUTCMinutes()];
    const match = newestFirst.find(
      ({days, parts}) => parts[0] === hour && parts[1] === minute && days.includes(day),
    );
    if (match) {
      return {profileId: match.profileId, startsAt: date.toISOString().slice(0, 16)};
    }
    date.setUTCMinutes(minute + step);
  }
  return null;
}

describe('findNextOccurrence', () => {
  test('agrees with a minute-by-minute scan', () => {
    fc.assert(
      fc.property(schedulesArbitrary, timeArbitrary, (schedules, time) => {
        expect(findNextOccurrence(schedules, time)).toEqual(scanMinutes(schedules, time, 1, 1));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('skips the present minute and wraps to the next week', () => {
    const schedules = [createSchedule('work', '09:41', {days: [2]})];

    expect(findNextOccurrence(schedules, TUESDAY_MORNING).startsAt).toBe('2027-01-19T09:41');
  });

  test('gives a tie to the later-created schedule, whatever the list order', () => {
    const older = createSchedule('home', '18:00');
    const newer = createSchedule('night', '18:00');

    expect(findNextOccurrence([newer, older], TUESDAY_MORNING).profileId).toBe('night');
  });
});

describe('findLatestOccurrence', () => {
  test('agrees with a minute-by-minute scan', () => {
    fc.assert(
      fc.property(schedulesArbitrary, timeArbitrary, (schedules, time) => {
        expect(findLatestOccurrence(schedules, time)).toEqual(scanMinutes(schedules, time, 0, -1));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('includes the present minute', () => {
    const schedules = [createSchedule('work', '09:41')];

    expect(findLatestOccurrence(schedules, TUESDAY_MORNING).startsAt).toBe(TUESDAY_MORNING);
  });
});

describe('findTie', () => {
  test('names the shared days and the winner', () => {
    const rival = createSchedule('home', '18:00', {days: [1, 2]});
    const schedule = createSchedule('night', '18:00', {days: [2, 3]});

    expect(findTie(schedule, [rival])).toEqual({rival, days: [2], isWon: true});
  });

  test.each([
    ['is turned off', 'home', {enabled: false}],
    ['runs on other days', 'home', {days: [7]}],
    ['applies the same profile', 'night', {}],
  ])('ignores a schedule that %s', (_description, profileId, fields) => {
    const other = createSchedule(profileId, '18:00', fields);

    expect(findTie(createSchedule('night', '18:00', {days: [1]}), [other])).toBeNull();
  });
});

test('createLatestTimestamp follows every item when the clock was set back', () => {
  const items = [{id: 'a', createdAt: '2030-01-01T00:00:00.000Z'}];

  expect(createLatestTimestamp(items, Date.UTC(2027, 0))).toBe('2030-01-01T00:00:00.001Z');
});

describe('createWeekTimeline', () => {
  test('shows at each minute the profile of the latest occurrence', () => {
    fc.assert(
      fc.property(schedulesArbitrary, fc.nat(6), minuteArbitrary, (schedules, dayIndex, minute) => {
        const time = addMinutes('2027-01-11T00:00', dayIndex * 1440 + minute);
        const segment = createWeekTimeline(schedules)?.[dayIndex].find(
          ({startMinute, endMinute}) => startMinute <= minute && minute < endMinute,
        );

        expect(segment?.profileId).toBe(findLatestOccurrence(schedules, time)?.profileId);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('draws 1,000 schedules with at most 24 segments a day', () => {
    const schedules = Array.from({length: 1000}, (_, index) =>
      createSchedule(['home', 'work', 'night'][index % 3], formatMinute(index)),
    );

    const segmentCounts = createWeekTimeline(schedules).map(segments => segments.length);

    expect(Math.max(...segmentCounts)).toBeLessThanOrEqual(24);
  });
});
