import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadStatus } from '../../storage/storedCollection';
import type { SavedDecode } from './savedDecode';

interface DecodeHistoryState {
  loadStatus: LoadStatus;
  /** Newest first. Reducers read it through `current`, which creates no draft for each of its items. */
  decodes: SavedDecode[];
  openDecode: SavedDecode | null;
  /** Runways of `openDecode` shown in the opposite direction. A list row loses its own state off screen. */
  reversedRunwayKeys: string[];
}

const initialState: DecodeHistoryState = {
  loadStatus: 'idle',
  decodes: [],
  openDecode: null,
  reversedRunwayKeys: [],
};

function mergeDecodes(preferredDecodes: SavedDecode[], otherDecodes: SavedDecode[]): SavedDecode[] {
  const preferredIds = new Set(preferredDecodes.map(({ id }) => id));
  return [...preferredDecodes, ...otherDecodes.filter(({ id }) => !preferredIds.has(id))].sort(
    (first, second) => second.savedAt - first.savedAt,
  );
}

export const decodeHistorySlice = createSlice({
  name: 'decodeHistory',
  initialState,
  reducers: {
    setLoadStatus(state, { payload }: PayloadAction<'loading' | 'failed'>) {
      state.loadStatus = payload;
    },
    receiveStoredDecodes(state, { payload }: PayloadAction<SavedDecode[]>) {
      state.decodes = mergeDecodes(current(state).decodes, payload);
      state.loadStatus = 'loaded';
    },
    upsertDecode(state, { payload }: PayloadAction<SavedDecode>) {
      state.decodes = mergeDecodes([payload], current(state).decodes);
    },
    removeDecode(state, { payload }: PayloadAction<string>) {
      state.decodes = current(state).decodes.filter(({ id }) => id !== payload);
      if (state.openDecode?.id === payload) state.openDecode = null;
    },
    setOpenDecode(state, { payload }: PayloadAction<SavedDecode | null>) {
      state.openDecode = payload;
      state.reversedRunwayKeys = [];
    },
    setRunwayDirection(state, { payload }: PayloadAction<{ runwayKey: string; isReversed: boolean }>) {
      state.reversedRunwayKeys = state.reversedRunwayKeys.filter((key) => key !== payload.runwayKey);
      if (payload.isReversed) state.reversedRunwayKeys.push(payload.runwayKey);
    },
  },
});

export const {
  setLoadStatus,
  receiveStoredDecodes,
  upsertDecode,
  removeDecode,
  setOpenDecode,
  setRunwayDirection,
} = decodeHistorySlice.actions;
