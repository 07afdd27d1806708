import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outcome of reconciling the current alert plan. Setting 'pending' requests a reconciliation. */
export type AlertStatus = 'pending' | 'set' | 'inexact' | 'denied' | 'failed';

const initialState: { status: AlertStatus } = { status: 'pending' };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    setAlertStatus(state, { payload }: PayloadAction<AlertStatus>) {
      state.status = payload;
    },
  },
});

export const { setAlertStatus } = alertsSlice.actions;
