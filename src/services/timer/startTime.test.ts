import { findStartTimeError, resolveClockTime } from './startTime';

function createZone(changeAt: string, offsetBefore: number, offsetAfter: number) {
  return (timeMs: number) => (timeMs < Date.parse(changeAt) ? offsetBefore : offsetAfter);
}

const SPRING_ZONE = createZone('2027-03-28T01:00Z', 60, 120);
const AUTUMN_ZONE = createZone('2026-10-25T01:00Z', 120, 60);

describe('resolveClockTime', () => {
  it.each([
    ['the current minute', '05:12', '2027-01-09T05:12:40Z', () => 0, '2027-01-09T05:12Z'],
    ['a time before midnight', '23:55', '2027-01-09T00:05Z', () => 0, '2027-01-08T23:55Z'],
    ['a time just after the coming midnight', '00:02', '2027-01-08T23:58Z', () => 0, '2027-01-09T00:02Z'],
    ['a time before local midnight at UTC−9', '23:55', '2027-01-09T09:05Z', () => -540, '2027-01-09T08:55Z'],
    ['a time before the clocks went forward', '01:55', '2027-03-28T01:05Z', SPRING_ZONE, '2027-03-28T00:55Z'],
    ['a time before the clocks went back', '02:55', '2026-10-25T01:05Z', AUTUMN_ZONE, '2026-10-25T00:55Z'],
    ['a time that occurred twice', '02:03', '2026-10-25T01:05Z', AUTUMN_ZONE, '2026-10-25T01:03Z'],
  ])('resolves %s', (_case, time, now, getUtcOffsetMinutes, expected) => {
    const [hours, minutes] = time.split(':').map(Number);

    expect(resolveClockTime(hours * 60 + minutes, Date.parse(now), getUtcOffsetMinutes)).toBe(
      Date.parse(expected),
    );
  });
});

describe('findStartTimeError', () => {
  it.each([
    [1, 'That time is in the future.'],
    [0, null],
    [-3_600_000, null],
    [-3_600_001, 'That is more than 60 minutes ago.'],
  ])('for a start %i ms from now returns %j', (startAt, expected) => {
    expect(findStartTimeError(startAt, 0, null)).toBe(expected);
  });
});
