import { isSeasonUnlocked } from './isSeasonUnlocked';

const ENTITLEMENT = {
  productId: 'product',
  season: '2026-2027',
  active: true,
  expiresAt: 1000,
  lastCheckedAt: 0,
};

it.each([
  ['its season before expiresAt', ENTITLEMENT, '2026-2027', 999, true],
  ['its season at expiresAt', ENTITLEMENT, '2026-2027', 1000, false],
  ['an earlier season', ENTITLEMENT, '2025-2026', 0, true],
  ['a later season', ENTITLEMENT, '2027-2028', 0, false],
  ['its season after a refund', { ...ENTITLEMENT, active: false }, '2026-2027', 0, false],
  ['a season without an entitlement', null, '2026-2027', 0, false],
])('returns whether it unlocks %s', (_description, entitlement, season, nowMs, expected) => {
  expect(isSeasonUnlocked(entitlement, season, nowMs)).toBe(expected);
});
