import moment from 'moment';
import type { Entitlement } from './BillingService';
import type { StorePurchase } from './NativeStoreBilling';
import { getProductSeason } from './productId';

/** A state takes precedence over those after it: a purchase made after a refund is valid. */
const STATE_PRECEDENCE: StorePurchase['state'][] = ['purchased', 'unverified', 'pending', 'revoked'];

/** Returns the purchase that determines access to `productId`: by state precedence, then the latest. */
export function findCurrentPurchase(purchases: StorePurchase[], productId: string): StorePurchase | null {
  const [currentPurchase] = purchases
    .filter((purchase) => purchase.productId === productId)
    .sort(
      (first, second) =>
        STATE_PRECEDENCE.indexOf(first.state) - STATE_PRECEDENCE.indexOf(second.state) ||
        second.purchasedAtMs - first.purchasedAtMs,
    );
  return currentPurchase ?? null;
}

/** Google Play rejects acknowledging a pending purchase. StoreKit redelivers an unverified one until finished. */
export function shouldFinishPurchase({ state, isFinished }: StorePurchase): boolean {
  return !isFinished && (state === 'purchased' || state === 'revoked');
}

/** Returns null for a pending purchase. Throws for an unverified one, which must neither grant nor revoke. */
export function deriveEntitlement(purchase: StorePurchase, nowMs: number): Entitlement | null {
  if (purchase.state === 'unverified') {
    throw new Error(`Signature verification failed for the purchase of ${purchase.productId}`);
  }
  if (purchase.state === 'pending') {
    return null;
  }
  return {
    productId: purchase.productId,
    season: getProductSeason(purchase.productId),
    active: purchase.state === 'purchased',
    expiresAt: moment.utc(purchase.purchasedAtMs).add(1, 'year').valueOf(),
    lastCheckedAt: nowMs,
  };
}
