import type { AllowanceTable } from '../datasetFile';
import {
  checkBandOverlap,
  describeTableConflict,
  forEachPair,
  prefixProblems,
  type ReportProblem,
} from './datasetProblem';

export function checkAllowanceTables(tables: AllowanceTable[], report: ReportProblem): void {
  for (const { table, rows } of tables) {
    forEachPair(rows, (first, second) => {
      if (first.weather !== second.weather || first.intensity !== second.intensity) return;
      checkBandOverlap(first, second, prefixProblems(`Table ${table}, ${first.weather}`, report));
    });
  }
  forEachPair(tables, (first, second) => {
    if (first.allowanceGroup === second.allowanceGroup && first.flaps === second.flaps) {
      report(describeTableConflict(first, second), first, second);
    }
  });
}
