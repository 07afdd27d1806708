import { resolveObservationTime } from './observationTime';
import { parseBody, type MetarBody } from './parseBody';
import { parseRemarks } from './parseRemarks';
import { splitReports, type ReportText } from './splitReports';

export const MAX_METAR_TEXT_LENGTH = 5000;

export interface MetarReport extends MetarBody {
  kind: 'report';
  station: string;
  observedAt: Date;
  /** `visibility` comes from the "SFC VIS" remark, which replaces the body's (GI p. 26). */
  isSurfaceVisibility: boolean;
  isFreezingRainSensorOff: boolean;
  remarksText: string;
  /** The number of reports of `station` in the text; this one is the newest. */
  reportCount: number;
  /** Every station in the text. */
  stations: string[];
}

export type MetarRefusalReason =
  'empty' | 'tooLong' | 'forecast' | 'notMetar' | 'invalidTime' | 'severalStations';

interface MetarRefusal {
  kind: 'refusal';
  reason: MetarRefusalReason;
  stations: string[];
  temperatureC: null;
  visibility: null;
  weatherGroups: [];
}

type DecodedMetar = MetarReport | MetarRefusal;
type DatedReport = ReportText & { observedAt: Date };

function createRefusal(reason: MetarRefusalReason, stations: string[] = []): MetarRefusal {
  return { kind: 'refusal', reason, stations, temperatureC: null, visibility: null, weatherGroups: [] };
}

/** Of two reports with the same time, the one with the later correction mark applies. */
function doesSupersede(report: DatedReport, otherReport: DatedReport): boolean {
  const differenceMs = report.observedAt.getTime() - otherReport.observedAt.getTime();
  return differenceMs === 0 ? report.correctionMark > otherReport.correctionMark : differenceMs > 0;
}

/** Returns null if any time is invalid, because the order of `reports` is then unknown. */
function findNewestReport(reports: ReportText[], now: Date): DatedReport | null {
  let newestReport: DatedReport | null = null;
  for (const reportText of reports) {
    const observedAt = resolveObservationTime(reportText.timeGroup, now);
    if (observedAt === null) return null;

    const report = { ...reportText, observedAt };
    if (newestReport === null || doesSupersede(report, newestReport)) newestReport = report;
  }
  return newestReport;
}

/**
 * Decodes the newest METAR or SPECI in `rawText`. Text with reports of several stations is refused until
 * `selectedStation` names one of them. Never throws.
 */
export function decodeMetar(rawText: string, now: Date, selectedStation: string | null = null): DecodedMetar {
  if (rawText.length > MAX_METAR_TEXT_LENGTH) return createRefusal('tooLong');
  if (rawText.trim() === '') return createRefusal('empty');

  const { reports, hasForecast } = splitReports(rawText);
  if (reports.length === 0) return createRefusal(hasForecast ? 'forecast' : 'notMetar');

  const stations = [...new Set(reports.map(({ station }) => station))];
  const stationReports = reports.filter(
    ({ station }) => stations.length === 1 || station === selectedStation,
  );
  if (stationReports.length === 0) return createRefusal('severalStations', stations);

  const report = findNewestReport(stationReports, now);
  if (report === null) return createRefusal('invalidTime', stations);

  const body = parseBody(report.bodyText);
  const remarks = parseRemarks(report.remarksText, body.visibility?.unit ?? 'SM');
  // Fog is derived from the visibility, so a station reports it even when its weather sensor is off.
  const hasObservedPrecipitation = body.precipitation.some(({ code }) => code !== 'FZFG');
  return {
    ...body,
    kind: 'report',
    station: report.station,
    observedAt: report.observedAt,
    visibility: remarks.surfaceVisibility ?? body.visibility,
    isSurfaceVisibility: remarks.surfaceVisibility !== null,
    unreadableGroups: [...body.unreadableGroups, ...remarks.unreadableGroups],
    isWeatherMissing: body.isWeatherMissing || (remarks.isWeatherSensorOff && !hasObservedPrecipitation),
    isFreezingRainSensorOff: remarks.isFreezingRainSensorOff,
    remarksText: report.remarksText,
    reportCount: stationReports.length,
    stations,
  };
}
