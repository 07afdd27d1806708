type StoreErrorKind = 'cancelled' | 'refused' | 'alreadyOwned' | 'unavailable';

/** A `play.` code ends in the BillingResponseCode; a `storeKit.` code ends in the Swift error case. */
const ERROR_KIND_BY_CODE = new Map<unknown, StoreErrorKind>([
  ['play.1', 'cancelled'], // USER_CANCELED
  ['play.3', 'refused'], // BILLING_UNAVAILABLE, which includes a declined payment
  ['play.4', 'refused'], // ITEM_UNAVAILABLE
  ['play.7', 'alreadyOwned'], // ITEM_ALREADY_OWNED
  ['storeKit.userCancelled', 'cancelled'],
  ['storeKit.purchaseError', 'refused'],
  ['storeKit.notAvailableInStorefront', 'refused'],
]);

/** An error with any other code is no definite response from the store, so it counts as 'unavailable'. */
export function classifyStoreError(error: unknown): StoreErrorKind {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return ERROR_KIND_BY_CODE.get(code) ?? 'unavailable';
}
