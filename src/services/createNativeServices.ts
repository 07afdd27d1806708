import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createNativeAlertScheduler } from './alerts/createNativeAlertScheduler';
import { createNativeBillingService } from './billing/createNativeBillingService';
import { createSystemClock } from './clock/createSystemClock';
import { EMPTY_DATASET_SOURCE } from './dataset/DatasetSource';
import { createNativeDeviceServices } from './device/createNativeDeviceServices';
import { createNativeMailService } from './mail/createNativeMailService';
import type { Services } from './Services';
import { NativeTimePicker } from './timePicker/NativeTimePicker';

export function createNativeServices(): Services {
  const clock = createSystemClock();
  return {
    ...createNativeDeviceServices(),
    alerts: createNativeAlertScheduler(clock),
    billing: createNativeBillingService(clock.getNowMs),
    clock,
    datasetSource: EMPTY_DATASET_SOURCE,
    mail: createNativeMailService(),
    storage: createAsyncStorage('wingclock'),
    TimePicker: NativeTimePicker,
  };
}
