import type { Action } from '@reduxjs/toolkit';
import type { z } from 'zod';

import type { AppThunk, RootState } from '../store/createAppStore';
import { parseRecord, serializeRecord } from './recordFormat';
import { markRecordUnreadable } from './storageSlice';
import { writeRecord } from './storageThunks';

/** A list without a size limit. Each item has its own key, so no value nears Android's 2 MB limit. */
export interface StoredCollection<Item extends { id: string }> {
  /** For example "log/". */
  keyPrefix: string;
  /** The items in the user's words, for example "log entries". */
  label: string;
  schema: z.ZodType<Item>;
}

/** The JavaScript thread is free between two batches. */
const BATCH_SIZE = 50;

/** Skips and reports an unreadable item. Rejects when the storage itself fails. The order is unspecified. */
function loadCollection<Item extends { id: string }>({
  keyPrefix,
  label,
  schema,
}: StoredCollection<Item>): AppThunk<Promise<Item[]>> {
  return async (dispatch, _getState, { storage }) => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const items: Item[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += BATCH_SIZE) {
      const textsByKey = await storage.getMany(keys.slice(startIndex, startIndex + BATCH_SIZE));
      for (const [key, text] of Object.entries(textsByKey)) {
        try {
          // Immer skips a frozen item. It would otherwise freeze every nested object in one long task.
          if (text !== null) items.push(Object.freeze(parseRecord(text, schema)));
        } catch {
          dispatch(markRecordUnreadable({ key, label }));
        }
      }
    }
    return items;
  };
}

export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'failed';

interface LoadOptions<Item> {
  selectStatus(state: RootState): LoadStatus;
  createStatusAction(status: 'loading' | 'failed'): Action;
  /** Its reducer must set the status to 'loaded'. */
  createLoadedAction(items: Item[]): Action;
}

/** Loads `collection` into its slice, unless it is loading or loaded. A failed load can be repeated. */
export function loadCollectionOnce<Item extends { id: string }>(
  collection: StoredCollection<Item>,
  { selectStatus, createStatusAction, createLoadedAction }: LoadOptions<Item>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectStatus(getState());
    if (status === 'loading' || status === 'loaded') return;

    dispatch(createStatusAction('loading'));
    try {
      dispatch(createLoadedAction(await dispatch(loadCollection(collection))));
    } catch {
      dispatch(createStatusAction('failed'));
    }
  };
}

export function saveCollectionItem<Item extends { id: string }>(
  { keyPrefix, label }: StoredCollection<Item>,
  item: Item,
): AppThunk<Promise<boolean>> {
  return writeRecord({ key: keyPrefix + item.id, label, text: serializeRecord(item) });
}

export function removeCollectionItem<Item extends { id: string }>(
  { keyPrefix, label }: StoredCollection<Item>,
  itemId: string,
): AppThunk<Promise<boolean>> {
  return writeRecord({ key: keyPrefix + itemId, label, text: null });
}
