import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FluidSelection } from '../holdover/holdoverTypes';
import type { StoredRecord } from '../storage/storedRecord';
import { fluidSelectionSchema } from './fluidSelection';

const fluidsStateSchema = z.object({
  selection: fluidSelectionSchema.nullable(),
  favouriteIds: z.array(z.string()),
});
type FluidsState = z.infer<typeof fluidsStateSchema>;

const initialState: FluidsState = { selection: null, favouriteIds: [] };

export const fluidsSlice = createSlice({
  name: 'fluids',
  initialState,
  reducers: {
    restoreFluids: (_state, { payload }: PayloadAction<FluidsState>) => payload,
    setFluidSelection(state, { payload }: PayloadAction<FluidSelection>) {
      state.selection = payload;
    },
    toggleFavouriteFluid(state, { payload: fluidId }: PayloadAction<string>) {
      state.favouriteIds = state.favouriteIds.includes(fluidId)
        ? state.favouriteIds.filter((favouriteId) => favouriteId !== fluidId)
        : [...state.favouriteIds, fluidId];
    },
  },
});

export const { setFluidSelection, toggleFavouriteFluid } = fluidsSlice.actions;

export const fluidsRecord: StoredRecord<FluidsState> = {
  key: 'fluids',
  label: 'fluid and favourites',
  schema: fluidsStateSchema,
  selectData: (state) => state.fluids,
  createRestoreAction: fluidsSlice.actions.restoreFluids,
};
