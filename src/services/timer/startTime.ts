import { floorTime, HOUR_MS, MINUTE_MS, type Clock } from '../clock/Clock';

const DAY_MS = 24 * HOUR_MS;
const MAX_BACKDATE_MINUTES = 60;

export function getMinuteOfDay(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor(((timeMs + utcOffsetMinutes * MINUTE_MS) % DAY_MS) / MINUTE_MS);
}

/**
 * Returns the most recent instant at which the clock read `minuteOfDay`. If that was over 12 hours ago, it
 * returns the next such instant, so that a time just ahead of the clock is refused as a future one.
 */
export function resolveClockTime(
  minuteOfDay: number,
  nowMs: number,
  getUtcOffsetMinutes: Clock['getUtcOffsetMinutes'],
): number {
  const windowStartMs = nowMs - DAY_MS / 2;
  const findOccurrence = (utcOffsetMinutes: number): number => {
    const utcTimeOfDayMs = (minuteOfDay - utcOffsetMinutes) * MINUTE_MS;
    return floorTime(windowStartMs - utcTimeOfDayMs, DAY_MS) + DAY_MS + utcTimeOfDayMs;
  };
  const atCurrentOffset = findOccurrence(getUtcOffsetMinutes(nowMs));
  // The two differ when daylight saving time began or ended inside the window.
  const candidates = [atCurrentOffset, findOccurrence(getUtcOffsetMinutes(windowStartMs))];
  const pastOccurrence = candidates.find(
    (timeMs) => timeMs <= nowMs && getMinuteOfDay(timeMs, getUtcOffsetMinutes(timeMs)) === minuteOfDay,
  );
  return pastOccurrence ?? atCurrentOffset;
}

/** Returns why `startAt` is refused, or null. `createdAt` is that of the edited session, or null for a new one. */
export function findStartTimeError(startAt: number, nowMs: number, createdAt: number | null): string | null {
  if (startAt > nowMs) return 'That time is in the future.';
  if (startAt >= (createdAt ?? nowMs) - MAX_BACKDATE_MINUTES * MINUTE_MS) return null;
  return `That is more than ${MAX_BACKDATE_MINUTES} minutes ${createdAt === null ? 'ago' : 'before the timer was set'}.`;
}
