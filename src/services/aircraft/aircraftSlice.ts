import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredRecord } from '../storage/storedRecord';
import type { RootState } from '../store/createAppStore';
import { aircraftSchema, type Aircraft } from './aircraft';

const aircraftStateSchema = z.object({ fleet: z.array(aircraftSchema), selectedId: z.string().nullable() });
type AircraftState = z.infer<typeof aircraftStateSchema>;

const initialState: AircraftState = { fleet: [], selectedId: null };

export const aircraftSlice = createSlice({
  name: 'aircraft',
  initialState,
  reducers: {
    restoreAircraft: (_state, { payload }: PayloadAction<AircraftState>) => payload,
  },
});

export function selectCurrentAircraft(state: RootState): Aircraft | null {
  return state.aircraft.fleet.find((aircraft) => aircraft.id === state.aircraft.selectedId) ?? null;
}

export const aircraftRecord: StoredRecord<AircraftState> = {
  key: 'aircraft',
  label: 'aircraft',
  schema: aircraftStateSchema,
  selectData: (state) => state.aircraft,
  createRestoreAction: aircraftSlice.actions.restoreAircraft,
};
