import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredRecord } from '../storage/storedRecord';
import type { Entitlement } from './BillingService';

interface BillingState {
  entitlement: Entitlement | null;
}

const initialState: BillingState = { entitlement: null };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    setEntitlement(state, { payload }: PayloadAction<Entitlement | null>) {
      state.entitlement = payload;
    },
  },
});

export const { setEntitlement } = billingSlice.actions;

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
  createRestoreAction: setEntitlement,
};
