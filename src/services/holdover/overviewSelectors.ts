import { createSelector } from '@reduxjs/toolkit';

import { selectCalculatorDataset } from '../conditions/conditionsSelectors';
import type { RootState } from '../store/createAppStore';
import { givesRequiredTime, lookupOverviewTimes } from './fluidOverview';
import { selectSituation } from './holdoverSelectors';
import { listOverviewEntries } from './listOverviewEntries';

export const selectOverviewEntries = createSelector(
  [selectCalculatorDataset, (state: RootState) => state.fluids.favouriteIds],
  listOverviewEntries,
);

/** One time per overview entry, or none while an input is missing. */
export const selectOverviewTimes = createSelector(
  [selectCalculatorDataset, selectOverviewEntries, selectSituation],
  (dataset, entries, resolved) =>
    resolved.kind === 'complete' ? lookupOverviewTimes(dataset, entries, resolved.situation) : [],
);

/** Counts the brands that give `requiredMinutes` at some mixture. Returns null while an input is missing. */
export function selectSufficientBrandCount(state: RootState, requiredMinutes: number): number | null {
  const times = selectOverviewTimes(state);
  if (times.length === 0) return null;

  const sufficientEntries = selectOverviewEntries(state).filter(({ selection }, index) => {
    const time = times[index];
    return selection.fluidId !== null && time?.kind === 'range' && givesRequiredTime(time, requiredMinutes);
  });
  return new Set(sufficientEntries.map((entry) => entry.selection.fluidId)).size;
}
