import { applyTimeout } from '../async/applyTimeout';
import { SECOND_MS } from '../clock/Clock';
import { getChosenRange } from '../conditions/applyConditionsChanges';
import { selectCalculatorDataset } from '../conditions/conditionsSelectors';
import { setConditionsForm } from '../conditions/conditionsSlice';
import { serializeRecord } from '../storage/recordFormat';
import { clearFailedWrite } from '../storage/storageSlice';
import { writeRecord } from '../storage/storageThunks';
import type { AppThunk } from '../store/createAppStore';
import type { Dataset } from './createDataset';
import { selectDataset, selectPendingEdition } from './datasetSelectors';
import {
  DATASET_UPDATE_RECORDS,
  isValidFileOf,
  setDatasetUpdates,
  type DatasetUpdates,
} from './datasetUpdatesSlice';
import { isNewerEdition } from './isNewerEdition';
import { PUBLISHERS, type Publisher } from './vocabulary';

export const UPDATE_TIMEOUT_MS = 20 * SECOND_MS;

export type UpdateOutcome = 'found' | 'none' | 'failed' | 'offline';

function writeUpdates(publisher: Publisher, updates: DatasetUpdates): AppThunk<Promise<boolean>> {
  const { key, label } = DATASET_UPDATE_RECORDS[publisher];
  return writeRecord({ key, label, text: serializeRecord(updates) });
}

/** Stores a newer, valid file as pending. Rejects when the source fails or its text is not JSON. */
function downloadUpdate(publisher: Publisher): AppThunk<Promise<UpdateOutcome>> {
  return async (dispatch, getState, { datasetSource }) => {
    const text = await applyTimeout(datasetSource.fetchLatestFile(publisher), UPDATE_TIMEOUT_MS);
    if (text === null) return 'none';
    const file: unknown = JSON.parse(text);
    if (!isValidFileOf(publisher, file)) return 'failed';

    const state = getState();
    const pendingEdition = selectPendingEdition(state, publisher);
    if (!isNewerEdition(file.edition, pendingEdition ?? selectDataset(state, publisher).edition)) {
      return pendingEdition ? 'found' : 'none';
    }

    const updates = { ...state.datasetUpdates[publisher], pendingFile: file };
    if (!(await dispatch(writeUpdates(publisher, updates)))) {
      // The download is discarded, so there is no unsaved change to retry.
      dispatch(clearFailedWrite(DATASET_UPDATE_RECORDS[publisher].key));
      return 'failed';
    }
    dispatch(setDatasetUpdates({ publisher, updates }));
    return 'found';
  };
}

export function checkForUpdates(): AppThunk<Promise<UpdateOutcome>> {
  return async (dispatch, _getState, { network }) => {
    try {
      if (!(await applyTimeout(network.isOnline(), UPDATE_TIMEOUT_MS))) return 'offline';
      const outcomes = await Promise.all(PUBLISHERS.map((publisher) => dispatch(downloadUpdate(publisher))));
      if (outcomes.includes('failed')) return 'failed';
      return outcomes.includes('found') ? 'found' : 'none';
    } catch {
      return 'failed';
    }
  };
}

/** Clears a chosen snow intensity whose visibility range differs from its range in `previousDataset`. */
function revalidateConditions(previousDataset: Dataset): AppThunk {
  return (dispatch, getState) => {
    const form = getState().conditions.calculator;
    const range = getChosenRange(selectCalculatorDataset(getState()), form.input);
    if (range === getChosenRange(previousDataset, form.input)) return;

    const input = { ...form.input, intensitySource: null };
    dispatch(setConditionsForm({ target: 'calculator', form: { ...form, input } }));
  };
}

export function activatePendingUpdate(publisher: Publisher): AppThunk {
  return (dispatch, getState) => {
    const { pendingFile } = getState().datasetUpdates[publisher];
    if (pendingFile === null) return;

    const previousDataset = selectCalculatorDataset(getState());
    const updates = { activeFile: pendingFile, pendingFile: null };
    dispatch(setDatasetUpdates({ publisher, updates }));
    dispatch(revalidateConditions(previousDataset));
    dispatch(writeUpdates(publisher, updates));
  };
}
