import { isNewerEdition } from './isNewerEdition';

it.each([
  ['2026-2027', '2026-08-12', true],
  ['2026-2027', '2026-08-11', false],
  ['2026-2027', '2026-08-10', false],
  ['2027-2028', '2027-08-01', true],
  ['2025-2026', '2026-09-01', false],
])('for season %s published on %s returns %s', (season, publishedAt, expected) => {
  expect(isNewerEdition({ season, publishedAt }, { season: '2026-2027', publishedAt: '2026-08-11' })).toBe(
    expected,
  );
});
