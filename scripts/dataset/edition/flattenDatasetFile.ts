import type {
  AllowanceTable,
  DatasetFile,
  DegreeSpecificTable,
  Fluid,
  HoldoverTable,
  TableColumn,
  VisibilityTable,
} from '../../../src/services/dataset/datasetFile';
import type {
  AllowanceRecord,
  DegreeSpecificRecord,
  EditionRecords,
  FluidRecord,
  HoldoverRecord,
  VisibilityRecord,
} from './editionFormat';

function pairCellsWithColumns<Cell>(cells: (Cell | null)[], columns: TableColumn[]): [Cell, TableColumn][] {
  return columns.flatMap((column, index) => {
    const cell = cells[index];
    return cell ? [[cell, column]] : [];
  });
}

function flattenFluid(fluid: Fluid): FluidRecord[] {
  return fluid.listings.map(({ mixture, loutC }) => ({
    location: `Fluid ${fluid.id}`,
    fluid_id: fluid.id,
    fluid_type: fluid.type,
    manufacturer: fluid.manufacturer,
    name: fluid.name,
    glycol: fluid.glycol,
    test_expiry_date: fluid.testExpiryDate,
    mixture,
    lout_low_speed_c: loutC.low,
    lout_middle_speed_c: loutC.middle,
    lout_high_speed_c: loutC.high,
    allowance_group: fluid.allowanceGroup,
  }));
}

function flattenHoldoverTable(table: HoldoverTable): HoldoverRecord[] {
  return table.rows.flatMap((row) =>
    pairCellsWithColumns(row.cells, table.columns).map(([[minMinutes, maxMinutes, restriction], column]) => ({
      location: `Table ${table.table}`,
      table: table.table,
      page: table.page,
      fluid_type: table.fluidType,
      fluid_id: table.fluidId,
      flaps: table.flaps,
      wing_surface: table.wingSurface,
      speed_class: table.speedClass,
      mixture: row.mixture,
      ...column,
      temperature_band_c: row.band,
      min_minutes: minMinutes,
      max_minutes: maxMinutes,
      restriction: restriction ?? null,
    })),
  );
}

function flattenDegreeSpecificTable(table: DegreeSpecificTable): DegreeSpecificRecord[] {
  return table.rows.flatMap((row) =>
    pairCellsWithColumns(row.cells, table.columns).map(([[minMinutes, maxMinutes], column]) => ({
      location: `Table ${table.standardTable}`,
      standard_table: table.standardTable,
      fluid_type: table.fluidType,
      fluid_id: table.fluidId,
      flaps: table.flaps,
      speed_class: table.speedClass,
      mixture: table.mixture,
      ...column,
      temperature_c: row.temperatureC,
      min_minutes: minMinutes,
      max_minutes: maxMinutes,
    })),
  );
}

function flattenAllowanceTable({
  table,
  page,
  allowanceGroup,
  flaps,
  rows,
}: AllowanceTable): AllowanceRecord[] {
  return rows.map((row) => ({
    location: `Table ${table}`,
    table,
    page,
    allowance_group: allowanceGroup,
    flaps,
    weather: row.weather,
    intensity: row.intensity,
    temperature_band_c: row.band,
    min_rotation_speed_kt: row.minRotationSpeedKt,
    minutes: row.minutes,
  }));
}

function flattenVisibilityTable({ table, page, rows }: VisibilityTable): VisibilityRecord[] {
  return rows.map((row) => ({
    location: `Table ${table}`,
    table,
    page,
    lighting: row.lighting,
    temperature_band_c: row.band,
    max_visibility_sm: row.maxVisibilitySm,
    max_visibility_m: row.maxVisibilityM,
    intensity: row.intensity,
  }));
}

/** The inverse of `buildDatasetFile`. */
export function flattenDatasetFile(file: DatasetFile): EditionRecords {
  return {
    edition: file.edition,
    fluids: file.fluids.flatMap(flattenFluid),
    holdoverTimes: file.holdoverTables.flatMap(flattenHoldoverTable),
    degreeSpecificTimes: file.degreeSpecificTables.flatMap(flattenDegreeSpecificTable),
    allowanceTimes: file.allowanceTables.flatMap(flattenAllowanceTable),
    visibilities: flattenVisibilityTable(file.visibilityTable),
  };
}
