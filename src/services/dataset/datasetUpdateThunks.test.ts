import { createFrozenClock } from '../../../dev/fakes/createFakeClock';
import { reissueDatasetFile } from '../../../dev/fakes/createFakeDatasetSource';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSampleRecords, LIGHT_SNOW, SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { selectCalculation } from '../holdover/holdoverSelectors';
import { createAppStore } from '../store/createAppStore';
import { startApp } from '../store/startApp';
import type { DatasetFile } from './datasetFile';
import { selectDataset } from './datasetSelectors';
import { checkForUpdates } from './datasetUpdateThunks';

const FAA_REVISION = reissueDatasetFile('FAA', 'Revision 1.0', 1);

/** Starts the app's store and checks a source that serves `file` as the FAA's. */
async function checkWithFaaFile(
  file: DatasetFile,
  textsByKey = createSampleRecords({ conditions: LIGHT_SNOW }),
) {
  jest.useFakeTimers();
  const services = createFakeServices({ baseClock: createFrozenClock(SAMPLE_NOW_MS), textsByKey });
  services.datasetSource.fetchLatestFile = async (publisher) =>
    publisher === 'FAA' ? JSON.stringify(file) : null;
  const setItem = jest.spyOn(services.storage, 'setItem');
  const store = createAppStore(services);
  await startApp(store, services);
  const outcome = await store.dispatch(checkForUpdates());
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, state: store.getState(), textsByKey, setItem };
}

it('applies an FAA update to EASA', async () => {
  const { state } = await checkWithFaaFile(FAA_REVISION);

  expect(selectDataset(state, 'EASA')).toMatchObject({ authority: 'EASA', edition: FAA_REVISION.edition });
});

it('indexes an updated dataset once', async () => {
  const { state } = await checkWithFaaFile(FAA_REVISION);

  expect(selectDataset(state, 'FAA') === selectDataset({ ...state }, 'FAA')).toBe(true);
});

it('refuses the file of another publisher', async () => {
  const { outcome } = await checkWithFaaFile(reissueDatasetFile('TC', 'Revision 1.0', 1));

  expect(outcome).toBe('failed');
});

it('keeps a tapped intensity when the visibility table is unchanged', async () => {
  const { state } = await checkWithFaaFile(FAA_REVISION);

  expect(selectCalculation(state)).toMatchObject({ result: { minMinutes: 55 } });
});

it('clears a tapped intensity whose visibility range the update changes', async () => {
  const { visibilityTable } = reissueDatasetFile('TC', 'Revision 1.0', 1);
  const textsByKey = createSampleRecords({ conditions: { ...LIGHT_SNOW, lighting: 'day' } });
  const { state } = await checkWithFaaFile({ ...FAA_REVISION, visibilityTable }, textsByKey);

  expect(selectCalculation(state)).toEqual({ kind: 'incomplete', missingInput: 'intensity' });
});

it('writes less than 1 MB per value, also with an active and a pending file', async () => {
  const { textsByKey } = await checkWithFaaFile(FAA_REVISION);
  const { outcome, setItem } = await checkWithFaaFile(
    reissueDatasetFile('FAA', 'Revision 2.0', 2),
    textsByKey,
  );

  expect(outcome).toBe('found');
  expect(Math.max(...setItem.mock.calls.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(1_000_000);
});
