import { createDataset } from '../../../src/services/dataset/createDataset';
import { FIXTURE_EDITION_DIRECTORY } from '../../../test/createTestEdition';
import { buildDatasetFile } from '../edition/buildDatasetFile';
import { readEditionDirectory } from '../edition/editionDirectory';
import { verifyEdition } from './verifyEdition';

const records = readEditionDirectory(FIXTURE_EDITION_DIRECTORY);

function findOutcomes(appRecords, kind) {
  const dataset = createDataset(buildDatasetFile(appRecords), 'FAA');
  return verifyEdition(records, dataset).filter((outcome) => outcome.kind === kind);
}

it('finds no difference in a dataset built from the same rows', () => {
  expect(findOutcomes(records, 'different')).toEqual([]);
});

it('lists the row that is colder than the LOUT as unreachable', () => {
  expect(findOutcomes(records, 'unreachable')).toMatchObject([
    { location: expect.stringContaining('holdover-times.csv:4'), detail: 'it is colder than the LOUT' },
  ]);
});

it.each([
  ['holdover time', 'holdoverTimes', 3, { max_minutes: 91 }, 'holdover-times.csv:5'],
  ['restriction', 'holdoverTimes', 4, { restriction: 'aboveZeroOnly' }, 'holdover-times.csv:6'],
  ['LOUT', 'fluids', 1, { lout_high_speed_c: -20 }, 'holdover-times.csv:8'],
  ['degree-specific time', 'degreeSpecificTimes', 1, { min_minutes: 45 }, 'degree-specific-times.csv:3'],
  ['allowance time', 'allowanceTimes', 1, { minutes: 26 }, 'allowance-times.csv:3'],
  ['snow intensity', 'visibilities', 0, { intensity: 'light' }, 'snow-visibility.csv:2'],
])('names the affected row when the app has another %s', (_title, group, index, change, expectedLocation) => {
  const appRecords = readEditionDirectory(FIXTURE_EDITION_DIRECTORY);
  Object.assign(appRecords[group][index], change);

  expect(findOutcomes(appRecords, 'different')).toMatchObject([
    { location: expect.stringContaining(expectedLocation) },
  ]);
});
