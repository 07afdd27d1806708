import NetInfo from '@react-native-community/netinfo';
import type { BillingService, Entitlement, Product, PurchaseOutcome } from './BillingService';
import { NativeStoreBilling, type StorePurchase } from './NativeStoreBilling';
import { getProductId } from './productId';
import { deriveEntitlement, findCurrentPurchase, shouldFinishPurchase } from './purchaseRules';
import { classifyStoreError } from './storeError';

/** A failure does not withhold the entitlement: the purchase stays unfinished and the next query retries. */
async function finishPurchases(purchases: StorePurchase[]): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter(shouldFinishPurchase)
      .map(({ purchaseId }) => NativeStoreBilling.finishPurchase(purchaseId)),
  );
}

/** Also finishes purchases completed while the app was closed, which Google Play refunds after three days. */
async function queryPurchase(productId: string): Promise<StorePurchase | null> {
  const purchases = await NativeStoreBilling.getPurchases();
  await finishPurchases(purchases);
  return findCurrentPurchase(purchases, productId);
}

/** Neither check suffices alone: the stores cache prices, and a connected network can lack internet access. */
async function assertStoreReachable(productId: string): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (!isConnected) {
    throw new Error('Store unreachable: the device has no network connection');
  }
  await NativeStoreBilling.getPrice(productId);
}

/** An offline store can respond from an empty cache, so null is returned only from a reachable one. */
async function queryConfirmedPurchase(productId: string): Promise<StorePurchase | null> {
  const purchase = await queryPurchase(productId);
  if (purchase) {
    return purchase;
  }
  await assertStoreReachable(productId);
  return queryPurchase(productId);
}

async function getProduct(season: string): Promise<Product> {
  const productId = getProductId(season);
  return { productId, season, price: await NativeStoreBilling.getPrice(productId) };
}

function subscribeToPurchaseUpdates(listener: () => void): () => void {
  const subscription = NativeStoreBilling.onPurchasesUpdated(listener);
  return () => subscription.remove();
}

export function createNativeBillingService(getNowMs: () => number): BillingService {
  async function getEntitlement(season: string): Promise<Entitlement | null> {
    const storePurchase = await queryConfirmedPurchase(getProductId(season));
    return storePurchase && deriveEntitlement(storePurchase, getNowMs());
  }

  async function restore(season: string): Promise<Entitlement | null> {
    try {
      await NativeStoreBilling.syncPurchases();
    } catch (error) {
      // After a dismissed sign-in prompt, the purchases already on the device still count.
      if (classifyStoreError(error) !== 'cancelled') {
        throw error;
      }
    }
    return getEntitlement(season);
  }

  /** Returns the outcome of an earlier purchase that is still pending or valid, or null. */
  async function findExistingOutcome(productId: string): Promise<PurchaseOutcome | null> {
    const storePurchase = await queryPurchase(productId);
    if (!storePurchase) {
      return null;
    }
    const nowMs = getNowMs();
    const entitlement = deriveEntitlement(storePurchase, nowMs);
    if (!entitlement) {
      return { kind: 'pending' };
    }
    return entitlement.active && nowMs < entitlement.expiresAt ? { kind: 'purchased', entitlement } : null;
  }

  async function launchPurchase(productId: string): Promise<PurchaseOutcome> {
    const storePurchase = await NativeStoreBilling.launchPurchase(productId);
    const entitlement = storePurchase && deriveEntitlement(storePurchase, getNowMs());
    if (!entitlement) {
      return { kind: 'pending' };
    }
    await finishPurchases([storePurchase]);
    return entitlement.active ? { kind: 'purchased', entitlement } : { kind: 'refused' };
  }

  async function purchase(productId: string): Promise<PurchaseOutcome> {
    try {
      // The App Store charges again for a non-renewing subscription that the account already owns.
      return (await findExistingOutcome(productId)) ?? (await launchPurchase(productId));
    } catch (error) {
      const errorKind = classifyStoreError(error);
      if (errorKind === 'unavailable') {
        throw error;
      }
      if (errorKind === 'alreadyOwned') {
        // Google Play refreshes its cache with this error, so a second query finds the purchase.
        return (await findExistingOutcome(productId)) ?? { kind: 'refused' };
      }
      return { kind: errorKind };
    }
  }

  return { getProduct, purchase, restore, getEntitlement, subscribeToPurchaseUpdates };
}
