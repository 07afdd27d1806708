import { MINUTE_MS } from '../../clock/Clock';
import { formatAge } from '../../clock/formatTime';
import type { Validity } from '../runwayReportTypes';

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
