import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredRecord } from '../storage/storedRecord';
import { DEFAULT_SETTINGS, settingsSchema, type AlertLevel, type Settings } from './settings';

type AlertSignalsChange = { level: AlertLevel } & Partial<Settings['alertSignals'][AlertLevel]>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
    updateAlertSignals(state, { payload: { level, ...signals } }: PayloadAction<AlertSignalsChange>) {
      Object.assign(state.alertSignals[level], signals);
    },
  },
});

export const { updateSettings, updateAlertSignals } = settingsSlice.actions;

export const settingsRecord: StoredRecord<Settings> = {
  key: 'settings',
  label: 'settings',
  schema: settingsSchema,
  selectData: (state) => state.settings,
  createRestoreAction: updateSettings,
};
