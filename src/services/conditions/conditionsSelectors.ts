import { createSelector } from '@reduxjs/toolkit';

import type { Dataset } from '../dataset/createDataset';
import { selectDataset } from '../dataset/datasetSelectors';
import { INTENSITIES, type Intensity } from '../dataset/vocabulary';
import { formatVisibility, formatVisibilityRange } from '../holdover/visibilityRange';
import type { RootState } from '../store/createAppStore';
import type { ConditionsInput, ConditionsTarget } from './conditionsInput';
import { getEffectiveIntensity, getSourceIntensity, resolveConditions } from './resolveConditions';
import { SNOW_RATE_UNIT } from './snowRate';

export function selectConditionsInput(state: RootState, target: ConditionsTarget): ConditionsInput {
  return state.conditions[target].input;
}

export function selectInputDataset(state: RootState, input: ConditionsInput): Dataset {
  return selectDataset(state, input.authority ?? state.settings.authority);
}

export function selectConditionsDataset(state: RootState, target: ConditionsTarget): Dataset {
  return selectInputDataset(state, selectConditionsInput(state, target));
}

export function selectCalculatorDataset(state: RootState): Dataset {
  return selectConditionsDataset(state, 'calculator');
}

export const selectResolvedConditions = createSelector(
  [selectConditionsDataset, selectConditionsInput],
  resolveConditions,
);

export function selectEffectiveIntensity(state: RootState, target: ConditionsTarget): Intensity | null {
  return getEffectiveIntensity(selectConditionsDataset(state, target), selectConditionsInput(state, target));
}

/** Returns one range per value of `INTENSITIES`, or none until temperature and lighting are set. */
export function selectVisibilityRanges(state: RootState, target: ConditionsTarget): (string | null)[] {
  const { lighting, temperatureC } = selectConditionsInput(state, target);
  if (lighting === null || temperatureC === null) return [];

  const dataset = selectConditionsDataset(state, target);
  const unit = state.settings.visibilityUnit;
  return INTENSITIES.map((intensity) =>
    formatVisibilityRange(dataset, { intensity, lighting, temperatureC, unit }),
  );
}

/** Explains a snow intensity that the pilot did not tap. */
export function selectIntensityOrigin(state: RootState, target: ConditionsTarget): string | null {
  const input = selectConditionsInput(state, target);
  const dataset = selectConditionsDataset(state, target);
  if (getEffectiveIntensity(dataset, input) !== getSourceIntensity(dataset, input)) {
    return `Raised by the measured rate of ${input.snowRate} ${SNOW_RATE_UNIT}`;
  }
  if (input.intensitySource?.kind !== 'visibility') return null;

  const visibility = formatVisibility(input.intensitySource.visibility);
  return input.intensitySource.reportedIntensity
    ? `From the METAR, visibility ${visibility}`
    : `From a visibility of ${visibility}`;
}
