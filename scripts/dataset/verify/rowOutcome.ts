import type { Dataset } from '../../../src/services/dataset/createDataset';
import type { HoldoverQuery } from '../../../src/services/holdover/holdoverTypes';
import { lookupHoldover } from '../../../src/services/holdover/lookupHoldover';
import { formatCount } from '../reportText';

export type RowOutcome = { location: string; queryCount: number } & (
  { kind: 'equal' } | { kind: 'different' | 'unreachable'; detail: string }
);

/** The fields of a lookup result that a row determines, with `table` and `page` in place of `source`. */
export type ExpectedResult = Record<string, string | number | boolean | null>;

/** Returns a description of the difference, or null if the result of `query` has the `expected` fields. */
export function compareLookup(
  dataset: Dataset,
  query: HoldoverQuery,
  expected: ExpectedResult,
): string | null {
  const result = lookupHoldover(dataset, query);
  const actual: Record<string, unknown> = {
    ...result,
    ...(result.kind === 'noHoldover' ? {} : result.source),
  };
  if (Object.entries(expected).every(([field, value]) => actual[field] === value)) return null;
  return `expected ${JSON.stringify(expected)}, got ${JSON.stringify(result)} for ${JSON.stringify(query)}`;
}

/** `comparisons` has one entry per query: its difference, or null. */
export function createOutcome(location: string, comparisons: (string | null)[]): RowOutcome {
  const detail = comparisons.find((comparison) => comparison !== null);
  const queryCount = comparisons.length;
  return detail
    ? { kind: 'different', location, queryCount, detail }
    : { kind: 'equal', location, queryCount };
}

export function countOutcomes(outcomes: RowOutcome[], kind: RowOutcome['kind']): number {
  return outcomes.filter((outcome) => outcome.kind === kind).length;
}

export function formatOutcomes(title: string, outcomes: RowOutcome[]): string {
  const counts = [
    formatCount(outcomes.length, 'row'),
    formatCount(
      outcomes.reduce((total, { queryCount }) => total + queryCount, 0),
      'lookup',
    ),
    formatCount(countOutcomes(outcomes, 'unreachable'), 'unreachable row'),
    formatCount(countOutcomes(outcomes, 'different'), 'difference'),
  ];
  const details = outcomes.flatMap((outcome) =>
    outcome.kind === 'equal' ? [] : `  ${outcome.location}: ${outcome.kind}: ${outcome.detail}`,
  );
  return [`${title}: ${counts.join(', ')}`, ...details].join('\n');
}
