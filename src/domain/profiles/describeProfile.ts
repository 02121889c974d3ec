import {listWeekdays} from '../calendar';
import {
  addMinutes,
  formatTime,
  getIsoWeekday,
  getTimeOfDay,
  getWeekdayName,
  MINUTE_MS,
  parseLocalDateTime,
} from '../localTime';
import {findProfile, type Profile, type ProfileSettings} from '../profile';
import {DAY_MINUTES, type Tie} from '../schedule';
import type {RingMode} from '../sound';
import type {SettingKey, SettingValues} from './settingValues';

const NO_BREAK_SPACE = '\u00A0';

export const RING_MODE_NAMES: Record<RingMode, string> = {
  ring: 'Ring',
  vibrate: 'Vibrate',
  silent: 'Silent',
};

export const DAY_PRESETS = [
  {name: 'Every day', days: [1, 2, 3, 4, 5, 6, 7]},
  {name: 'Weekdays', days: [1, 2, 3, 4, 5]},
  {name: 'Weekends', days: [6, 7]},
];

/** "Silent · 10% · DND on". DND off goes without saying beside other settings. */
export function describeProfile(profile: ProfileSettings): string {
  const {ringMode, brightness, dnd, rotation, themeId} = profile;
  const parts = [
    ringMode !== 'leave' && RING_MODE_NAMES[ringMode],
    brightness !== null && `${brightness}%`,
    (dnd === 'on' || (dnd === 'off' && ringMode === 'leave')) && `DND${NO_BREAK_SPACE}${dnd}`,
    rotation !== 'leave' && `Rotate${NO_BREAK_SPACE}${rotation}`,
    themeId !== null && 'Theme',
  ].filter(Boolean);
  return parts.join(`${NO_BREAK_SPACE}· `) || 'Changes nothing yet';
}

/** The value that `values` gives `setting`, such as "Silent", "10%" or "On". The theme has none. */
export function describeValue(setting: SettingKey, values: SettingValues): string | undefined {
  const {ringMode, brightness} = values;
  switch (setting) {
    case 'ringMode':
      return ringMode && RING_MODE_NAMES[ringMode];
    case 'brightness':
      return brightness && 'percent' in brightness ? `${brightness.percent}%` : undefined;
    case 'dnd':
    case 'rotation':
      return values[setting] ? 'On' : 'Off';
    case 'theme':
      return undefined;
  }
}

export function getShortWeekdayName(isoWeekday: number): string {
  return getWeekdayName(isoWeekday).slice(0, 3);
}

export function findDayPreset(days: readonly number[]) {
  return DAY_PRESETS.find(
    preset => preset.days.length === days.length && preset.days.every(day => days.includes(day)),
  );
}

/** "Weekdays" or "Mon, Wed, Sat" */
export function describeDays(days: readonly number[], firstWeekday: number): string {
  return (
    findDayPreset(days)?.name ??
    listWeekdays(firstWeekday)
      .filter(day => days.includes(day))
      .map(getShortWeekdayName)
      .join(', ')
  );
}

/** "45 min", "8 h 19 min" or "2 days 3 h" */
export function formatDuration(minuteCount: number): string {
  const dayCount = Math.floor(minuteCount / DAY_MINUTES);
  const hourCount = Math.floor((minuteCount % DAY_MINUTES) / 60);
  const parts = [
    dayCount > 0 && (dayCount === 1 ? '1 day' : `${dayCount} days`),
    hourCount > 0 && `${hourCount} h`,
    dayCount === 0 && minuteCount % 60 > 0 && `${minuteCount % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function countMinutesBetween(start: string, end: string): number {
  return (parseLocalDateTime(end).getTime() - parseLocalDateTime(start).getTime()) / MINUTE_MS;
}

/** "18:00" within the next 24 hours, and "Mon 9:00" beyond them. */
export function formatUpcomingTime(localDateTime: string, now: string, is24Hour: boolean): string {
  const time = formatTime(getTimeOfDay(localDateTime), is24Hour);
  const isWithinDay = localDateTime < addMinutes(now, DAY_MINUTES);
  return isWithinDay ? time : `${getShortWeekdayName(getIsoWeekday(localDateTime))} ${time}`;
}

export function describeTie(
  {rival, days, isWon}: Tie,
  storedProfiles: readonly Profile[],
  firstWeekday: number,
): string {
  const name = findProfile(storedProfiles, rival.profileId)?.name ?? 'Another profile';
  const dayText = findDayPreset(days)?.name.toLowerCase() ?? describeDays(days, firstWeekday);
  const winner = isWon ? 'This schedule' : 'That schedule';
  return `${name} starts at the same time (${dayText}). ${winner} is newer, so it wins.`;
}
