import type { TableSource } from '../../holdover/holdoverTypes';
import { doBandsOverlap } from '../temperatureBand';

export interface DatasetProblem {
  message: string;
  /** The objects of the dataset file that break the rule. The importer maps them to CSV lines. */
  subjects: object[];
}

export type ReportProblem = (message: string, ...subjects: object[]) => void;

export function prefixProblems(prefix: string, report: ReportProblem): ReportProblem {
  return (message, ...subjects) => report(`${prefix}: ${message}`, ...subjects);
}

/** Calls `visit` once for each unordered pair of `items`. */
export function forEachPair<Item>(items: readonly Item[], visit: (first: Item, second: Item) => void): void {
  items.forEach((second, index) => {
    for (const first of items.slice(0, index)) visit(first, second);
  });
}

export function checkBandOverlap(
  first: { band: string },
  second: { band: string },
  report: ReportProblem,
): void {
  if (doBandsOverlap(first.band, second.band)) {
    report(`bands "${first.band}" and "${second.band}" overlap`, first, second);
  }
}

export function describeTableConflict(first: TableSource, second: TableSource): string {
  return `Table ${first.table} (page ${first.page}) and Table ${second.table} (page ${second.page}) serve the same conditions`;
}
