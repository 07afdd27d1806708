import type { AlertScheduler } from './alerts/AlertScheduler';
import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock/Clock';
import type { DatasetSource } from './dataset/DatasetSource';
import type { DeviceServices } from './device/deviceServices';
import type { MailService } from './mail/MailService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TimePicker } from './timePicker/TimePicker';

/** Everything that the app needs from outside JavaScript. The entry point supplies the implementations. */
export interface Services extends DeviceServices {
  alerts: AlertScheduler;
  billing: BillingService;
  clock: Clock;
  datasetSource: DatasetSource;
  mail: MailService;
  storage: KeyValueStorage;
  TimePicker: TimePicker;
}
