import {convertBrightnessToPercent, convertPercentToBrightness} from './brightness';

test.each([
  [0, 1],
  [25, 6],
  [50, 22],
  [75, 68],
  [100, 255],
])("%i percent is the setting %i on Android's own curve", (percent, brightness) => {
  expect(convertPercentToBrightness(percent, 255)).toBe(brightness);
});

test('every percentage from 5 reads back as itself on a 4095-step phone', () => {
  const percents = Array.from({length: 96}, (_, index) => index + 5);

  const readBack = percents.map(percent =>
    convertBrightnessToPercent(convertPercentToBrightness(percent, 4095), 4095),
  );

  expect(readBack).toEqual(percents);
});

test('a setting outside the range reads as 0 or 100 percent', () => {
  expect([0, 300].map(value => convertBrightnessToPercent(value, 255))).toEqual([0, 100]);
});
