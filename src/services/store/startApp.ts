import { monitorIdleConditions } from '../conditions/monitorIdleConditions';
import type { Services } from '../Services';
import { loadRecord, saveRecordOnChange } from '../storage/storedRecord';
import type { AppStore } from './createAppStore';
import { STORED_RECORDS } from './storedRecords';

/** Loads the stored state, then starts the work that no screen owns. Resolves to a function that stops it. */
export async function startApp(store: AppStore, services: Services): Promise<() => void> {
  await Promise.all(STORED_RECORDS.map((record) => store.dispatch(loadRecord(record))));

  const stopFunctions = [
    ...STORED_RECORDS.map((record) => saveRecordOnChange(store, record)),
    monitorIdleConditions(store, services),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
