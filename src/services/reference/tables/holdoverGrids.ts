import { WING_SURFACE_LABELS } from '../../aircraft/aircraft';
import type {
  DegreeSpecificTable,
  HoldoverCell,
  HoldoverRow,
  HoldoverTable,
  TableColumn,
} from '../../dataset/datasetFile';
import { isInBand } from '../../dataset/temperatureBand';
import type { Restriction } from '../../dataset/vocabulary';
import { findColumnIndex } from '../../holdover/findTableCell';
import type { HoldoverQuery } from '../../holdover/holdoverTypes';
import { formatTemperature } from '../../holdover/temperature';
import { formatWeather } from '../../holdover/weatherLabels';
import { formatBandHeader, type GridCell, type GridRowGroup, type TableGrid } from './tableGrid';

const RESTRICTION_LABELS: Record<Restriction, string> = {
  aboveZeroOnly: 'above 0 °C',
  notBelowMinus10: 'to −10 °C',
};

function createCell(cell: HoldoverCell | null | undefined, isHighlighted: boolean): GridCell | null {
  if (!cell) return null;
  const [minMinutes, maxMinutes, restriction] = cell;
  return {
    minMinutes,
    maxMinutes,
    restriction: restriction ? RESTRICTION_LABELS[restriction] : null,
    isHighlighted,
  };
}

function formatColumn(column: TableColumn): string {
  return column.weather === 'freezingFog' ? 'Freezing fog, mist, ice crystals' : formatWeather(column);
}

function isQueriedRow({ band, mixture }: HoldoverRow, query: HoldoverQuery | null): boolean {
  return (
    query !== null && (mixture === null || mixture === query.mixture) && isInBand(band, query.temperatureC)
  );
}

function groupRowsByBand(
  rows: HoldoverRow[],
  getCells: (row: HoldoverRow) => (GridCell | null)[],
): GridRowGroup[] {
  return [...new Set(rows.map((row) => row.band))].map((band) => ({
    label: formatBandHeader(band),
    rows: rows
      .filter((row) => row.band === band)
      .map((row) => ({ mixture: row.mixture, cells: getCells(row) })),
  }));
}

export function createStandardGrid(table: HoldoverTable, query: HoldoverQuery | null): TableGrid {
  const queriedColumnIndex = query ? findColumnIndex(table.columns, query) : -1;
  return {
    title: 'Holdover times',
    rowAxis: 'temperature',
    timeFormat: 'hoursAndMinutes',
    columnLabels: table.columns.map(formatColumn),
    rowGroups: groupRowsByBand(table.rows, (row) =>
      row.cells.map((cell, columnIndex) =>
        createCell(cell, columnIndex === queriedColumnIndex && isQueriedRow(row, query)),
      ),
    ),
  };
}

function isSameRow(first: HoldoverRow, second: HoldoverRow): boolean {
  return first.band === second.band && first.mixture === second.mixture;
}

function isQueriedFrostTable(
  { fluidType, wingSurface }: HoldoverTable,
  query: HoldoverQuery | null,
): boolean {
  return fluidType === query?.fluidType && (wingSurface === null || wingSurface === query.wingSurface);
}

/** Each of `tables` has one column, and becomes one column of the grid. */
function createFrostGrid(title: string, tables: HoldoverTable[], query: HoldoverQuery | null): TableGrid {
  const distinctRows = tables
    .flatMap((table) => table.rows)
    .filter((row, index, rows) => rows.findIndex((other) => isSameRow(other, row)) === index);
  return {
    title,
    rowAxis: 'temperature',
    timeFormat: 'hoursAndMinutes',
    columnLabels: tables.map(({ wingSurface, fluidType }) =>
      wingSurface ? WING_SURFACE_LABELS[wingSurface] : `Type ${fluidType}`,
    ),
    rowGroups: groupRowsByBand(distinctRows, (row) =>
      tables.map((table) =>
        createCell(
          table.rows.find((other) => isSameRow(other, row))?.cells[0],
          isQueriedFrostTable(table, query) && isQueriedRow(row, query),
        ),
      ),
    ),
  };
}

/** The printed frost table has two halves, because Type I has no mixtures (Tables p. 10). */
export function createFrostGrids(tables: HoldoverTable[], query: HoldoverQuery | null): TableGrid[] {
  const typeITables = tables.filter((table) => table.fluidType === 'I');
  const thickenedFluidTables = tables.filter((table) => table.fluidType !== 'I');
  return [
    createFrostGrid('Type I', typeITables, query),
    createFrostGrid('Types II, III and IV', thickenedFluidTables, query),
  ];
}

/** Degrees are columns, so that the headers stay in view. Between whole degrees, both neighbours are highlighted. */
export function createDegreeSpecificGrid(table: DegreeSpecificTable, query: HoldoverQuery | null): TableGrid {
  function isQueried(weatherIndex: number, temperatureC: number): boolean {
    return (
      query !== null &&
      weatherIndex === findColumnIndex(table.columns, query) &&
      Math.abs(temperatureC - query.temperatureC) < 1
    );
  }

  return {
    title: `Degree-specific times, ${table.mixture}`,
    rowAxis: 'weather',
    timeFormat: 'hoursAndMinutes',
    columnLabels: table.rows.map(({ temperatureC }) => formatTemperature(temperatureC, 'C')),
    rowGroups: table.columns.map((column, weatherIndex) => {
      const cells = table.rows.map((row) =>
        createCell(row.cells[weatherIndex], isQueried(weatherIndex, row.temperatureC)),
      );
      return { label: formatColumn(column), rows: [{ mixture: null, cells }] };
    }),
  };
}
