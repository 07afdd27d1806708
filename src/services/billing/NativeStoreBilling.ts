import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface StorePurchase {
  /** The StoreKit transaction ID or the Google Play purchase token. */
  purchaseId: string;
  productId: string;
  /** Only Google Play lists a pending purchase; only StoreKit lists a revoked or unverified one. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  purchasedAtMs: number;
  /** Finished in StoreKit, acknowledged in Google Play. */
  isFinished: boolean;
}

/** Implemented in ios/Wingclock/Billing and app.wingclock.billing. storeError.ts lists the rejection codes. */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Reads the store's on-device cache, so it can resolve with an empty list while offline. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Shows the payment sheet. Resolves with null if the store defers the purchase without a record of it. */
  launchPurchase(productId: string): Promise<StorePurchase | null>;
  finishPurchase(purchaseId: string): Promise<void>;
  syncPurchases(): Promise<void>;
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export const NativeStoreBilling = TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
