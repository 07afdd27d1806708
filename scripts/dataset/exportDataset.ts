import { getPublisher } from '../../src/services/dataset/createDataset';
import { loadBundledDatasetFile } from '../../src/services/dataset/loadBundledDataset';
import { AUTHORITIES } from '../../src/services/dataset/vocabulary';
import { CommandError, runCommand } from '../runCommand';
import { writeEditionDirectory } from './edition/editionDirectory';
import { flattenDatasetFile } from './edition/flattenDatasetFile';
import { summarizeEdition } from './reportText';

void runCommand({ script: 'data:export', positionals: ['authority', 'outputDirectory'] }, (positionals) => {
  const authority = AUTHORITIES.find((name) => name === positionals.authority.toUpperCase());
  if (!authority) {
    throw new CommandError(`authority "${positionals.authority}": expected one of ${AUTHORITIES.join(', ')}`);
  }

  const records = flattenDatasetFile(loadBundledDatasetFile(getPublisher(authority)));
  writeEditionDirectory(positionals.outputDirectory, records);
  if (authority === 'EASA') console.log('EASA uses the FAA tables.');
  console.log(`${summarizeEdition(records)}\nWrote ${positionals.outputDirectory}`);
});
