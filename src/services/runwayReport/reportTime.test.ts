import { parseYearlessTime } from './reportTime';

describe('parseYearlessTime', () => {
  it.each([
    ['the previous year just after New Year', '12312350', '2027-01-01T00:10Z', '2026-12-31T23:50Z'],
    ['the next year when the clock is slightly behind', '01010005', '2026-12-31T23:58Z', '2027-01-01T00:05Z'],
    ['the past for a date weeks ahead', '02170135', '2027-01-09T05:30Z', '2026-02-17T01:35Z'],
    ['the last leap year for 29 February', '02291200', '2027-01-09T05:30Z', '2024-02-29T12:00Z'],
  ])('chooses %s', (_, digits, now, expected) => {
    expect(parseYearlessTime(digits, Date.parse(now))).toBe(Date.parse(expected));
  });

  it.each(['13010000', '00100000', '02300000', '01002300', '01012500', '01010060', '0101000'])(
    'returns null for %s',
    (digits) => {
      expect(parseYearlessTime(digits, Date.parse('2027-01-09T05:30Z'))).toBeNull();
    },
  );
});
