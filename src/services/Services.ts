import type { AlertScheduler } from './alerts/AlertScheduler';
import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock/Clock';
import type { DatasetSource } from './dataset/DatasetSource';
import type { DeviceServices } from './device/deviceServices';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything that the app needs from outside JavaScript. The entry point supplies the implementations. */
export interface Services extends DeviceServices {
  alerts: AlertScheduler;
  billing: BillingService;
  clock: Clock;
  datasetSource: DatasetSource;
  storage: KeyValueStorage;
}
