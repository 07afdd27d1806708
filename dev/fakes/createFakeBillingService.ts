import type { BillingService } from '../../src/services/billing/BillingService';

export function createFakeBillingService(): BillingService {
  const rejectRequest = (): Promise<never> => Promise.reject(new Error('Simulated unreachable store'));
  return {
    getProduct: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getEntitlement: rejectRequest,
    subscribeToPurchaseUpdates: () => () => undefined,
  };
}
