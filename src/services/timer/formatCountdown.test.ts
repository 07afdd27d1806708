import { formatCountdown } from './formatCountdown';

it.each([
  [43_200, '12:00:00'],
  [3600, '1:00:00'],
  [3599, '59:59'],
  [60, '01:00'],
  [0, '00:00'],
  [-1, '+00:01'],
  [-3790, '+1:03:10'],
])('formats %i seconds remaining as %s', (remainingSeconds, expected) => {
  expect(formatCountdown(remainingSeconds * 1000)).toBe(expected);
});
