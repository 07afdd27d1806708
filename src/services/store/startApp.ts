import { monitorAlerts } from '../alerts/monitorAlerts';
import { monitorEntitlement } from '../billing/monitorEntitlement';
import { monitorIdleConditions } from '../conditions/monitorIdleConditions';
import { DATASET_UPDATE_RECORDS } from '../dataset/datasetUpdatesSlice';
import { monitorDatasetUpdates } from '../dataset/monitorDatasetUpdates';
import type { Services } from '../Services';
import { loadRecord, saveRecordOnChange } from '../storage/storedRecord';
import { monitorLogQueue } from '../timer/log/monitorLogQueue';
import { monitorClockSetBack } from '../timer/monitorClockSetBack';
import { monitorTimerLevel } from '../timer/monitorTimerLevel';
import type { AppStore } from './createAppStore';
import { STORED_RECORDS } from './storedRecords';

/** Loads the stored state, then starts the work that no screen owns. Resolves to a function that stops it. */
export async function startApp(store: AppStore, services: Services): Promise<() => void> {
  const records = [...STORED_RECORDS, ...Object.values(DATASET_UPDATE_RECORDS)];
  await Promise.all(records.map((record) => store.dispatch(loadRecord(record))));

  const stopFunctions = [
    ...STORED_RECORDS.map((record) => saveRecordOnChange(store, record)),
    // First of the clock's listeners, so that the others read a session that has followed the clock.
    monitorClockSetBack(store, services),
    monitorAlerts(store, services),
    monitorTimerLevel(store, services),
    monitorLogQueue(store),
    monitorIdleConditions(store, services),
    monitorDatasetUpdates(store),
    monitorEntitlement(store, services),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
