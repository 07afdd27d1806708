import { createSelector } from '@reduxjs/toolkit';

import { selectConditionsInput } from '../conditions/conditionsSelectors';
import type { Dataset } from '../dataset/createDataset';
import { selectDataset } from '../dataset/datasetSelectors';
import type { RootState } from '../store/createAppStore';
import type { Session } from './session';
import { previewWeatherChange, type WeatherChangeEffect } from './weatherChange';

/** Returns the session unless it is stopped. An expired session still runs. */
export function selectRunningSession({ timer: { session } }: RootState): Session | null {
  return session?.stoppedAt === null ? session : null;
}

export function selectIsTimerRunning(state: RootState): boolean {
  return selectRunningSession(state) !== null;
}

function selectSessionDataset(state: RootState): Dataset | null {
  const session = selectRunningSession(state);
  return session && selectDataset(state, session.authority);
}

/** Returns what the conditions in a form would do to the running session, or null without one. */
export const selectWeatherChangePreview = createSelector(
  [selectSessionDataset, selectRunningSession, selectConditionsInput],
  (dataset, session, input) => dataset && session && previewWeatherChange(dataset, session, input),
);

export function selectCalculatorWeatherEffect(state: RootState): WeatherChangeEffect {
  const preview = selectWeatherChangePreview(state, 'calculator');
  return preview?.kind === 'complete' ? preview.effect : 'none';
}
