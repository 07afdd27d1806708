import { formatExpiredTestData } from './fluidFacts';

it.each([
  ['2026-11-15', '2026-11-15', null],
  ['2026-11-15', '2026-11-16', 'Test data expired 15 Nov 2026'],
  [null, '2026-11-16', null],
])('formats the expiry date %s on %s as %s', (testExpiryDate, currentDate, expectedText) => {
  expect(formatExpiredTestData({ testExpiryDate }, currentDate)).toBe(expectedText);
});
