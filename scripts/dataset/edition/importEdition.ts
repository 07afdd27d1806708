import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { summarizeEdition } from '../reportText';
import { buildDatasetFile } from './buildDatasetFile';
import { readEditionDirectory } from './editionDirectory';
import { DEGREE_SPECIFIC_FORMAT } from './editionFormat';
import { formatDatasetFile } from './formatDatasetFile';

/** Writes the edition in `directory` to its publisher's file in `outputDirectory`, and returns a report. */
export function importEdition(directory: string, outputDirectory: string): string {
  const records = readEditionDirectory(directory);
  const outputPath = join(outputDirectory, `${records.edition.publisher.toLowerCase()}.json`);
  writeFileSync(outputPath, formatDatasetFile(buildDatasetFile(records)));

  const lines = [summarizeEdition(records), `Wrote ${outputPath}`];
  if (records.degreeSpecificTimes.length === 0) {
    lines.push(
      `${directory} has no ${DEGREE_SPECIFIC_FORMAT.fileName}, so this edition has standard times only.`,
    );
  }
  return lines.join('\n');
}
