import { findSupersededReports } from '../../../services/runwayReport/readout/findSupersededReports';
import type {
  DecodeResult,
  Remark,
  ReportedRunway,
  RunwayReport,
} from '../../../services/runwayReport/runwayReportTypes';

/** A virtualised list mounts whole rows, so long content is spread over several cards. */
const MAX_REMARKS_PER_CARD = 25;
const TEXT_CHUNK = /[\s\S]{1,1500}(?:\n|$)|[\s\S]{1,1500}(?:\s|$)|[\s\S]{1,1500}/g;

type RowContent =
  | { kind: 'summary'; report: RunwayReport; isSuperseded: boolean; showsAerodrome: boolean }
  | { kind: 'runway'; report: RunwayReport; runway: ReportedRunway; showsAerodrome: boolean }
  | { kind: 'remarks'; title: string; remarks: Remark[] }
  | { kind: 'text'; title: string; text: string };

export type ReportRow = RowContent & { key: string; aerodrome: string | null };

function createTextRows(title: string, text: string): RowContent[] {
  return (text.match(TEXT_CHUNK) ?? []).map((chunk, index) => ({
    kind: 'text',
    title: index === 0 ? title : `${title}, continued`,
    text: chunk.trim(),
  }));
}

function createRemarkRows({ remarks, runways }: RunwayReport): RowContent[] {
  return Array.from({ length: Math.ceil(remarks.length / MAX_REMARKS_PER_CARD) }, (_, index) => ({
    kind: 'remarks',
    title: runways.length > 0 ? 'Situational awareness' : 'Conditions',
    remarks: remarks.slice(index * MAX_REMARKS_PER_CARD, (index + 1) * MAX_REMARKS_PER_CARD),
  }));
}

export function createReportRows({ reports, otherText }: DecodeResult): ReportRow[] {
  const supersededReports = findSupersededReports(reports);
  const showsAerodrome = reports.length > 1;
  const rows: ReportRow[] = [];

  function addRows(contents: RowContent[], aerodrome: string | null): void {
    for (const content of contents) rows.push({ ...content, key: String(rows.length), aerodrome });
  }

  for (const report of reports) {
    addRows(
      [
        {
          kind: 'summary',
          report,
          isSuperseded: supersededReports.has(report),
          showsAerodrome,
        },
        ...report.runways.map((runway): RowContent => ({
          kind: 'runway',
          report,
          runway,
          showsAerodrome,
        })),
        ...createRemarkRows(report),
        ...createTextRows('Original message', report.rawText),
      ],
      report.aerodrome,
    );
  }
  addRows(createTextRows('Not decoded', otherText.join('\n\n')), null);
  return rows;
}

/** A domestic FICON omits the first letter of the location indicator, so the query KBTV also matches BTV. */
export function filterRowsByAerodrome(rows: ReportRow[], query: string): ReportRow[] {
  return rows.filter(
    ({ aerodrome }) => aerodrome?.includes(query) || aerodrome === query.replace(/^[KP]/, ''),
  );
}
