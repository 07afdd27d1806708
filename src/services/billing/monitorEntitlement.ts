import { subscribeIfAvailable } from '../async/subscribeIfAvailable';
import type { Services } from '../Services';
import type { AppStore } from '../store/createAppStore';
import { refreshEntitlement } from './billingThunks';

/** Queries the store at launch, on each return to the foreground, and when it reports a changed purchase. */
export function monitorEntitlement(store: AppStore, { billing, lifecycle }: Services): () => void {
  function requestRefresh(): void {
    store.dispatch(refreshEntitlement());
  }

  const unsubscribeFromPurchases = subscribeIfAvailable(() =>
    billing.subscribeToPurchaseUpdates(requestRefresh),
  );
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(requestRefresh);
  requestRefresh();
  return () => {
    unsubscribeFromPurchases();
    unsubscribeFromForeground();
  };
}
