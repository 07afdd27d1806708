import { nanoid } from '@reduxjs/toolkit';

import { applyTimeout } from '../async/applyTimeout';
import { MINUTE_MS, SECOND_MS } from '../clock/Clock';
import type { AppThunk } from '../store/createAppStore';
import { selectSubscriptionSeason } from './billingSelectors';
import type { Product } from './BillingService';
import {
  applyStoreResponse,
  finishStoreRequest,
  startRefresh,
  startStoreRequest,
  type StoreOutcome,
  type StoreRequest,
} from './billingSlice';
import { isSeasonUnlocked } from './isSeasonUnlocked';

export const PRODUCT_TIMEOUT_MS = 10 * SECOND_MS;
/** Includes the user's time in the store's payment or sign-in sheet. */
export const STORE_REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Resolves to null when the store gives no response. */
export function loadProduct(season: string): AppThunk<Promise<Product | null>> {
  return (_dispatch, _getState, { billing }) =>
    applyTimeout(billing.getProduct(season), PRODUCT_TIMEOUT_MS).catch(() => null);
}

/** Without a response from the store, the stored entitlement stays valid until its `expiresAt`. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const season = selectSubscriptionSeason(getState());
    const refreshId = nanoid();
    dispatch(startRefresh(refreshId));
    const [response] = await Promise.allSettled([billing.getEntitlement(season)]);
    if (response.status === 'fulfilled' && getState().billing.refreshId === refreshId) {
      dispatch(applyStoreResponse({ season, entitlement: response.value }));
    }
  };
}

/** The timeout ends only the wait: `sendRequest` continues, and still applies a late response. */
function trackStoreRequest(
  request: StoreRequest,
  sendRequest: AppThunk<Promise<StoreOutcome>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().billing.request !== null) return;
    dispatch(startStoreRequest(request));
    try {
      dispatch(finishStoreRequest(await applyTimeout(dispatch(sendRequest), STORE_REQUEST_TIMEOUT_MS)));
    } catch {
      dispatch(finishStoreRequest('unavailable'));
    }
  };
}

export function purchaseProduct({ productId, season }: Product): AppThunk<Promise<void>> {
  return trackStoreRequest('purchase', async (dispatch, _getState, { billing }) => {
    const outcome = await billing.purchase(productId);
    if (outcome.kind === 'purchased')
      dispatch(applyStoreResponse({ season, entitlement: outcome.entitlement }));
    return outcome.kind;
  });
}

export function restorePurchase(season: string): AppThunk<Promise<void>> {
  return trackStoreRequest('restore', async (dispatch, _getState, { billing, clock }) => {
    const entitlement = await billing.restore(season);
    dispatch(applyStoreResponse({ season, entitlement }));
    return isSeasonUnlocked(entitlement, season, clock.getNowMs()) ? 'restored' : 'notFound';
  });
}
