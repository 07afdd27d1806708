import type { DatasetFile, Edition } from '../datasetFile';
import { checkAllowanceTables } from './checkAllowanceTables';
import { checkFluids } from './checkFluids';
import { checkDegreeSpecificTables, checkHoldoverTables } from './checkTimeTables';
import { checkVisibilityTable } from './checkVisibilityTable';
import type { DatasetProblem, ReportProblem } from './datasetProblem';

function checkEdition(edition: Edition, report: ReportProblem): void {
  if (edition.validUntil < edition.publishedAt) {
    report(`validUntil ${edition.validUntil} is before publishedAt ${edition.publishedAt}`, edition);
  }
}

/** Checks the rules that relate values to each other. Each single value of `file` must already be valid. */
export function findDatasetProblems(file: DatasetFile): DatasetProblem[] {
  const problems: DatasetProblem[] = [];
  const report: ReportProblem = (message, ...subjects) => problems.push({ message, subjects });

  checkEdition(file.edition, report);
  checkFluids(file.fluids, report);
  checkHoldoverTables(file, report);
  checkDegreeSpecificTables(file, report);
  checkAllowanceTables(file.allowanceTables, report);
  checkVisibilityTable(file.visibilityTable, report);
  return problems;
}
