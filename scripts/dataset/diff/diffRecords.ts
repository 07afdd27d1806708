import { doBandsOverlap } from '../../../src/services/dataset/temperatureBand';
import { getRecordKey, groupBy } from '../groupBy';

/** In the order of the report. */
export const SECTIONS = [
  'Longer times',
  'Changed limits',
  'Added fluids',
  'Removed fluids',
  'Added rows',
  'Shorter times',
  'Removed rows',
  'Other changes',
] as const;

export interface Difference {
  section: (typeof SECTIONS)[number];
  text: string;
  /** The largest change of a time, which orders a section. */
  changeMinutes?: number;
}

type CsvRecord = Record<string, string | number | null>;

interface RecordFormat {
  schema: { shape: object };
  keyColumns: readonly string[];
}

const BAND_COLUMN = 'temperature_band_c';
const SOURCE_COLUMNS = ['table', 'standard_table', 'page'];
const MINUTE_COLUMNS = ['min_minutes', 'max_minutes', 'minutes'];
const DESCRIPTIVE_COLUMNS = ['manufacturer', 'name', 'glycol', 'test_expiry_date'];

function describeKeyValue(column: string, value: string): string {
  if (column === 'fluid_type' || column === 'allowance_group') return `Type ${value}`;
  if (column === 'flaps') return `flaps ${value}`;
  if (column === 'speed_class') return `${value} speed`;
  if (column === 'max_visibility_m') return `visibility up to ${value} m`;
  return column.startsWith('temperature') ? `${value} °C` : value;
}

function describeRecord(record: CsvRecord, { keyColumns }: RecordFormat): string {
  const table = record.table ?? record.standard_table;
  const keyValues = keyColumns
    .filter((column) => record[column] !== null)
    .map((column) => describeKeyValue(column, String(record[column])));
  return (table ? [`Table ${table}`, ...keyValues] : keyValues).join(', ');
}

function getDataColumns(format: RecordFormat): string[] {
  return Object.keys(format.schema.shape).filter((column) => !SOURCE_COLUMNS.includes(column));
}

function describeWithValues(record: CsvRecord, format: RecordFormat): string {
  const values = getDataColumns(format)
    .filter((column) => !format.keyColumns.includes(column) && record[column] !== null)
    .map((column) => `${column} ${record[column]}`);
  return `${describeRecord(record, format)}: ${values.join(', ')}`;
}

/** Every row of a moved table gives the same text, which the report lists once. */
function diffSource(oldRecord: CsvRecord, newRecord: CsvRecord): Difference[] {
  const [oldSource, newSource] = [oldRecord, newRecord].map((record) =>
    SOURCE_COLUMNS.flatMap((column) => (column in record ? `${column} ${record[column]}` : [])).join(', '),
  );
  return oldSource === newSource ? [] : [{ section: 'Other changes', text: `${oldSource} → ${newSource}` }];
}

function diffValues(oldRecord: CsvRecord, newRecord: CsvRecord, format: RecordFormat): Difference[] {
  const columns = getDataColumns(format).filter((column) => oldRecord[column] !== newRecord[column]);
  if (columns.length === 0) return [];

  const changes = columns.map(
    (column) => `${column} ${oldRecord[column] ?? 'none'} → ${newRecord[column] ?? 'none'}`,
  );
  const text = `${describeRecord(newRecord, format)}: ${changes.join(', ')}`;
  const increases = columns
    .filter((column) => MINUTE_COLUMNS.includes(column))
    .map((column) => Number(newRecord[column]) - Number(oldRecord[column]));

  if (increases.some((increase) => increase > 0)) {
    return [{ section: 'Longer times', text, changeMinutes: Math.max(...increases) }];
  }
  if (increases.length === columns.length) {
    return [{ section: 'Shorter times', text, changeMinutes: -Math.min(...increases) }];
  }
  const isDescriptive = columns.every((column) => DESCRIPTIVE_COLUMNS.includes(column));
  return [{ section: isDescriptive ? 'Other changes' : 'Changed limits', text }];
}

function doTemperaturesOverlap(first: CsvRecord, second: CsvRecord): boolean {
  return !(BAND_COLUMN in first) || doBandsOverlap(String(first[BAND_COLUMN]), String(second[BAND_COLUMN]));
}

/** Pairs rows by their conditions. Bands need only overlap, so that a moved band limit hides no longer time. */
export function diffRecords(
  oldRecords: CsvRecord[],
  newRecords: CsvRecord[],
  format: RecordFormat,
): Difference[] {
  const conditionColumns = format.keyColumns.filter((column) => column !== BAND_COLUMN);
  const oldRecordsByConditions = groupBy(oldRecords, (record) => getRecordKey(record, conditionColumns));
  const removedRecords = new Set(oldRecords);
  const differences: Difference[] = [];

  for (const newRecord of newRecords) {
    const candidates = oldRecordsByConditions.get(getRecordKey(newRecord, conditionColumns)) ?? [];
    const matches = candidates.filter((oldRecord) => doTemperaturesOverlap(oldRecord, newRecord));
    if (matches.length === 0) {
      differences.push({ section: 'Added rows', text: describeWithValues(newRecord, format) });
    }
    for (const oldRecord of matches) {
      removedRecords.delete(oldRecord);
      differences.push(...diffValues(oldRecord, newRecord, format), ...diffSource(oldRecord, newRecord));
    }
  }
  for (const record of removedRecords) {
    differences.push({ section: 'Removed rows', text: describeWithValues(record, format) });
  }
  return differences;
}
