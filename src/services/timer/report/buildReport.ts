import { formatAircraftConfiguration } from '../../aircraft/aircraft';
import { MINUTE_MS, type Clock } from '../../clock/Clock';
import { formatDate, formatDayAndTime } from '../../clock/formatTime';
import { SNOW_RATE_UNIT } from '../../conditions/snowRate';
import { formatSeason, isSeasonOutdated } from '../../dataset/edition';
import {
  formatMinuteRange,
  formatTableSource,
  formatTimeRange,
  getMinuteRange,
  type MinuteRange,
} from '../../holdover/formatHoldover';
import type { TimedResult } from '../../holdover/holdoverTypes';
import { formatTemperature } from '../../holdover/temperature';
import { formatVisibility } from '../../holdover/visibilityRange';
import { INTENSITY_LABELS, WEATHER_LABELS } from '../../holdover/weatherLabels';
import type { Session, SessionLookup } from '../session';
import {
  formatAntiIcingCode,
  getSessionOutcome,
  getStationOffsetMinutes,
  listSessionCautions,
  listSessionProvenanceLimits,
  OUTCOME_LABELS,
} from '../sessionText';
import { findEndingChange, getEndTimes, getSessionRange } from '../sessionTimes';

interface ReportSection {
  title: string;
  rows: { label: string; value: string }[];
}

/** A row whose value is not a non-empty string is left out. */
type OptionalRow = [label: string, value: string | false | null];

export const PROCEDURE_LABELS = { oneStep: 'One-step', twoStep: 'Two-step' };

function createSection(title: string, rows: OptionalRow[]): ReportSection {
  return { title, rows: rows.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

function formatInstant(session: Session, timeMs: number, clock: Clock): string {
  const localTime = formatDayAndTime(timeMs, getStationOffsetMinutes(session, timeMs, clock));
  return `${formatDayAndTime(timeMs)} UTC (${localTime} local)`;
}

function formatRange(range: MinuteRange): string {
  return `${formatTimeRange(range)} (${formatMinuteRange(range)})`;
}

function getResultLabel(result: TimedResult): string {
  if (result.kind === 'allowance') return 'Allowance time';
  return result.isDegreeSpecific ? 'Degree-specific HOT' : 'HOT';
}

function listResultRows(session: Session, result: SessionLookup['result']): OptionalRow[] {
  if (result.kind === 'noHoldover') return [['HOT', `None. ${result.explanation}`]];
  return [
    [getResultLabel(result), formatRange(getMinuteRange(result))],
    ['Source', formatTableSource(result.source, session.authority)],
  ];
}

function listLookupRows(session: Session, { input, conditions, result }: SessionLookup): OptionalRow[] {
  const { weather, intensity, temperatureC } = conditions;
  const { intensitySource, snowRate } = input;
  return [
    ['Weather', WEATHER_LABELS[weather]],
    ['Intensity', intensity && INTENSITY_LABELS[intensity]],
    ['Visibility', intensitySource?.kind === 'visibility' && formatVisibility(intensitySource.visibility)],
    ['Measured snow rate', snowRate !== null && `${snowRate} ${SNOW_RATE_UNIT}`],
    ['Temperature', `${formatTemperature(temperatureC, 'C')} (${formatTemperature(temperatureC, 'F')})`],
    ...listResultRows(session, result),
  ];
}

function listTimeRows(session: Session, clock: Clock): OptionalRow[] {
  const { minEndAt, maxEndAt } = getEndTimes(session);
  const hasRange = maxEndAt > minEndAt;
  const hasAdjustedTime = session.weatherChanges.length > 0 && !findEndingChange(session);
  return [
    ['Date (UTC)', formatDate(session.startAt)],
    ['Start', formatInstant(session, session.startAt, clock)],
    ['Time after weather changes', hasAdjustedTime && formatRange(getSessionRange(session))],
    [hasRange ? 'Minimum end' : 'End', formatInstant(session, minEndAt, clock)],
    ['Maximum end', hasRange && formatInstant(session, maxEndAt, clock)],
    [
      session.stoppedAt === null ? 'Reported' : 'Stopped',
      formatInstant(session, session.stoppedAt ?? clock.getNowMs(), clock),
    ],
    ['Status', OUTCOME_LABELS[getSessionOutcome(session, clock.getNowMs())]],
  ];
}

function listCautionRows(session: Session): OptionalRow[] {
  const { edition, createdAt, clockSetBackMs } = session;
  return [
    ['Outdated season', isSeasonOutdated(edition, createdAt) && `Ended ${formatDate(edition.validUntil)}.`],
    [
      'Device clock',
      clockSetBackMs > 0 &&
        `Set back by about ${Math.max(1, Math.round(clockSetBackMs / MINUTE_MS))} min. All times were moved with it.`,
    ],
    ['Caution', listSessionCautions(session).join(' ')],
    ['Figures', listSessionProvenanceLimits(session).join(' ')],
  ];
}

/** The content of the e-mail, the shared text and the log entry. */
export function buildReport(session: Session, clock: Clock): ReportSection[] {
  const { reportDetails, aircraft, fluid, edition } = session;
  return [
    createSection('Flight', [
      ['Flight number', reportDetails.flightNumber.trim()],
      ['Registration', reportDetails.registration.trim()],
      ['Airport', reportDetails.airport.trim()],
      ['Aircraft', aircraft.name],
      ['Configuration', formatAircraftConfiguration(aircraft)],
    ]),
    createSection('Treatment', [
      ['Anti-icing code', formatAntiIcingCode(session, clock)],
      ['Fluid', `Type ${fluid.fluidType} ${session.brandName ?? 'generic'}`],
      ['Mixture', fluid.mixture],
      ['Procedure', reportDetails.procedure && PROCEDURE_LABELS[reportDetails.procedure]],
    ]),
    createSection('Times', listTimeRows(session, clock)),
    createSection('Weather at the start', listLookupRows(session, session.initialLookup)),
    ...session.weatherChanges.map((change, index) =>
      createSection(`Weather change ${index + 1}`, [
        ['Entered', formatInstant(session, change.enteredAt, clock)],
        ...listLookupRows(session, change),
      ]),
    ),
    createSection('Guidelines', [
      ['Authority', session.authority],
      ['Season', formatSeason(edition.season)],
      ['Version', edition.version],
    ]),
    createSection('Cautions', listCautionRows(session)),
  ].filter(({ rows }) => rows.length > 0);
}
