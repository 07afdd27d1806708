import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredRecord } from '../storage/storedRecord';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { updateSettings } = settingsSlice.actions;

export const settingsRecord: StoredRecord<Settings> = {
  key: 'settings',
  label: 'settings',
  schema: settingsSchema,
  selectData: (state) => state.settings,
  createRestoreAction: updateSettings,
};
