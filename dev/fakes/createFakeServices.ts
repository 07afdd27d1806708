import type { Clock } from '../../src/services/clock/Clock';
import type { Services } from '../../src/services/Services';
import { createFakeAlertScheduler, type FakeAlertScheduler } from './createFakeAlertScheduler';
import { createFakeBillingService } from './createFakeBillingService';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDatasetSource } from './createFakeDatasetSource';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
  type RecordOutput,
} from './createFakeDeviceServices';
import { createFakeMailService, type FakeMailService } from './createFakeMailService';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createDefaultSwitches, type FakeSwitches } from './fakeSwitches';
import { FakeTimePicker } from './FakeTimePicker';

interface FakeControls extends FakeDeviceServices {
  alerts: FakeAlertScheduler;
  clock: FakeClock;
  mail: FakeMailService;
  storage: FakeStorage;
  /** Read on each call, so a change takes effect at once. */
  switches: FakeSwitches;
  /** What the app sent to the outside, oldest first. */
  outputs: { service: string; detail: string }[];
}

export type FakeServices = Services & FakeControls;

interface FakeServicesOptions {
  baseClock: Clock;
  textsByKey: Record<string, string>;
  switches?: Partial<FakeSwitches>;
}

export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const switches = { ...createDefaultSwitches(), ...options.switches };
  const outputs: FakeControls['outputs'] = [];
  const recordOutput: RecordOutput = (service, detail) => {
    outputs.push({ service, detail });
  };
  const clock = createFakeClock(options.baseClock);

  return {
    ...createFakeDeviceServices(switches, recordOutput),
    alerts: createFakeAlertScheduler(clock, switches, recordOutput),
    // The store account is not on the device, so the `storageWrites` switch does not apply to it.
    billing: createFakeBillingService(
      switches,
      clock,
      createFakeStorage(options.textsByKey, createDefaultSwitches()),
    ),
    clock,
    datasetSource: createFakeDatasetSource(switches),
    mail: createFakeMailService(switches, recordOutput),
    storage: createFakeStorage(options.textsByKey, switches),
    TimePicker: FakeTimePicker,
    switches,
    outputs,
  };
}
