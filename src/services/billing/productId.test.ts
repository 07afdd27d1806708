import { getProductId, getProductSeason } from './productId';

it('derives the product ID from the season', () => {
  expect(getProductId('2026-2027')).toBe('app.wingclock.season.2026_2027');
});

it('derives the season from the product ID', () => {
  expect(getProductSeason('app.wingclock.season.2027_2028')).toBe('2027-2028');
});
