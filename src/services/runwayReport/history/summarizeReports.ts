import type { ConditionCode } from '../brakingAction';
import { findSupersededReports } from '../readout/findSupersededReports';
import { formatAerodromes, formatReportName } from '../readout/reportLabels';
import { getNewestValidity } from '../reportTime';
import type { RunwayReport, SnowtamRunway } from '../runwayReportTypes';
import type { SavedDecode } from './savedDecode';

/** Some aerodromes fill the line of an unused runway with code 0 and no surface, which is no assessment. */
function isUnassessed({ remarks, thirds }: SnowtamRunway): boolean {
  return (
    remarks.some(({ kind }) => kind === 'closed') &&
    thirds.every((third) => third.conditionCode === 0 && third.surfaceCondition === null)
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
