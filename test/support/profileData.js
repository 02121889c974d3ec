import {LEAVE_ALL} from '../../src/domain/profile';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

let createdCount = 0;

/** Each schedule is created later than the one before it. */
export function createSchedule(profileId, startTime, fields) {
  createdCount += 1;
  return {
    id: `schedule-${createdCount}`,
    profileId,
    startTime,
    days: EVERY_DAY,
    enabled: true,
    createdAt: new Date(createdCount).toISOString(),
    ...fields,
  };
}

/** A profile with the id `reading` that leaves every setting which `fields` lacks. */
export function createProfile(fields) {
  return {
    ...LEAVE_ALL,
    id: 'reading',
    name: 'Reading',
    builtIn: false,
    icon: 'book-open',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function getPhoneSettings(phone) {
  const {brightness, isAdaptive, isAutoRotate} = phone.display.getState();
  return {
    ringMode: phone.audio.getState().ringMode,
    isDndOn: phone.dnd.getState().isOn,
    brightness,
    isAdaptive,
    isAutoRotate,
  };
}
