import { formatReportTime } from '../reportTime';
import type { DecodeResult, RunwayReport, Validity } from '../runwayReportTypes';
import { describeRunways, getSectionLabel, type RunwayReadout, type RunwaySection } from './describeRunways';
import { findSupersededReports } from './findSupersededReports';
import { getFreshness } from './reportAge';
import { formatAerodromes, formatFieldError, formatReportName } from './reportLabels';

function joinPresent(parts: (string | false | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatValidity(validity: Validity, nowMs: number): string {
  const { observedAt, expiresAt } = validity;
  const endLabel = getFreshness(validity, nowMs) === 'expired' ? 'EXPIRED' : 'Valid until';
  return joinPresent(
    [
      observedAt !== null && `Observed ${formatReportTime(observedAt)}`,
      expiresAt !== null && `${endLabel} ${formatReportTime(expiresAt)}`,
    ],
    '. ',
  );
}

function formatSection({ conditionCode, assessment, contaminants }: RunwaySection): string {
  const surfaces = contaminants.map(({ name, details }) => joinPresent([name, details], ', '));
  return `${conditionCode === null ? assessment : `Code ${conditionCode} (${assessment})`}. ${surfaces.join('; ')}`;
}

function formatRunway(runway: RunwayReadout, nowMs: number): string {
  const { designator, sections, notices, remarks, width } = runway;
  return joinPresent(
    [
      `Runway ${designator}`,
      formatValidity(runway, nowMs),
      ...notices.map(({ text }) => `! ${text}`),
      ...sections.map(
        (section, index) => `${getSectionLabel(index, sections.length)}: ${formatSection(section)}`,
      ),
      width && `${width.label}: ${width.value}`,
      ...remarks.map(({ text }) => `- ${text}`),
    ],
    '\n',
  );
}

function formatReport(report: RunwayReport, isSuperseded: boolean, nowMs: number): string {
  const heading = [
    `${formatAerodromes([report])} · ${formatReportName(report)}`,
    isSuperseded && 'SUPERSEDED by a later report',
    report.format === 'ficon' && report.movementArea,
    report.runways.length === 0 && formatValidity(report, nowMs),
    ...report.errors.map(
      (error) =>
        `! ${error.designator ? `Runway ${error.designator}: ` : ''}${formatFieldError(error, report.format)}`,
    ),
  ];
  return joinPresent(
    [
      joinPresent(heading, '\n'),
      ...describeRunways(report).map((runway) => formatRunway(runway, nowMs)),
      report.remarks.map(({ text }) => `- ${text}`).join('\n'),
      `Original message:\n${report.rawText}`,
    ],
    '\n\n',
  );
}

/** Gives absolute times only, since the recipient reads the text later. */
export function formatShareText({ reports, otherText }: DecodeResult, nowMs: number): string {
  const supersededReports = findSupersededReports(reports);
  return joinPresent(
    [
      ...reports.map((report) => formatReport(report, supersededReports.has(report), nowMs)),
      otherText.length > 0 && `Not decoded:\n${otherText.join('\n\n')}`,
    ],
    '\n\n----\n\n',
  );
}
