export interface ReportText {
  station: string;
  /** DDHHMM in UTC. */
  timeGroup: string;
  /** "COR", or "CCA", "CCB" and so on for successive corrections. Empty for an original report. */
  correctionMark: string;
  /** The text between the time and the remarks. */
  bodyText: string;
  remarksText: string;
}

interface SplitText {
  reports: ReportText[];
  hasForecast: boolean;
}

const ZERO_WIDTH_PATTERN = /[\u200B-\u200F\u2060]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
/** Punctuation before a digit is kept: split there, "1,5SM" would read as 5 SM. */
const SEPARATOR_PATTERN = /(?:[\s"'“”‘’;]|[.,](?!\d))+/g;

/** Captures the report type, the station, the time, and the next group without consuming it. */
const HEADER_PATTERN =
  /\b((?:(?:METAR|SPECI|TAF|AMD|COR):? ){0,3})([A-Z][A-Z\d]{3}) (?:(?:METAR|SPECI|COR) )?(\d{6})Z?\b(?= ?((?:\d )?\S*))/g;
/** A report modifier, the wind, or the visibility of a report without wind. */
const OPENING_GROUP_PATTERN = /^(?:AUTO|COR|CC[A-Z]|NIL|CAVOK|\d{4}$)|(?:KT|MPS|KMH|\dSM)$/;
const VALIDITY_PERIOD_PATTERN = /\b\d{4}\/\d{4}\b/;
const FORECAST_TYPE_PATTERN = /TAF:? (?:AMD |COR )*$/;
const REPORT_END_PATTERN = /=|\bTAF\b/;
const CORRECTION_PATTERN = /\b(?:COR|CC[A-Z])\b/;

/** Excludes a remark that has the form of a header, such as "NEXT 021400Z". */
function isHeader([, reportType, , , nextGroup = '']: RegExpExecArray, matchIndex: number): boolean {
  return (
    matchIndex === 0 ||
    reportType !== '' ||
    OPENING_GROUP_PATTERN.test(nextGroup) ||
    VALIDITY_PERIOD_PATTERN.test(nextGroup)
  );
}

/** Splits pasted text into its METAR and SPECI reports, and omits each TAF and any text before a header. */
export function splitReports(rawText: string): SplitText {
  const text = rawText
    .toUpperCase()
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(SEPARATOR_PATTERN, ' ');
  const headers = [...text.matchAll(HEADER_PATTERN)].filter(isHeader);

  const reports = headers.flatMap((header, headerIndex): ReportText[] => {
    const [headerText, reportType = '', station = '', timeGroup = '', nextGroup = ''] = header;
    if (FORECAST_TYPE_PATTERN.test(reportType) || VALIDITY_PERIOD_PATTERN.test(nextGroup)) return [];

    const [content = ''] = text
      .slice(header.index + headerText.length, headers[headerIndex + 1]?.index)
      .split(REPORT_END_PATTERN, 1);
    const [bodyText = '', ...remarks] = content.split('RMK');
    const correctionMark = CORRECTION_PATTERN.exec(headerText + bodyText)?.[0] ?? '';
    return [{ station, timeGroup, correctionMark, bodyText, remarksText: remarks.join('').trim() }];
  });
  return { reports, hasForecast: /\bTAF\b/.test(text) || VALIDITY_PERIOD_PATTERN.test(text) };
}
