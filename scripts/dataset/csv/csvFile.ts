import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import type { z } from 'zod';
import { CommandError } from '../../runCommand';
import { groupByColumns } from '../groupBy';
import { throwIfProblems } from '../throwIfProblems';
import { createDateReader } from './createDateReader';
import { readCsvRows, type CsvRow } from './readCsvRows';

export interface CsvFormat<Values> {
  fileName: string;
  /** An object schema with one cell schema per column. */
  schema: z.ZodType<Values> & { shape: object };
  /** The columns that identify a row. */
  keyColumns: readonly NoInfer<keyof Values & string>[];
  dateColumn?: NoInfer<keyof Values & string>;
}

/** `location` names the CSV line or PDF page that the values came from. */
export type Located<Values> = Values & { location: string };

function convertDatesToIso(rows: CsvRow[], column: string): CsvRow[] {
  const readDates = createDateReader(rows.map(({ textsByColumn }) => textsByColumn[column] ?? ''));
  return rows.map(({ location, textsByColumn }) => {
    const text = textsByColumn[column] ?? '';
    const dates = readDates(text);
    if (dates.length > 1) {
      throw new CommandError(
        `${location}: ${column} "${text}": could be ${dates.join(' or ')}; write it as YYYY-MM-DD`,
      );
    }
    return { location, textsByColumn: { ...textsByColumn, [column]: dates[0] ?? text } };
  });
}

export function findDuplicateRows<Values>(
  records: Located<NoInfer<Values>>[],
  format: CsvFormat<Values>,
): string[] {
  return groupByColumns(records, format.keyColumns).flatMap(([first, ...duplicates]) =>
    duplicates.map(({ location }) => `${location}: duplicate of the row at ${first.location}`),
  );
}

/** Throws a `CommandError` that names the file and line of each invalid value and duplicate row. */
export function readCsvFile<Values>(directory: string, format: CsvFormat<Values>): Located<Values>[] {
  const path = join(directory, format.fileName);
  const savedRows = readCsvRows(path, Object.keys(format.schema.shape));
  if (savedRows.length === 0) throw new CommandError(`${path}: no rows below the header`);
  const rows = format.dateColumn ? convertDatesToIso(savedRows, format.dateColumn) : savedRows;

  const records: Located<Values>[] = [];
  const problems: string[] = [];
  for (const { location, textsByColumn } of rows) {
    const parsed = format.schema.safeParse(textsByColumn);
    if (parsed.success) records.push({ ...parsed.data, location });
    for (const issue of parsed.error?.issues ?? []) {
      const column = String(issue.path[0]);
      problems.push(`${location}: ${column} "${textsByColumn[column]}": ${issue.message}`);
    }
  }
  throwIfProblems([...problems, ...findDuplicateRows(records, format)]);
  return records;
}

/** The byte order mark makes Excel read the text as UTF-8. */
export function formatCsvFile<Values>(records: Values[], format: CsvFormat<Values>): string {
  return stringify(records, {
    columns: Object.keys(format.schema.shape),
    header: true,
    bom: true,
    escape_formulas: true,
  });
}
