import type {
  AllowanceTable,
  DatasetFile,
  DegreeSpecificTable,
  Fluid,
  HoldoverCell,
  HoldoverTable,
  TableColumn,
  VisibilityTable,
} from '../../../src/services/dataset/datasetFile';
import { findDatasetProblems } from '../../../src/services/dataset/rules/findDatasetProblems';
import { CommandError } from '../../runCommand';
import { groupByColumns } from '../groupBy';
import { throwIfProblems } from '../throwIfProblems';
import {
  EDITION_FILE_NAME,
  type AllowanceRecord,
  type DegreeSpecificRecord,
  type EditionRecords,
  type FluidRecord,
  type HoldoverRecord,
  type VisibilityRecord,
} from './editionFormat';
import { sortByPrintedColumn, sortRecords } from './sortRecords';

type TimeRecord = HoldoverRecord | DegreeSpecificRecord;

const FLUID_COLUMNS = [
  'fluid_id',
  'fluid_type',
  'manufacturer',
  'name',
  'glycol',
  'test_expiry_date',
  'allowance_group',
] as const;
const TIME_TABLE_COLUMNS = ['fluid_type', 'fluid_id', 'flaps', 'speed_class'] as const;

/** The source location of each built object, by which a problem names its file and line. */
const locations = new WeakMap<object, string>();

function trackLocation<Built extends object>({ location }: { location: string }, built: Built): Built {
  locations.set(built, location);
  return built;
}

/** Builds one object per group of `records` with equal values in `columns`. */
function buildGroups<Source extends { location: string }, Built extends object>(
  records: Source[],
  columns: readonly (keyof Source)[],
  build: (first: Source, group: Source[]) => Built,
): Built[] {
  return groupByColumns(records, columns).map((group) => trackLocation(group[0], build(group[0], group)));
}

function buildFluids(records: FluidRecord[]): Fluid[] {
  return buildGroups(records, FLUID_COLUMNS, (first, group) => ({
    id: first.fluid_id,
    type: first.fluid_type,
    manufacturer: first.manufacturer,
    name: first.name,
    glycol: first.glycol,
    testExpiryDate: first.test_expiry_date,
    allowanceGroup: first.allowance_group,
    listings: group.map((record) =>
      trackLocation(record, {
        mixture: record.mixture,
        loutC: {
          low: record.lout_low_speed_c,
          middle: record.lout_middle_speed_c,
          high: record.lout_high_speed_c,
        },
      }),
    ),
  }));
}

function buildColumns(records: TimeRecord[]): TableColumn[] {
  return buildGroups(sortByPrintedColumn(records), ['weather', 'intensity'], ({ weather, intensity }) => ({
    weather,
    intensity,
  }));
}

function buildCells<Source extends TimeRecord, Cell extends object>(
  rowRecords: Source[],
  columns: TableColumn[],
  buildCell: (record: Source) => Cell,
): (Cell | null)[] {
  return columns.map((column) => {
    const record = rowRecords.find(
      ({ weather, intensity }) => weather === column.weather && intensity === column.intensity,
    );
    return record ? trackLocation(record, buildCell(record)) : null;
  });
}

function buildRange(record: TimeRecord): [number, number] {
  return [record.min_minutes, record.max_minutes];
}

function buildHoldoverCell(record: HoldoverRecord): HoldoverCell {
  return record.restriction ? [...buildRange(record), record.restriction] : buildRange(record);
}

function buildHoldoverTables(records: HoldoverRecord[]): HoldoverTable[] {
  return buildGroups(records, ['table', 'page', 'wing_surface', ...TIME_TABLE_COLUMNS], (first, group) => {
    const columns = buildColumns(group);
    return {
      table: first.table,
      page: first.page,
      fluidType: first.fluid_type,
      fluidId: first.fluid_id,
      flaps: first.flaps,
      wingSurface: first.wing_surface,
      speedClass: first.speed_class,
      columns,
      rows: buildGroups(group, ['temperature_band_c', 'mixture'], (record, rowRecords) => ({
        band: record.temperature_band_c,
        mixture: record.mixture,
        cells: buildCells(rowRecords, columns, buildHoldoverCell),
      })),
    };
  });
}

function buildDegreeSpecificTables(records: DegreeSpecificRecord[]): DegreeSpecificTable[] {
  return buildGroups(records, ['standard_table', 'mixture', ...TIME_TABLE_COLUMNS], (first, group) => {
    const columns = buildColumns(group);
    return {
      standardTable: first.standard_table,
      fluidType: first.fluid_type,
      fluidId: first.fluid_id,
      flaps: first.flaps,
      speedClass: first.speed_class,
      mixture: first.mixture,
      columns,
      rows: buildGroups(group, ['temperature_c'], (record, rowRecords) => ({
        temperatureC: record.temperature_c,
        cells: buildCells(rowRecords, columns, buildRange),
      })),
    };
  });
}

function buildAllowanceTables(records: AllowanceRecord[]): AllowanceTable[] {
  return buildGroups(records, ['table', 'page', 'allowance_group', 'flaps'], (first, group) => ({
    table: first.table,
    page: first.page,
    allowanceGroup: first.allowance_group,
    flaps: first.flaps,
    rows: group.map((record) =>
      trackLocation(record, {
        weather: record.weather,
        intensity: record.intensity,
        band: record.temperature_band_c,
        minRotationSpeedKt: record.min_rotation_speed_kt,
        minutes: record.minutes,
      }),
    ),
  }));
}

function buildVisibilityTable(records: VisibilityRecord[]): VisibilityTable {
  const tables = buildGroups(records, ['table', 'page'], ({ table, page }, group) => ({
    table,
    page,
    rows: group.map((record) =>
      trackLocation(record, {
        lighting: record.lighting,
        band: record.temperature_band_c,
        maxVisibilitySm: record.max_visibility_sm,
        maxVisibilityM: record.max_visibility_m,
        intensity: record.intensity,
      }),
    ),
  }));
  if (tables[0] && tables.length === 1) return tables[0];
  throw new CommandError(`${formatLocations(tables)}: all visibility rows must have one table and page`);
}

function formatLocations(subjects: object[]): string {
  return subjects.map((subject) => locations.get(subject)).join(' and ');
}

/** Throws a `CommandError` with the location of each record that breaks a rule of the dataset. */
export function buildDatasetFile(unsortedRecords: EditionRecords): DatasetFile {
  const records = sortRecords(unsortedRecords);
  const file: DatasetFile = {
    edition: trackLocation({ location: EDITION_FILE_NAME }, records.edition),
    loutBufferC: 0,
    fluids: buildFluids(records.fluids),
    holdoverTables: buildHoldoverTables(records.holdoverTimes),
    degreeSpecificTables: buildDegreeSpecificTables(records.degreeSpecificTimes),
    allowanceTables: buildAllowanceTables(records.allowanceTimes),
    visibilityTable: buildVisibilityTable(records.visibilities),
  };
  throwIfProblems(
    findDatasetProblems(file).map(({ subjects, message }) => `${formatLocations(subjects)}: ${message}`),
  );
  return file;
}
