import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDataset } from '../../../src/services/dataset/createDataset';
import { createTestEdition } from '../../../test/createTestEdition';
import { buildDatasetFile } from '../edition/buildDatasetFile';
import { readEditionDirectory } from '../edition/editionDirectory';
import { verifyWorkedCases, WORKED_CASE_FORMAT } from './verifyWorkedCases';

const HEADER = Object.keys(WORKED_CASE_FORMAT.schema.shape).join(',');
const edition = createTestEdition();
const dataset = createDataset(buildDatasetFile(readEditionDirectory(edition.directory)), 'FAA');
afterAll(() => edition.remove());

it.each([
  ['snow,light', 'holdover,,50,90,3,false', 'equal'],
  ['snow,light', 'holdover,,50,95,3,false', 'different'],
  ['icePellets,light', 'allowance,,45,45,4,', 'equal'],
  ['icePellets,light', 'allowance,,45,45,5,', 'different'],
  ['snow,heavy', 'noHoldover,weatherNotCovered,,,,', 'equal'],
  ['snow,heavy', 'noHoldover,belowLout,,,,', 'different'],
])('reports "%s" with the expectation "%s" as %s', (precipitation, expectation, expectedKind) => {
  const row = `example,FAA,${precipitation},-2,IV,acme-shield,100/0,retracted,aluminum,high115,false,${expectation}`;
  writeFileSync(join(edition.directory, 'worked-cases.csv'), `${HEADER}\n${row}\n`);

  expect(verifyWorkedCases(edition.directory, () => dataset)).toMatchObject([{ kind: expectedKind }]);
});
