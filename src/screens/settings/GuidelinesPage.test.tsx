import { screen } from '@testing-library/react-native';

import { reissueDatasetFile } from '../../../dev/fakes/createFakeDatasetSource';
import { flushTimers, renderApp, restartApp, type TestAppOptions } from '../../../test/renderApp';
import { openSettingsPage } from '../../../test/settingsActions';
import { pressControl } from '../../../test/userActions';
import { EMPTY_DATASET_SOURCE } from '../../services/dataset/DatasetSource';
import { UPDATE_TIMEOUT_MS } from '../../services/dataset/datasetUpdateThunks';
import { loadBundledDatasetFile } from '../../services/dataset/loadBundledDataset';

const BUNDLED_EDITION = loadBundledDatasetFile('FAA').edition;

async function openGuidelines(options?: TestAppOptions) {
  const services = await renderApp(options);
  await openSettingsPage('Guidelines');
  return services;
}

async function checkForUpdate(switches: TestAppOptions['switches']) {
  const services = await openGuidelines({ switches });
  await pressControl('button', 'Check for update');
  return services;
}

it('reports no update from the release source, and says where new tables come from', async () => {
  const services = await openGuidelines();
  Object.assign(services.datasetSource, EMPTY_DATASET_SOURCE);
  await pressControl('button', 'Check for update');

  expect(screen.getByText('No update available')).toBeOnTheScreen();
  expect(screen.getByText(/come with app updates.*mid-season/)).toBeOnTheScreen();
});

it('uses a newer issue at once', async () => {
  await checkForUpdate({ updateFile: 'newer' });

  expect(screen.getByText('Guidelines updated')).toBeOnTheScreen();
  expect(screen.getAllByText('Revision 1.0')).toHaveLength(2);
});

it('uses a newer issue after a restart', async () => {
  await restartApp(await checkForUpdate({ updateFile: 'newer' }));
  await openSettingsPage('Guidelines');

  expect(screen.getAllByText('Revision 1.0')).toHaveLength(2);
});

it.each([
  [{ updateFile: 'same' }, 'No update available'],
  [{ updateFile: 'older' }, 'No update available'],
  [{ updateFile: 'invalid' }, 'Update failed'],
  [{ updateFile: 'truncated' }, 'Update failed'],
  [{ updateFile: 'newer', storageWrites: 'fails' }, 'Update failed'],
  [{ updateServer: 'unreachable' }, 'Update failed'],
  [{ updateServer: 'hangs' }, 'Update failed'],
  [{ network: 'offline' }, 'You are offline'],
] as const)('keeps the current issue with %j and reports "%s"', async (switches, expectedText) => {
  await checkForUpdate(switches);
  await flushTimers(UPDATE_TIMEOUT_MS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(BUNDLED_EDITION.version)).toBeOnTheScreen();
});

it.each([
  ['rejects', () => Promise.reject(new Error('Simulated failure'))],
  ['never responds', () => new Promise<boolean>(() => undefined)],
])('reports a failure when the network status %s', async (_description, isOnline) => {
  const services = await openGuidelines();
  services.network.isOnline = isOnline;
  await pressControl('button', 'Check for update');
  await flushTimers(UPDATE_TIMEOUT_MS);

  expect(screen.getByText('Update failed')).toBeOnTheScreen();
});

it('disables the button during a check', async () => {
  await checkForUpdate({ updateServer: 'hangs' });

  expect(screen.getByRole('button', { name: 'Checking', busy: true })).toBeDisabled();
});

it('uses the bundled issue when the stored one is half-written', async () => {
  const services = await checkForUpdate({ updateFile: 'newer' });
  const { textsByKey } = services.storage;
  textsByKey['datasetUpdates/FAA'] = textsByKey['datasetUpdates/FAA'].slice(0, 100_000);
  await restartApp(services);
  await openSettingsPage('Guidelines');

  expect(screen.getByText(BUNDLED_EDITION.version)).toBeOnTheScreen();
  expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
});

it('uses the bundled issue when it is newer than the stored one', async () => {
  const updates = { activeFile: reissueDatasetFile('FAA', 'Draft', -30), pendingFile: null };
  await openGuidelines({ records: { 'datasetUpdates/FAA': updates } });

  expect(screen.getByText(BUNDLED_EDITION.version)).toBeOnTheScreen();
});

it('marks each outdated edition', async () => {
  await openGuidelines({ nowMs: Date.parse('2027-08-01T00:00:00Z') });

  expect(screen.getAllByText('Outdated season')).toHaveLength(2);
});

it('links to the page of the authority', async () => {
  const services = await openGuidelines();
  await pressControl('button', 'Open the FAA’s page');

  expect(services.outputs).toEqual([{ service: 'links', detail: BUNDLED_EDITION.sourceUrl }]);
});

it('reports a link that cannot be opened', async () => {
  const services = await openGuidelines();
  jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('Simulated failure'));
  await pressControl('button', 'Open the FAA’s page');

  expect(screen.getByText('Could not open the page.')).toBeOnTheScreen();
});
