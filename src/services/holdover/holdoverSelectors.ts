import { createSelector } from '@reduxjs/toolkit';

import { selectCurrentAircraft } from '../aircraft/aircraftSlice';
import { selectCalculatorDataset, selectResolvedConditions } from '../conditions/conditionsSelectors';
import type { MissingCondition } from '../conditions/resolveConditions';
import type { RootState } from '../store/createAppStore';
import type { HoldoverQuery, HoldoverResult, Situation } from './holdoverTypes';
import { lookupHoldover } from './lookupHoldover';

export type MissingInput = MissingCondition | 'aircraft' | 'fluid';

interface Incomplete {
  kind: 'incomplete';
  missingInput: MissingInput;
}

export interface CompleteCalculation {
  kind: 'complete';
  query: HoldoverQuery;
  result: HoldoverResult;
}

export const selectSituation = createSelector(
  [
    (state: RootState) => selectResolvedConditions(state, 'calculator'),
    selectCurrentAircraft,
    (state: RootState) => state.settings.isDegreeSpecificAllowed,
  ],
  (resolved, aircraft, isDegreeSpecificAllowed): Incomplete | { kind: 'complete'; situation: Situation } => {
    if (resolved.kind === 'incomplete') return resolved;
    if (aircraft === null) return { kind: 'incomplete', missingInput: 'aircraft' };

    const { flaps, wingSurface, rotationSpeed } = aircraft;
    return {
      kind: 'complete',
      situation: { ...resolved.conditions, flaps, wingSurface, rotationSpeed, isDegreeSpecificAllowed },
    };
  },
);

export const selectCalculation = createSelector(
  [selectCalculatorDataset, selectSituation, (state: RootState) => state.fluids.selection],
  (dataset, resolved, fluidSelection): Incomplete | CompleteCalculation => {
    if (resolved.kind === 'incomplete') return resolved;
    if (fluidSelection === null) return { kind: 'incomplete', missingInput: 'fluid' };

    const query = { ...resolved.situation, ...fluidSelection };
    return { kind: 'complete', query, result: lookupHoldover(dataset, query) };
  },
);
