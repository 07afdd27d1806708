import { HOUR_MS, MINUTE_MS } from '../clock/Clock';

/** Stations issue a report some minutes before its nominal time, and a device clock can be slow. */
const FUTURE_TOLERANCE_MS = 15 * MINUTE_MS;
/** Newest first. Day 31 can lie two months back, and day 1 in the next month within the tolerance. */
const MONTH_OFFSETS = [1, 0, -1, -2];

/** Returns the most recent occurrence of `timeGroup` (DDHHMM, UTC), or null if it is not a valid time. */
export function resolveObservationTime(timeGroup: string, now: Date): Date | null {
  const day = Number(timeGroup.slice(0, 2));
  const hour = Number(timeGroup.slice(2, 4));
  const minute = Number(timeGroup.slice(4, 6));
  if (hour > 23 || minute > 59) return null;

  const candidates = MONTH_OFFSETS.map(
    (monthOffset) =>
      new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset, day, hour, minute)),
  );
  const latestTimeMs = now.getTime() + FUTURE_TOLERANCE_MS;
  return candidates.find((date) => date.getUTCDate() === day && date.getTime() <= latestTimeMs) ?? null;
}

/** Routine reports are issued at least hourly, so an older report has been superseded. */
export function isObservationOld(observedAt: Date, nowMs: number): boolean {
  return nowMs - observedAt.getTime() > HOUR_MS;
}
