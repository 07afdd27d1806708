import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RecordAddress {
  key: string;
  /** The record's content in the user's words, for example "settings". */
  label: string;
}

export interface RecordWrite extends RecordAddress {
  /** null removes the record. */
  text: string | null;
}

interface StorageState {
  /** Keys whose stored value failed to load and has no backup yet. */
  protectedKeys: string[];
  /** Labels of unreadable records, until the user dismisses the notice. */
  unreadableLabels: string[];
  failedWritesByKey: Record<string, RecordWrite>;
}

const initialState: StorageState = { protectedKeys: [], unreadableLabels: [], failedWritesByKey: {} };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    markRecordUnreadable(state, { payload }: PayloadAction<RecordAddress>) {
      state.protectedKeys.push(payload.key);
      if (!state.unreadableLabels.includes(payload.label)) state.unreadableLabels.push(payload.label);
    },
    unprotectKey(state, { payload }: PayloadAction<string>) {
      state.protectedKeys = state.protectedKeys.filter((key) => key !== payload);
    },
    dismissUnreadableNotice(state) {
      state.unreadableLabels = [];
    },
    markWriteFailed(state, { payload }: PayloadAction<RecordWrite>) {
      state.failedWritesByKey[payload.key] = payload;
    },
    clearFailedWrite(state, { payload }: PayloadAction<string>) {
      Reflect.deleteProperty(state.failedWritesByKey, payload);
    },
  },
});

export const {
  markRecordUnreadable,
  unprotectKey,
  dismissUnreadableNotice,
  markWriteFailed,
  clearFailedWrite,
} = storageSlice.actions;
