import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { loadBundledDataset } from '../../src/services/dataset/loadBundledDataset';
import { CommandError, runCommand } from '../runCommand';
import { readEditionDirectory } from './edition/editionDirectory';
import { EDITION_FILE_NAME } from './edition/editionFormat';
import { formatCount } from './reportText';
import { countOutcomes, formatOutcomes, type RowOutcome } from './verify/rowOutcome';
import { verifyEdition } from './verify/verifyEdition';
import { verifyWorkedCases, WORKED_CASE_FORMAT } from './verify/verifyWorkedCases';

function findEditionDirectories(directory: string): string[] {
  const candidates = [directory, ...readdirSync(directory).map((name) => join(directory, name))];
  const editionDirectories = candidates.filter((candidate) => existsSync(join(candidate, EDITION_FILE_NAME)));
  if (editionDirectories.length > 0) return editionDirectories;
  throw new CommandError(`${directory}: no ${EDITION_FILE_NAME} in this directory or its subdirectories`);
}

void runCommand({ script: 'data:verify', positionals: ['directory'] }, ({ directory }) => {
  let differenceCount = 0;
  function reportOutcomes(title: string, outcomes: RowOutcome[]): void {
    console.log(formatOutcomes(title, outcomes));
    differenceCount += countOutcomes(outcomes, 'different');
  }

  for (const editionDirectory of findEditionDirectories(directory)) {
    const records = readEditionDirectory(editionDirectory);
    const { publisher, season } = records.edition;
    reportOutcomes(`${publisher} ${season}`, verifyEdition(records, loadBundledDataset(publisher)));
  }
  if (existsSync(join(directory, WORKED_CASE_FORMAT.fileName))) {
    reportOutcomes('Worked cases', verifyWorkedCases(directory, loadBundledDataset));
  } else {
    console.log(`Worked cases: not run, because ${directory} has no ${WORKED_CASE_FORMAT.fileName}`);
  }

  const summary = formatCount(differenceCount, 'difference');
  if (differenceCount > 0) throw new CommandError(summary);
  console.log(summary);
});
