import type { Action } from '@reduxjs/toolkit';
import type { z } from 'zod';

import type { AppStore, AppThunk, RootState } from '../store/createAppStore';
import { parseRecord, serializeRecord } from './recordFormat';
import { markRecordUnreadable, type RecordAddress } from './storageSlice';
import { writeRecord } from './storageThunks';

/** A part of the Redux state that is loaded at launch and saved whenever it changes. */
export interface StoredRecord<Data> extends RecordAddress {
  schema: z.ZodType<Data>;
  selectData(state: RootState): Data;
  createRestoreAction(data: Data): Action;
}

/** Never rejects: an unreadable record leaves its defaults in place and is reported to the user. */
export function loadRecord(record: StoredRecord<unknown>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      const text = await storage.getItem(record.key);
      if (text !== null) dispatch(record.createRestoreAction(parseRecord(text, record.schema)));
    } catch {
      dispatch(markRecordUnreadable({ key: record.key, label: record.label }));
    }
  };
}

/** Returns the unsubscribe function. */
export function saveRecordOnChange(store: AppStore, record: StoredRecord<unknown>): () => void {
  let savedData = record.selectData(store.getState());
  return store.subscribe(() => {
    const data = record.selectData(store.getState());
    if (data === savedData) return;
    savedData = data;
    store.dispatch(writeRecord({ key: record.key, label: record.label, text: serializeRecord(data) }));
  });
}
