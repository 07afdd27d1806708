import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredRecord } from '../storage/storedRecord';
import { conditionsInputSchema, EMPTY_CONDITIONS_INPUT, type ConditionsTarget } from './conditionsInput';

const conditionsFormSchema = z.object({ input: conditionsInputSchema, lastUsedAt: z.number().nullable() });
type ConditionsForm = z.infer<typeof conditionsFormSchema>;

const EMPTY_FORM: ConditionsForm = { input: EMPTY_CONDITIONS_INPUT, lastUsedAt: null };

const initialState: Record<ConditionsTarget, ConditionsForm> = {
  calculator: EMPTY_FORM,
  weatherChange: EMPTY_FORM,
};

export const conditionsSlice = createSlice({
  name: 'conditions',
  initialState,
  reducers: {
    setConditionsForm(state, { payload }: PayloadAction<{ target: ConditionsTarget; form: ConditionsForm }>) {
      state[payload.target] = payload.form;
    },
    clearConditions(state, { payload: target }: PayloadAction<ConditionsTarget>) {
      state[target] = EMPTY_FORM;
    },
  },
});

export const { setConditionsForm, clearConditions } = conditionsSlice.actions;

export const conditionsRecord: StoredRecord<ConditionsForm> = {
  key: 'conditions',
  label: 'weather inputs',
  schema: conditionsFormSchema,
  selectData: (state) => state.conditions.calculator,
  createRestoreAction: (form) => setConditionsForm({ target: 'calculator', form }),
};
