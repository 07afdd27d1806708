import { loadBundledDatasetFile } from '../../src/services/dataset/loadBundledDataset';
import { writeEditionDirectory } from '../dataset/edition/editionDirectory';
import { flattenDatasetFile } from '../dataset/edition/flattenDatasetFile';
import { summarizeEdition } from '../dataset/reportText';
import { runCommand } from '../runCommand';
import { extractEdition } from './extractEdition';
import { readPdfPages } from './pdf/readPdfPages';

void runCommand(
  { script: 'data:extract', positionals: ['pdf', 'outputDirectory'] },
  async ({ pdf, outputDirectory }) => {
    const bundledFluids = flattenDatasetFile(loadBundledDatasetFile('FAA')).fluids;
    const { records, notices } = extractEdition(await readPdfPages(pdf), bundledFluids);
    writeEditionDirectory(outputDirectory, records);
    console.log([summarizeEdition(records), ...notices, `Wrote ${outputDirectory}`].join('\n'));
  },
);
