import { isObservationOld, resolveObservationTime } from './observationTime';

describe('resolveObservationTime', () => {
  it.each([
    ['on the same day', '091120', '2027-01-09T11:35Z', '2027-01-09T11:20Z'],
    ['across a year end', '312350', '2027-01-01T00:10Z', '2026-12-31T23:50Z'],
    ['across the end of February', '282350', '2027-03-01T00:10Z', '2027-02-28T23:50Z'],
    ['before a month without that day', '301200', '2027-03-01T00:10Z', '2027-01-30T12:00Z'],
    ['issued minutes before a month starts', '010000', '2027-01-31T23:55Z', '2027-02-01T00:00Z'],
    ['in the previous month when it is hours ahead', '091500', '2027-01-09T11:35Z', '2026-12-09T15:00Z'],
  ])('resolves a time %s', (_title, timeGroup, now, expected) => {
    expect(resolveObservationTime(timeGroup, new Date(now))).toEqual(new Date(expected));
  });

  it.each(['001200', '321200', '092400', '091160'])('returns null for %s', (timeGroup) => {
    expect(resolveObservationTime(timeGroup, new Date('2027-01-09T11:35Z'))).toBeNull();
  });
});

describe('isObservationOld', () => {
  it.each([
    ['2027-01-01T00:50Z', false],
    ['2027-01-01T00:51Z', true],
  ])('for an observation of 23:50 at %s returns %s', (now, expected) => {
    expect(isObservationOld(new Date('2026-12-31T23:50Z'), Date.parse(now))).toBe(expected);
  });
});
