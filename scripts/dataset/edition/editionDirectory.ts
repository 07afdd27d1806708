import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Edition } from '../../../src/services/dataset/datasetFile';
import { EDITION_SCHEMA } from '../../../src/services/dataset/datasetFileSchema';
import { CommandError } from '../../runCommand';
import { formatCsvFile, readCsvFile, type CsvFormat } from '../csv/csvFile';
import { readTextFile } from '../csv/readTextFile';
import { throwIfProblems } from '../throwIfProblems';
import {
  ALLOWANCE_FORMAT,
  DEGREE_SPECIFIC_FORMAT,
  EDITION_FILE_NAME,
  FLUID_FORMAT,
  HOLDOVER_FORMAT,
  VISIBILITY_FORMAT,
  type EditionRecords,
} from './editionFormat';

interface OutputFile {
  path: string;
  /** null: the file must not exist. */
  content: string | null;
}

function readEditionFile(path: string): Edition {
  let value: unknown;
  try {
    value = JSON.parse(readTextFile(path));
  } catch (error) {
    throw error instanceof SyntaxError ? new CommandError(`${path}: ${error.message}`) : error;
  }

  const parsed = EDITION_SCHEMA.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new CommandError(
    parsed.error.issues.map((issue) => [path, ...issue.path, issue.message].join(': ')).join('\n'),
  );
}

export function readEditionDirectory(directory: string): EditionRecords {
  const hasDegreeSpecificFile = existsSync(join(directory, DEGREE_SPECIFIC_FORMAT.fileName));
  return {
    edition: readEditionFile(join(directory, EDITION_FILE_NAME)),
    fluids: readCsvFile(directory, FLUID_FORMAT),
    holdoverTimes: readCsvFile(directory, HOLDOVER_FORMAT),
    degreeSpecificTimes: hasDegreeSpecificFile ? readCsvFile(directory, DEGREE_SPECIFIC_FORMAT) : [],
    allowanceTimes: readCsvFile(directory, ALLOWANCE_FORMAT),
    visibilities: readCsvFile(directory, VISIBILITY_FORMAT),
  };
}

/**
 * Writes nothing if `directory` has an edition file with other content: it may hold corrections, or the
 * degree-specific times of another edition.
 */
export function writeEditionDirectory(directory: string, records: EditionRecords): void {
  function createCsvOutput<Values>(format: CsvFormat<Values>, rows: NoInfer<Values>[]): OutputFile {
    return {
      path: join(directory, format.fileName),
      content: rows.length > 0 ? formatCsvFile(rows, format) : null,
    };
  }

  const files: OutputFile[] = [
    { path: join(directory, EDITION_FILE_NAME), content: `${JSON.stringify(records.edition, null, 2)}\n` },
    createCsvOutput(FLUID_FORMAT, records.fluids),
    createCsvOutput(HOLDOVER_FORMAT, records.holdoverTimes),
    createCsvOutput(DEGREE_SPECIFIC_FORMAT, records.degreeSpecificTimes),
    createCsvOutput(ALLOWANCE_FORMAT, records.allowanceTimes),
    createCsvOutput(VISIBILITY_FORMAT, records.visibilities),
  ];
  throwIfProblems(
    files
      .filter(({ path, content }) => existsSync(path) && readFileSync(path, 'utf8') !== content)
      .map(({ path }) => `${path}: exists with other content; delete it or choose another output directory`),
  );

  mkdirSync(directory, { recursive: true });
  for (const { path, content } of files) {
    if (content !== null) writeFileSync(path, content);
  }
}
