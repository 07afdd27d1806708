import { z } from 'zod';

import type { StoredCollection } from '../../storage/storedCollection';
import type { ConditionCode } from '../brakingAction';
import { findSupersededReports } from '../readout/findSupersededReports';
import { formatAerodromes, formatReportName } from '../readout/reportLabels';
import { getNewestValidity } from '../reportTime';
import type { RunwayReport, SnowtamRunway } from '../runwayReportTypes';

const summarySchema = z.object({
  title: z.string(),
  description: z.string(),
  observedAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
  lowestCode: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable(),
  hasErrors: z.boolean(),
});

/** `rawText` is decoded again when it is opened. `summary` lets the list render without decoding. */
const savedDecodeSchema = z.object({
  id: z.string(),
  rawText: z.string(),
  savedAt: z.number(),
  summary: summarySchema,
});

export type SavedDecode = z.infer<typeof savedDecodeSchema>;

export const SAVED_DECODES: StoredCollection<SavedDecode> = {
  keyPrefix: 'decodes/',
  label: 'saved decodes',
  schema: savedDecodeSchema,
};

/** Some aerodromes fill the line of an unused runway with code 0 and no surface, which is no assessment. */
function isUnassessed({ remarks, thirds }: SnowtamRunway): boolean {
  return (
    remarks.some(({ kind }) => kind === 'closed') && thirds.every((third) => third.surfaceCondition === null)
  );
}

function listCodes(report: RunwayReport): ConditionCode[] {
  if (report.format === 'legacySnowtam') return [];
  const runways =
    report.format === 'snowtam' ? report.runways.filter((runway) => !isUnassessed(runway)) : report.runways;
  return runways.flatMap(({ thirds }) => thirds.flatMap(({ conditionCode }) => conditionCode ?? []));
}

/** Returns null if any code is unreadable, because that one may be the lowest. */
function findLowestCode(reports: RunwayReport[]): ConditionCode | null {
  const errors = reports.flatMap((report) => report.errors);
  const codes = reports.flatMap(listCodes);
  if (codes.length === 0 || errors.some(({ field }) => field === 'D' || field === 'conditionCodes'))
    return null;
  return codes.reduce((lowestCode, code) => (code < lowestCode ? code : lowestCode));
}

export function summarizeReports(reports: RunwayReport[]): SavedDecode['summary'] {
  const supersededReports = findSupersededReports(reports);
  const [firstReport] = reports;
  return {
    title: formatAerodromes(reports),
    description:
      firstReport && reports.length === 1 ? formatReportName(firstReport) : `${reports.length} reports`,
    ...getNewestValidity(reports),
    lowestCode: findLowestCode(reports.filter((report) => !supersededReports.has(report))),
    hasErrors: reports.some(({ errors }) => errors.length > 0),
  };
}
