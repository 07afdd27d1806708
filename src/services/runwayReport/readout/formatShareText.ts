import { isNotice } from '../remarks/runwayNotices';
import { formatReportTime } from '../reportTime';
import type { DecodeResult, ReportedRunway, RunwayReport, Validity } from '../runwayReportTypes';
import { describeRunway, getSectionLabel, type RunwaySection } from './describeRunway';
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

function formatRunway(runway: ReportedRunway, nowMs: number): string {
  const { designator, remarks } = runway;
  const { sections, width } = describeRunway(runway);
  return joinPresent(
    [
      `Runway ${designator}`,
      formatValidity(runway, nowMs),
      ...remarks.filter(isNotice).map(({ text }) => `! ${text}`),
      ...sections.map(
        (section, index) => `${getSectionLabel(index, sections.length)}: ${formatSection(section)}`,
      ),
      width && `${width.label}: ${width.value}`,
      ...remarks.filter((remark) => !isNotice(remark)).map(({ text }) => `- ${text}`),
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
      ...report.runways.map((runway) => formatRunway(runway, nowMs)),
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
