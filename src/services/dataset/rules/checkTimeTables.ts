import { getIntensities } from '../../holdover/weather';
import type { DatasetFile, DegreeSpecificTable, Fluid, HoldoverTable } from '../datasetFile';
import {
  checkBandOverlap,
  describeTableConflict,
  forEachPair,
  prefixProblems,
  type ReportProblem,
} from './datasetProblem';

type TimeTable = HoldoverTable | DegreeSpecificTable;

/** A null selector serves every value. */
function doSelectorsOverlap(first: string | null, second: string | null): boolean {
  return first === null || second === null || first === second;
}

/** Compares the selectors that standard and degree-specific tables have in common. */
function doTablesOverlap(first: TimeTable, second: TimeTable): boolean {
  return (
    first.fluidId === second.fluidId &&
    first.fluidType === second.fluidType &&
    first.flaps === second.flaps &&
    doSelectorsOverlap(first.speedClass, second.speedClass) &&
    first.columns.some(({ weather }) => second.columns.some((column) => column.weather === weather))
  );
}

function checkFluidReference(table: TimeTable, fluids: Fluid[], report: ReportProblem): void {
  if (table.fluidId === null) return;
  const fluid = fluids.find(({ id }) => id === table.fluidId);
  if (!fluid) {
    report(`unknown fluid "${table.fluidId}"`, table);
  } else if (fluid.type !== table.fluidType) {
    report(`fluid ${fluid.id} is Type ${fluid.type}, not Type ${table.fluidType}`, table);
  }
}

function checkColumns({ columns }: TimeTable, report: ReportProblem): void {
  for (const column of columns) {
    if (column.intensity !== null && !getIntensities(column.weather).includes(column.intensity)) {
      report(`${column.weather} has no intensity "${column.intensity}"`, column);
    }
  }
  forEachPair(columns, (first, second) => {
    if (first.weather === second.weather && doSelectorsOverlap(first.intensity, second.intensity)) {
      report(`two ${first.weather} columns serve the same intensity`, first, second);
    }
  });
}

function checkCells({ columns, rows }: TimeTable, report: ReportProblem): void {
  for (const row of rows) {
    if (row.cells.length !== columns.length) {
      report(`a row has ${row.cells.length} cells for ${columns.length} columns`, row);
    }
    for (const cell of row.cells) {
      if (cell === null) continue;
      const [minMinutes, maxMinutes] = cell;
      if (minMinutes > maxMinutes) report(`minimum ${minMinutes} is above maximum ${maxMinutes}`, cell);
    }
  }
}

function checkTimeTable(table: TimeTable, fluids: Fluid[], report: ReportProblem): void {
  checkFluidReference(table, fluids, report);
  checkColumns(table, report);
  checkCells(table, report);
}

function checkHoldoverRows({ fluidType, rows }: HoldoverTable, report: ReportProblem): void {
  for (const row of rows) {
    if (fluidType === 'I' && row.mixture !== null) report('a Type I row must have no mixture', row);
    if (fluidType !== 'I' && row.mixture === null) report(`a Type ${fluidType} row must have a mixture`, row);
  }
  forEachPair(rows, (first, second) => {
    if (first.mixture === second.mixture) checkBandOverlap(first, second, report);
  });
}

export function checkHoldoverTables({ holdoverTables, fluids }: DatasetFile, report: ReportProblem): void {
  for (const table of holdoverTables) {
    const reportInTable = prefixProblems(`Table ${table.table}`, report);
    checkTimeTable(table, fluids, reportInTable);
    checkHoldoverRows(table, reportInTable);
  }
  forEachPair(holdoverTables, (first, second) => {
    if (doTablesOverlap(first, second) && doSelectorsOverlap(first.wingSurface, second.wingSurface)) {
      report(describeTableConflict(first, second), first, second);
    }
  });
}

function isRefinementOf(table: DegreeSpecificTable, standardTable: HoldoverTable): boolean {
  return (
    table.standardTable === standardTable.table &&
    table.speedClass === standardTable.speedClass &&
    doTablesOverlap(table, standardTable)
  );
}

export function checkDegreeSpecificTables(file: DatasetFile, report: ReportProblem): void {
  for (const table of file.degreeSpecificTables) {
    const reportInTable = prefixProblems(`Degree-specific times of Table ${table.standardTable}`, report);
    checkTimeTable(table, file.fluids, reportInTable);
    if (!file.holdoverTables.some((standardTable) => isRefinementOf(table, standardTable))) {
      reportInTable('no standard table has this number, fluid, flap setting and speed class', table);
    }
    forEachPair(table.rows, (first, second) => {
      if (first.temperatureC === second.temperatureC) {
        reportInTable(`duplicate row for ${first.temperatureC} °C`, first, second);
      }
    });
  }
  forEachPair(file.degreeSpecificTables, (first, second) => {
    if (doTablesOverlap(first, second) && first.mixture === second.mixture) {
      report(`Degree-specific times of Table ${first.standardTable}: duplicate table`, first, second);
    }
  });
}
