/** In the order of `listProfiles`. Each has at least 7:1 contrast with `ON_TIMELINE_COLOR`. */
const TIMELINE_COLORS = [
  '#7FD4AB',
  '#F5B544',
  '#929DF7',
  '#F590B4',
  '#6CC9EA',
  '#C9A2F2',
  '#F79A6B',
  '#BCD65F',
] as const;

export const ON_TIMELINE_COLOR = '#111113';

export function getTimelineColor(profileIndex: number): string {
  return TIMELINE_COLORS[profileIndex % TIMELINE_COLORS.length] ?? TIMELINE_COLORS[0];
}
