import type { Dataset } from '../dataset/createDataset';
import type { HoldoverCell, HoldoverTable, TableColumn } from '../dataset/datasetFile';
import { isInBand } from '../dataset/temperatureBand';
import type { Conditions, HoldoverQuery } from './holdoverTypes';
import { getSpeedClass } from './lout';
import { isLightSnowWithRain } from './weather';

/** Returns the index of the column for `conditions`, or -1. */
export function findColumnIndex(columns: TableColumn[], conditions: Conditions): number {
  const readsFreezingRain = isLightSnowWithRain(conditions);
  const weather = readsFreezingRain ? 'freezingRain' : conditions.weather;
  const intensity = readsFreezingRain ? 'light' : conditions.intensity;

  return columns.findIndex(
    (column) => column.weather === weather && (column.intensity === null || column.intensity === intensity),
  );
}

export function isFrostTable(table: HoldoverTable): boolean {
  return table.columns[0]?.weather === 'activeFrost';
}

/** `query.fluidId` is ignored for frost and for Type I, which have no brand tables. */
export function findHoldoverTable(dataset: Dataset, query: HoldoverQuery): HoldoverTable | undefined {
  const isFrost = query.weather === 'activeFrost';
  const fluidId = isFrost || query.fluidType === 'I' ? null : query.fluidId;
  const speedClass = getSpeedClass(query.rotationSpeed);

  return dataset.holdoverTablesByKey
    .get(fluidId ?? query.fluidType)
    ?.find(
      (table) =>
        table.flaps === query.flaps &&
        isFrostTable(table) === isFrost &&
        (table.wingSurface === null || table.wingSurface === query.wingSurface) &&
        (table.speedClass === null || table.speedClass === speedClass),
    );
}

export function findStandardCell(
  table: HoldoverTable,
  query: HoldoverQuery,
): { band: string; cell: HoldoverCell } | null {
  const row = table.rows.find(
    ({ mixture, band }) =>
      (mixture === null || mixture === query.mixture) && isInBand(band, query.temperatureC),
  );
  const cell = row?.cells[findColumnIndex(table.columns, query)];
  return row && cell ? { band: row.band, cell } : null;
}

/** A fractional `temperatureC` takes the shorter times of its floor and ceiling, or null if either has none. */
export function findDegreeSpecificRange(
  dataset: Dataset,
  standardTable: HoldoverTable,
  query: HoldoverQuery,
): [minMinutes: number, maxMinutes: number] | null {
  const table = dataset.degreeSpecificTablesByKey
    .get(standardTable.fluidId ?? standardTable.fluidType)
    ?.find(
      (candidate) =>
        candidate.standardTable === standardTable.table &&
        candidate.flaps === query.flaps &&
        candidate.mixture === query.mixture,
    );
  const columnIndex = table ? findColumnIndex(table.columns, query) : -1;
  if (!table || columnIndex === -1) return null;

  const colderC = Math.floor(query.temperatureC);
  const warmerC = Math.ceil(query.temperatureC);
  const colderRow = table.rows.find((row) => row.temperatureC === colderC);
  const warmerRow = warmerC === colderC ? colderRow : table.rows.find((row) => row.temperatureC === warmerC);
  const colderCell = colderRow?.cells[columnIndex];
  const warmerCell = warmerRow?.cells[columnIndex];
  if (!colderCell || !warmerCell) return null;

  return [Math.min(colderCell[0], warmerCell[0]), Math.min(colderCell[1], warmerCell[1])];
}
