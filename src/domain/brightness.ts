// Android's own slider maps its position to the setting with the hybrid log-gamma curve, whose
// output runs from 0 to 12. Using the same curve makes 50% here look like 50% there.
const HLG_A = 0.17883277;
const HLG_B = 0.28466892;
const HLG_C = 0.55991073;
const HLG_MAX = 12;

/** 0 turns some screens off, so it is never written. */
const MIN_BRIGHTNESS = 1;

export function convertPercentToBrightness(percent: number, maxBrightness: number): number {
  const position = percent / 100;
  const level = position <= 0.5 ? 4 * position ** 2 : Math.exp((position - HLG_C) / HLG_A) + HLG_B;
  return Math.round(MIN_BRIGHTNESS + ((maxBrightness - MIN_BRIGHTNESS) * level) / HLG_MAX);
}

export function convertBrightnessToPercent(brightness: number, maxBrightness: number): number {
  const fraction = (brightness - MIN_BRIGHTNESS) / (maxBrightness - MIN_BRIGHTNESS);
  const level = HLG_MAX * Math.min(Math.max(fraction, 0), 1);
  const position = level <= 1 ? Math.sqrt(level) / 2 : HLG_A * Math.log(level - HLG_B) + HLG_C;
  return Math.round(position * 100);
}
