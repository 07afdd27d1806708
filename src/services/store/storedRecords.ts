import { aircraftRecord } from '../aircraft/aircraftSlice';
import { entitlementRecord } from '../billing/billingSlice';
import { conditionsRecord } from '../conditions/conditionsSlice';
import { fluidsRecord } from '../fluids/fluidsSlice';
import { settingsRecord } from '../settings/settingsSlice';
import type { StoredRecord } from '../storage/storedRecord';
import { timerRecord } from '../timer/timerSlice';

export const STORED_RECORDS: StoredRecord<unknown>[] = [
  aircraftRecord,
  conditionsRecord,
  entitlementRecord,
  fluidsRecord,
  settingsRecord,
  timerRecord,
];
