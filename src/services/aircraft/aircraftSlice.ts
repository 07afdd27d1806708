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
    /** Replaces the aircraft with the same id. A new aircraft is added and selected. */
    saveAircraft(state, { payload: aircraft }: PayloadAction<Aircraft>) {
      const index = state.fleet.findIndex(({ id }) => id === aircraft.id);
      if (index >= 0) {
        state.fleet[index] = aircraft;
      } else {
        state.fleet.push(aircraft);
        state.selectedId = aircraft.id;
      }
    },
    setCurrentAircraft(state, { payload: aircraftId }: PayloadAction<string>) {
      state.selectedId = aircraftId;
    },
    /** Selects no other aircraft, because that would change the times without user input. */
    deleteAircraft(state, { payload: aircraftId }: PayloadAction<string>) {
      state.fleet = state.fleet.filter(({ id }) => id !== aircraftId);
      if (state.selectedId === aircraftId) state.selectedId = null;
    },
  },
});

export const { saveAircraft, setCurrentAircraft, deleteAircraft } = aircraftSlice.actions;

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
