import { CsvError, parse } from 'csv-parse/sync';
import { CommandError } from '../../runCommand';
import { throwIfProblems } from '../throwIfProblems';
import { readTextFile } from './readTextFile';

export interface CsvRow {
  /** "path:line". */
  location: string;
  textsByColumn: Record<string, string>;
}

interface CsvLine {
  location: string;
  cells: string[];
}

const DELIMITER_PATTERN = /[,;\t|]/;
/** The apostrophe that the export puts before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[-=+@\uFF0B\uFF0D\uFF1D\uFF20])/;

function normalizeColumnName(text: string): string {
  return text
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function normalizeCell(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '');
}

/** Returns the non-empty lines from the header on. The header is the first line that names two `columns`. */
function parseLines(path: string, columns: string[]): CsvLine[] {
  const textLines = readTextFile(path).split(/\r\n|\r|\n/);
  const headerIndex = textLines.findIndex(
    (line) =>
      line.split(DELIMITER_PATTERN).filter((text) => columns.includes(normalizeColumnName(text))).length >= 2,
  );
  const delimiter = textLines[headerIndex]?.match(DELIMITER_PATTERN)?.[0];
  if (!delimiter) return [];

  const lines: CsvLine[] = [];
  try {
    parse(textLines.map((line, index) => (index < headerIndex ? '' : line)).join('\n'), {
      delimiter,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells, context) => {
        lines.push({ location: `${path}:${context.lines}`, cells: cells.map(normalizeCell) });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new CommandError(`${path}: ${error.message}`) : error;
  }
  return lines;
}

/** Reads a CSV file as spreadsheets save it. It must have all `columns`, in any order, and may have others. */
export function readCsvRows(path: string, columns: string[]): CsvRow[] {
  const [headerLine, ...lines] = parseLines(path, columns);
  if (!headerLine) throw new CommandError(`${path}: no header row; expected ${columns.join(',')}`);

  const header = headerLine.cells.map(normalizeColumnName);
  throwIfProblems(
    columns.flatMap((column) => {
      const count = header.filter((name) => name === column).length;
      return count === 1
        ? []
        : `${headerLine.location}: ${count === 0 ? 'missing' : 'duplicate'} column ${column}`;
    }),
  );

  // A lost or extra delimiter would shift values into the neighbouring columns.
  throwIfProblems(
    lines
      .filter(({ cells }) => cells.length !== header.length)
      .map(({ location, cells }) => `${location}: expected ${header.length} cells, found ${cells.length}`),
  );
  return lines.map(({ location, cells }) => ({
    location,
    textsByColumn: Object.fromEntries(cells.map((text, index) => [header[index], text])),
  }));
}
