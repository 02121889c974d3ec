/** Rounds `value` and limits it to the range 0 to 100. */
export function toPercent(value: number): number {
  return Math.min(100, Math.max(0, Math.round(value)));
}
