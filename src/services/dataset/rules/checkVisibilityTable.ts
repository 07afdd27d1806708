import { getMaxVisibility } from '../../holdover/getSnowIntensity';
import { getHeavierIntensity } from '../../holdover/weather';
import type { VisibilityRow, VisibilityTable } from '../datasetFile';
import { getTemperatureBand, isInBand } from '../temperatureBand';
import { LIGHTINGS, VISIBILITY_UNITS } from '../vocabulary';
import { checkBandOverlap, forEachPair, prefixProblems, type ReportProblem } from './datasetProblem';

/** Half the resolution of a band limit. */
const LIMIT_OFFSET_C = 0.05;

/** A gap between bands contains a band limit or a temperature next to one. */
function coversEveryTemperature(bandTexts: string[]): boolean {
  const temperaturesC = bandTexts
    .map(getTemperatureBand)
    .flatMap(({ warmLimitC, coldLimitC }) => [warmLimitC, coldLimitC])
    .filter(Number.isFinite)
    .flatMap((limitC) => [limitC - LIMIT_OFFSET_C, limitC, limitC + LIMIT_OFFSET_C]);
  return (
    bandTexts.length > 0 &&
    temperaturesC.every((temperatureC) => bandTexts.some((bandText) => isInBand(bandText, temperatureC)))
  );
}

function describeLimit({ maxVisibilitySm, maxVisibilityM }: VisibilityRow): string {
  return `${maxVisibilitySm ?? 'unlimited'} SM, ${maxVisibilityM ?? 'unlimited'} m`;
}

function checkColumnOrder(column: VisibilityRow[], report: ReportProblem): void {
  column.forEach((row, index) => {
    const previousRow = column[index - 1];
    if (!previousRow) return;
    if (VISIBILITY_UNITS.some((unit) => getMaxVisibility(row, unit) <= getMaxVisibility(previousRow, unit))) {
      report('the visibility must ascend in both units', previousRow, row);
    } else if (getHeavierIntensity(previousRow.intensity, row.intensity) !== previousRow.intensity) {
      report('the intensity must not become heavier as the visibility rises', previousRow, row);
    }
  });
}

/** A missing row would pass its visibility range to the next row, whose intensity may be lighter. */
function checkColumnLimits(column: VisibilityRow[], table: VisibilityTable, report: ReportProblem): void {
  const rowsByMissingLimit = new Map(table.rows.map((row) => [describeLimit(row), row]));
  for (const row of column) rowsByMissingLimit.delete(describeLimit(row));
  for (const [limit, row] of rowsByMissingLimit) {
    report(`no row for the limit ${limit}, which another lighting or band has`, row);
  }
}

export function checkVisibilityTable(table: VisibilityTable, report: ReportProblem): void {
  if (!table.rows.some((row) => row.maxVisibilitySm === null && row.maxVisibilityM === null)) {
    report(`Table ${table.table}: the rows without a maximum visibility are missing`, table);
  }
  for (const lighting of LIGHTINGS) {
    const reportInLighting = prefixProblems(`Table ${table.table}, ${lighting}`, report);
    const rows = table.rows.filter((row) => row.lighting === lighting);
    const rowsByBand = new Map(rows.map((row) => [row.band, row]));
    if (!coversEveryTemperature([...rowsByBand.keys()])) {
      reportInLighting('the bands must cover every temperature', table);
    }
    forEachPair([...rowsByBand.values()], (first, second) =>
      checkBandOverlap(first, second, reportInLighting),
    );

    for (const band of rowsByBand.keys()) {
      const column = rows.filter((row) => row.band === band);
      const reportInColumn = prefixProblems(`Table ${table.table}, ${lighting}, ${band}`, report);
      checkColumnOrder(column, reportInColumn);
      checkColumnLimits(column, table, reportInColumn);
    }
  }
}
