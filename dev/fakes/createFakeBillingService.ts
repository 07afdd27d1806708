import type { BillingService, Entitlement } from '../../src/services/billing/BillingService';
import { entitlementRecord } from '../../src/services/billing/billingSlice';
import { getProductId } from '../../src/services/billing/productId';
import { deriveEntitlement } from '../../src/services/billing/purchaseRules';
import type { Clock } from '../../src/services/clock/Clock';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { parseRecord, serializeRecord } from '../../src/services/storage/recordFormat';
import type { FakeSwitches } from './fakeSwitches';
import { simulateConnection } from './simulateConnection';

const PURCHASE_KEY = 'fakeStore/purchase';

/** The store account's purchase is kept in `storage`, so that it outlasts a restart. */
export function createFakeBillingService(
  switches: FakeSwitches,
  clock: Clock,
  storage: KeyValueStorage,
): BillingService {
  /** Until its first sale the account holds the app's stored entitlement, so it confirms a seeded one. */
  async function readPurchase(season: string): Promise<Entitlement | null> {
    const text = (await storage.getItem(PURCHASE_KEY)) ?? (await storage.getItem(entitlementRecord.key));
    const purchase = text === null ? null : parseRecord(text, entitlementRecord.schema);
    return purchase?.season === season ? { ...purchase, lastCheckedAt: clock.getNowMs() } : null;
  }

  function createPurchase(productId: string): Entitlement {
    const nowMs = clock.getNowMs();
    return deriveEntitlement(
      { purchaseId: PURCHASE_KEY, productId, state: 'purchased', purchasedAtMs: nowMs, isFinished: true },
      nowMs,
    ) as Entitlement;
  }

  async function savePurchase(purchase: Entitlement | null): Promise<Entitlement | null> {
    await storage.setItem(PURCHASE_KEY, serializeRecord(purchase));
    return purchase;
  }

  async function getEntitlement(season: string): Promise<Entitlement | null> {
    await simulateConnection(switches, 'store');
    const purchase = await readPurchase(season);
    switch (switches.storeAccount) {
      case 'unchanged':
        return purchase;
      case 'purchased':
        return purchase?.active ? purchase : savePurchase(createPurchase(getProductId(season)));
      case 'refunded':
        return savePurchase(purchase && { ...purchase, active: false });
      case 'empty':
        return savePurchase(null);
    }
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getProduct: async (season) => {
      await simulateConnection(switches, 'store');
      return { productId: getProductId(season), season, price: '€29.99' };
    },
    purchase: async (productId) => {
      await simulateConnection(switches, 'store');
      if (switches.purchase === 'hangs') return new Promise(() => undefined);
      if (switches.purchase !== 'succeeds') return { kind: switches.purchase };
      const entitlement = createPurchase(productId);
      await savePurchase(entitlement);
      switches.storeAccount = 'unchanged';
      return { kind: 'purchased', entitlement };
    },
    // A switch emits no event, so a change of `storeAccount` is reported at the next tick.
    subscribeToPurchaseUpdates: (listener) => {
      let reportedAccount = switches.storeAccount;
      return clock.subscribeToTicks(() => {
        if (switches.storeAccount === reportedAccount) return;
        reportedAccount = switches.storeAccount;
        listener();
      });
    },
  };
}
