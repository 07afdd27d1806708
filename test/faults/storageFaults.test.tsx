import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleRecords, LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { SAMPLE_REPORTS } from '../../dev/fakes/sampleRunwayReports';
import { STORAGE_TIMEOUT_MS } from '../../src/services/storage/createOrderedStorage';
import { flushTimers, renderApp, restartApp, type TestAppOptions } from '../renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { createSampleTexts } from '../storedSample';
import { getTimerRing, openLog, pressStartTimer, renderRunningTimer } from '../timerActions';
import { enterText, pressControl } from '../userActions';
import { ASYNC_FAULTS, renderAppWithFault } from './faults';

const SAVE_FAILURE_TITLE = 'Could not save';

async function waitForStorageTimeout() {
  await flushTimers(STORAGE_TIMEOUT_MS);
  await flushTimers();
}

describe.each(ASYNC_FAULTS)('a read that %s', (_description, faultyCall) => {
  async function restartWithoutReads() {
    const services = await renderRunningTimer();
    const getItem = jest.spyOn(services.storage, 'getItem').mockImplementation(faultyCall);
    await restartApp(services);
    await waitForStorageTimeout();
    return { services, getItem };
  }

  it('is reported at launch', async () => {
    await restartWithoutReads();

    expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
  });

  it('leaves the alerts of a running timer scheduled', async () => {
    const { services } = await restartWithoutReads();

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('keeps the unread value from being overwritten', async () => {
    const { services } = await restartWithoutReads();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await pressControl('button', 'Accept and continue');
    await waitForStorageTimeout();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('loses no timer for the next launch', async () => {
    const { services, getItem } = await restartWithoutReads();
    getItem.mockRestore();

    await restartApp(services);

    expect(screen.getByRole('button', { name: /^Open timer/ })).toBeOnTheScreen();
  });

  it.each([
    ['log', 'getAllKeys', openLog, /WCK401/],
    ['log', 'getMany', openLog, /WCK401/],
    ['decode history', 'getAllKeys', () => pressControl('tab', 'SNOWTAM'), /^ENGM,/],
    ['decode history', 'getMany', () => pressControl('tab', 'SNOWTAM'), /^ENGM,/],
  ])('can be repeated in the %s: %s', async (_listName, methodName, openList, expectedEntry) => {
    const services = await renderApp({ textsByKey: createSampleTexts() });
    jest.spyOn(services.storage, methodName).mockImplementationOnce(faultyCall);
    await openList();
    await waitForStorageTimeout();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: expectedEntry })).toBeOnTheScreen();
  });
});

describe.each(ASYNC_FAULTS)('a write that %s', (_description, faultyCall) => {
  /** Runs `makeChange` while writes fail, presses Retry once they work, and restarts. */
  async function retryAndRestart(makeChange: () => Promise<void>, options?: TestAppOptions) {
    const services = await renderApp({ conditions: LIGHT_SNOW, ...options });
    const { setItem, removeItem } = services.storage;
    Object.assign(services.storage, { setItem: faultyCall, removeItem: faultyCall });
    await makeChange();
    await waitForStorageTimeout();
    Object.assign(services.storage, { setItem, removeItem });
    await pressControl('button', 'Retry');
    await restartApp(services);
  }

  it('is reported during the first launch, which continues', async () => {
    await renderAppWithFault('storage', { setItem: faultyCall }, { textsByKey: {} });

    await pressControl('button', 'Accept and continue');
    await waitForStorageTimeout();

    expect(screen.getByText(SAVE_FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Aircraft name')).toBeOnTheScreen();
  });

  it('does not keep a timer from starting with its alerts', async () => {
    const services = await renderAppWithFault('storage', { setItem: faultyCall });

    await pressStartTimer();

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toHaveLength(3);
  });

  it('stores a started timer on Retry', async () => {
    await retryAndRestart(pressStartTimer);

    expect(screen.getByRole('button', { name: /^Open timer/ })).toBeOnTheScreen();
  });

  it('stores the later of two changes on Retry', async () => {
    await retryAndRestart(async () => {
      await pressControl('radio', '50/50');
      await pressControl('radio', '75/25');
    });

    expect(screen.getByRole('radio', { name: '75/25' })).toBeChecked();
  });

  it('stores a decode on Retry', async () => {
    await retryAndRestart(async () => {
      await pressControl('tab', 'SNOWTAM');
      await enterText('Report text', SAMPLE_REPORTS.oneRunway);
      await pressControl('button', 'Decode');
    });
    await pressControl('tab', 'SNOWTAM');

    expect(screen.getByRole('button', { name: /^ENGM,/ })).toBeOnTheScreen();
  });

  it('deletes a log entry on Retry', async () => {
    async function deleteEntry() {
      await openLog();
      await pressControl('button', /WCK401/);
      await pressControl('button', 'Delete');
    }
    await retryAndRestart(deleteEntry, { textsByKey: createSampleTexts() });
    await openLog();

    expect(screen.getByRole('button', { name: /WCK40\d/ })).toHaveAccessibleName(/WCK402/);
  });
});

describe('the notice of a failed save', () => {
  it.each([
    ['fails', 1],
    ['succeeds', 0],
  ] as const)('after a Retry that %s is shown %i times', async (retryOutcome, expectedCount) => {
    const services = await renderApp({ switches: { storageWrites: 'fails' } });
    await pressControl('radio', '75/25');
    services.switches.storageWrites = retryOutcome;

    await pressControl('button', 'Retry');

    expect(screen.queryAllByText(SAVE_FAILURE_TITLE)).toHaveLength(expectedCount);
  });
});

it('stores the last of several changes that overlap the backup of an unreadable value', async () => {
  const WRITE_DURATION_MS = 1000;
  const services = await renderApp({ textsByKey: { ...createSampleRecords(), fluids: '{"vers' } });
  const { setItem } = services.storage;
  services.storage.setItem = async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
    await setItem(key, text);
  };

  for (const name of ['Type I', 'Type II', 'Type IV']) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await flushTimers(0.6 * WRITE_DURATION_MS);
  }
  await waitForStorageTimeout();
  await restartApp(services);

  expect(screen.getByRole('radio', { name: 'Type IV' })).toBeChecked();
});
