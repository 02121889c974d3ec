import {formatDuration} from './duration';

test.each([
  [-5, '0:00'],
  [84_900, '1:24'],
  [3_723_000, '1:02:03'],
])('%i ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
