import { DATASET_UPDATE_RECORDS } from '../src/services/dataset/datasetUpdatesSlice';
import { loadDecodeHistory } from '../src/services/runwayReport/history/decodeHistoryThunks';
import { SAVED_DECODES } from '../src/services/runwayReport/history/savedDecode';
import { loadRecord } from '../src/services/storage/storedRecord';
import { createAppStore } from '../src/services/store/createAppStore';
import { STORED_RECORDS } from '../src/services/store/storedRecords';
import { LOG_COLLECTION } from '../src/services/timer/log/logSlice';
import { loadLog } from '../src/services/timer/log/logThunks';
import recordsByKey from './fixtures/storedFormatVersion1.json';
import { createTestServices } from './renderApp';

export const SAMPLE_DATA_BY_KEY = Object.fromEntries(
  Object.entries(recordsByKey).map(([key, { data }]) => [key, data]),
);

/** Returns storage content in format version 1. At `SAMPLE_NOW_MS` its timer has run for 15 minutes. */
export function createSampleTexts() {
  return Object.fromEntries(
    Object.entries(recordsByKey).map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

/** Loads every record and both collections, and returns the resulting state by storage key. No monitor runs. */
export async function loadStoredData(textsByKey: Record<string, string>) {
  const store = createAppStore(createTestServices({ textsByKey }));
  const records = [...STORED_RECORDS, ...Object.values(DATASET_UPDATE_RECORDS)];
  await Promise.all(
    [...records.map(loadRecord), loadLog(), loadDecodeHistory()].map((thunk) => store.dispatch(thunk)),
  );

  const state = store.getState();
  return Object.fromEntries([
    ...records.map((record) => [record.key, record.selectData(state)]),
    ...Object.values(state.log.sessionsById).map((session) => [
      LOG_COLLECTION.keyPrefix + session.id,
      session,
    ]),
    ...state.decodeHistory.decodes.map((decode) => [SAVED_DECODES.keyPrefix + decode.id, decode]),
  ]);
}
