import { formatReportAge, getFreshness } from './reportAge';

describe('the age of a report', () => {
  const validity = {
    observedAt: Date.parse('2026-12-31T23:40Z'),
    expiresAt: Date.parse('2027-01-01T07:40Z'),
  };

  it('is counted across New Year', () => {
    expect(formatReportAge(validity, Date.parse('2027-01-01T00:14Z'))).toBe('34 min old');
  });

  it.each([
    ['current', '2027-01-01T07:39Z'],
    ['expired', '2027-01-01T07:40Z'],
    ['future', '2026-12-31T22:00Z'],
  ])('is %s at %s', (expected, now) => {
    expect(getFreshness(validity, Date.parse(now))).toBe(expected);
  });
});
