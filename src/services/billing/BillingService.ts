export interface Product {
  productId: string;
  season: string;
  /** Formatted by the store in the user's currency. */
  price: string;
}

export interface Entitlement {
  productId: string;
  season: string;
  /** false once the store has refunded or revoked the purchase. */
  active: boolean;
  /** Epoch milliseconds; one year after the store's purchase date. */
  expiresAt: number;
  /** Epoch milliseconds. */
  lastCheckedAt: number;
}

export type PurchaseOutcome =
  | { kind: 'purchased'; entitlement: Entitlement }
  | { kind: 'pending' }
  | { kind: 'cancelled' }
  | { kind: 'refused' };

/** Every method rejects when the store is unreachable. A null entitlement is the store's definite response. */
export interface BillingService {
  getProduct(season: string): Promise<Product>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Synchronises with the store account first, which can show a sign-in prompt. */
  restore(season: string): Promise<Entitlement | null>;
  getEntitlement(season: string): Promise<Entitlement | null>;
  /** Reports an approved pending purchase or a refund. Returns the unsubscribe function. */
  subscribeToPurchaseUpdates(listener: () => void): () => void;
}
