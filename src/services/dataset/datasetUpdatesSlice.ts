import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredRecord } from '../storage/storedRecord';
import type { DatasetFile } from './datasetFile';
import { validateDatasetFile } from './validateDatasetFile';
import type { Publisher } from './vocabulary';

/** One stored value holds both files, so that downloading and activating are each one atomic write. */
export interface DatasetUpdates {
  activeFile: DatasetFile | null;
  /** Downloaded, and waiting until no timer is running. */
  pendingFile: DatasetFile | null;
}

const NO_UPDATES: DatasetUpdates = { activeFile: null, pendingFile: null };
const initialState: Record<Publisher, DatasetUpdates> = { FAA: NO_UPDATES, TC: NO_UPDATES };

export const datasetUpdatesSlice = createSlice({
  name: 'datasetUpdates',
  initialState,
  reducers: {
    setDatasetUpdates(state, { payload }: PayloadAction<{ publisher: Publisher; updates: DatasetUpdates }>) {
      state[payload.publisher] = payload.updates;
    },
  },
});

export const { setDatasetUpdates } = datasetUpdatesSlice.actions;

export function isValidFileOf(publisher: Publisher, value: unknown): value is DatasetFile {
  const validation = validateDatasetFile(value);
  return validation.kind === 'valid' && validation.file.edition.publisher === publisher;
}

function createUpdatesRecord(publisher: Publisher): StoredRecord<DatasetUpdates> {
  const fileSchema = z.custom<DatasetFile>((value) => isValidFileOf(publisher, value)).nullable();
  return {
    key: `datasetUpdates/${publisher}`,
    label: 'guidelines',
    schema: z.object({ activeFile: fileSchema, pendingFile: fileSchema }),
    selectData: (state) => state.datasetUpdates[publisher],
    createRestoreAction: (updates) => setDatasetUpdates({ publisher, updates }),
  };
}

/** Loaded at launch, but saved by the thunks, because a download is used only after it has been stored. */
export const DATASET_UPDATE_RECORDS = { FAA: createUpdatesRecord('FAA'), TC: createUpdatesRecord('TC') };
