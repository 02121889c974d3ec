import {findDominantColor} from './findDominantColor';

const createPixels = (argb, count) => Array(count).fill(argb);

test('returns the color that covers the most pixels', () => {
  const pixels = [...createPixels(0xffcc0000, 10), ...createPixels(0xff0033aa, 30)];

  expect(findDominantColor(pixels)).toBe('#0033AA');
});

test("reads Android's signed integers", () => {
  expect(findDominantColor(createPixels(0xff0033aa - 2 ** 32, 4))).toBe('#0033AA');
});

test('ignores transparent pixels', () => {
  expect(findDominantColor([...createPixels(0, 30), 0xffcc0000])).toBe('#CC0000');
});

test('returns gray for a fully transparent image', () => {
  expect(findDominantColor(createPixels(0, 4))).toBe('#808080');
});
