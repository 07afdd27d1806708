const PRODUCT_ID_PREFIX = 'app.wingclock.season.';

/** "2026-2027" becomes "app.wingclock.season.2026_2027"; Google Play allows no hyphen in a product ID. */
export function getProductId(season: string): string {
  return PRODUCT_ID_PREFIX + season.replace('-', '_');
}

export function getProductSeason(productId: string): string {
  return productId.slice(PRODUCT_ID_PREFIX.length).replace('_', '-');
}
