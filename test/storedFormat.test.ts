import { createSampleTexts, loadStoredData, SAMPLE_DATA_BY_KEY } from './storedSample';

// Devices hold data like this sample. When the test fails, add a migration; never edit the sample.
it('opens every value of stored format version 1 unchanged', async () => {
  expect(await loadStoredData(createSampleTexts())).toEqual(SAMPLE_DATA_BY_KEY);
});
