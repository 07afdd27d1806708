import { selectCurrentAircraft } from '../aircraft/aircraftSlice';
import { isSeasonUnlocked } from '../billing/isSeasonUnlocked';
import { selectCalculatorDataset, selectConditionsInput } from '../conditions/conditionsSelectors';
import { setConditionsForm } from '../conditions/conditionsSlice';
import { changeConditions } from '../conditions/conditionsThunks';
import { selectCalculation } from '../holdover/holdoverSelectors';
import type { AppThunk } from '../store/createAppStore';
import { createSession } from './createSession';
import { getLatestLookup } from './session';
import { findStartTimeError } from './startTime';
import { selectRunningSession, selectWeatherChangePreview } from './timerSelectors';
import { addWeatherChange, setSessionStart, startSession } from './timerSlice';

/**
 * Starts a session from the calculator's result, and logs a running one. Returns why it is refused, or null.
 * A second call with the same `id` does nothing, so a double tap starts one session.
 */
export function startTimer(id: string, startAt: number): AppThunk<string | null> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    if (state.timer.session?.id === id) return null;

    const dataset = selectCalculatorDataset(state);
    if (!isSeasonUnlocked(state.billing.entitlement, dataset.edition.season, clock.getNowMs())) {
      return 'A new timer needs a subscription.';
    }
    const calculation = selectCalculation(state);
    const aircraft = selectCurrentAircraft(state);
    if (calculation.kind === 'incomplete' || calculation.result.kind === 'noHoldover' || !aircraft) {
      return 'There is no time to start. Close this and enter the current weather.';
    }
    const error = findStartTimeError(startAt, clock.getNowMs(), null);
    if (error !== null) return error;

    const { query, result } = calculation;
    const input = selectConditionsInput(state, 'calculator');
    dispatch(startSession(createSession({ id, startAt, dataset, aircraft, input, query, result }, clock)));
    return null;
  };
}

/** Returns why `startAt` is refused, or null. */
export function editStartTime(startAt: number): AppThunk<string | null> {
  return (dispatch, getState, { clock }) => {
    const session = selectRunningSession(getState());
    const error = session && findStartTimeError(startAt, clock.getNowMs(), session.createdAt);
    if (error === null) dispatch(setSessionStart(startAt));
    return error;
  };
}

/** Fills the "Weather changed" form with the conditions of `source`, under the session's authority. */
export function prepareWeatherChange(source: 'session' | 'calculator'): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const session = selectRunningSession(state);
    if (!session) return;

    const { authority } = session;
    const input =
      source === 'session'
        ? { ...getLatestLookup(session).input, authority }
        : selectConditionsInput(state, 'calculator');
    dispatch(setConditionsForm({ target: 'weatherChange', form: { input, lastUsedAt: clock.getNowMs() } }));
    // Clears a snow intensity whose visibility range differs under `authority`.
    dispatch(changeConditions('weatherChange', { authority }));
  };
}

/** Also copies the conditions to the calculator, so that a new treatment does not read the earlier weather. */
export function confirmWeatherChange(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const session = selectRunningSession(state);
    const preview = selectWeatherChangePreview(state, 'weatherChange');
    if (!session || preview?.kind !== 'complete') return;

    const { input } = preview.lookup;
    const isAlreadyRecorded = getLatestLookup(session).input === input;
    if (isAlreadyRecorded) return;

    dispatch(addWeatherChange({ ...preview.lookup, enteredAt: clock.getNowMs() }));
    const authority = session.authority === state.settings.authority ? null : session.authority;
    const form = { input: { ...input, authority }, lastUsedAt: clock.getNowMs() };
    dispatch(setConditionsForm({ target: 'calculator', form }));
  };
}
