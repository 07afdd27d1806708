import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import type { StoredRecord } from '../storage/storedRecord';
import type { Entitlement, PurchaseOutcome } from './BillingService';

export type StoreRequest = 'purchase' | 'restore';
export type StoreOutcome = PurchaseOutcome['kind'] | 'restored' | 'notFound' | 'unavailable';

interface BillingState {
  entitlement: Entitlement | null;
  /** The request that the user is waiting for. */
  request: StoreRequest | null;
  /** The outcome of the user's last request. */
  outcome: StoreOutcome | null;
  /** The only refresh whose response still applies. A later refresh or response supersedes it. */
  refreshId: string | null;
}

interface StoreResponse {
  season: string;
  /** null: the store lists no purchase of `season`. */
  entitlement: Entitlement | null;
}

const initialState: BillingState = { entitlement: null, request: null, outcome: null, refreshId: null };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    setEntitlement(state, { payload }: PayloadAction<Entitlement | null>) {
      state.entitlement = payload;
    },
    applyStoreResponse(state, { payload: { season, entitlement } }: PayloadAction<StoreResponse>) {
      state.refreshId = null;
      const previous = state.entitlement;
      const next = entitlement ?? (previous?.season === season ? { ...previous, active: false } : previous);
      // An approval, a late purchase or a refund makes the earlier outcome obsolete.
      if (next?.active !== previous?.active || next?.expiresAt !== previous?.expiresAt) state.outcome = null;
      if (!shallowEqual(next, previous)) state.entitlement = next;
    },
    startRefresh(state, { payload: refreshId }: PayloadAction<string>) {
      state.refreshId = refreshId;
    },
    startStoreRequest(state, { payload }: PayloadAction<StoreRequest>) {
      state.request = payload;
      state.outcome = null;
    },
    finishStoreRequest(state, { payload }: PayloadAction<StoreOutcome>) {
      state.request = null;
      state.outcome = payload;
    },
    /** A pending purchase stays visible until the store decides. */
    dismissStoreOutcome(state) {
      if (state.outcome !== 'pending') state.outcome = null;
    },
  },
});

export const {
  applyStoreResponse,
  startRefresh,
  startStoreRequest,
  finishStoreRequest,
  dismissStoreOutcome,
} = billingSlice.actions;

export const entitlementRecord: StoredRecord<Entitlement | null> = {
  key: 'entitlement',
  label: 'subscription',
  schema: z
    .object({
      productId: z.string(),
      season: z.string(),
      active: z.boolean(),
      expiresAt: z.number(),
      lastCheckedAt: z.number(),
    })
    .nullable(),
  selectData: (state) => state.billing.entitlement,
  createRestoreAction: billingSlice.actions.setEntitlement,
};
