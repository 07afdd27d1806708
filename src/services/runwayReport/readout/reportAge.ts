import { MINUTE_MS } from '../../clock/Clock';
import { formatAge } from '../../clock/formatTime';
import type { RunwayReport, Validity } from '../runwayReportTypes';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export type Freshness = 'current' | 'expired' | 'future';

export function getFreshness({ observedAt, expiresAt }: Validity, nowMs: number): Freshness {
  if (expiresAt !== null && nowMs >= expiresAt) return 'expired';
  return observedAt !== null && observedAt > nowMs + CLOCK_TOLERANCE_MS ? 'future' : 'current';
}

/** Returns for example "34 min old". */
export function formatReportAge(validity: Validity, nowMs: number): string {
  if (getFreshness(validity, nowMs) === 'future') return 'Ahead of device time';
  return validity.observedAt === null ? 'Age unknown' : `${formatAge(nowMs - validity.observedAt)} old`;
}

/** Returns those of `reports` that another one replaces or cancels. A SNOWTAM replaces all earlier ones. */
export function findSupersededReports(reports: RunwayReport[]): Set<RunwayReport> {
  const replacedNotams = new Set<string>();
  const newestSnowtamTimes = new Map<string | null, number>();
  for (const { format, aerodrome, observedAt, replacedSerialNumber } of reports) {
    if (replacedSerialNumber) replacedNotams.add(`${aerodrome} ${replacedSerialNumber}`);
    if (format === 'snowtam' && aerodrome && observedAt) {
      newestSnowtamTimes.set(aerodrome, Math.max(observedAt, newestSnowtamTimes.get(aerodrome) ?? 0));
    }
  }
  return new Set(
    reports.filter(({ format, aerodrome, observedAt, serialNumber }) => {
      const hasNewerSnowtam = observedAt !== null && observedAt < (newestSnowtamTimes.get(aerodrome) ?? 0);
      return (format === 'snowtam' && hasNewerSnowtam) || replacedNotams.has(`${aerodrome} ${serialNumber}`);
    }),
  );
}
