import { HOUR_MS, MINUTE_MS } from './Clock';
import { formatAge, formatClockTime, formatDayAndTime } from './formatTime';

it('truncates the seconds of a clock time', () => {
  expect(formatClockTime(Date.parse('2027-01-09T06:07:59Z'))).toBe('06:07');
});

it('applies the UTC offset to the day', () => {
  expect(formatDayAndTime(Date.parse('2027-01-01T02:00:00Z'), -210)).toBe('31 Dec 22:30');
});

it.each([
  [-MINUTE_MS, '0 min'],
  [59 * MINUTE_MS, '59 min'],
  [HOUR_MS, '1 h'],
  [485 * MINUTE_MS, '8 h 5 min'],
  [48 * HOUR_MS, '2 days'],
])('formats an age of %d ms as %s', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
