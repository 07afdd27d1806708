import { createSampleRecords, LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

export const FAULT_SCENARIOS: Scenario[] = [
  { name: 'fault-data-unreadable', textsByKey: { ...createSampleRecords(), fluids: '{"version":1,"da' } },
  {
    name: 'fault-save-failed',
    conditions: LIGHT_SNOW,
    switches: { storageWrites: 'fails' },
    runSteps: (page) => pressControl(page, 'radio', '75/25'),
  },
  {
    name: 'fault-unexpected-error',
    conditions: LIGHT_SNOW,
    runSteps: async (page) => {
      // The start sheet throws when it cannot read the time zone.
      await page.evaluate(() => Reflect.deleteProperty(window.fakeServices.clock, 'getUtcOffsetMinutes'));
      await pressControl(page, 'button', 'Start timer');
    },
  },
  {
    name: 'fault-launch-failed',
    runSteps: async (page) => {
      // The listener runs after the entry module has created the fakes, and before the app starts.
      await page.addInitScript(() =>
        document.addEventListener('DOMContentLoaded', () =>
          Reflect.deleteProperty(window.fakeServices.clock, 'subscribeToTicks'),
        ),
      );
      await page.reload();
      await page.getByText('The app could not start').waitFor();
    },
  },
];
