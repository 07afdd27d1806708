import { MINUTE_MS, SECOND_MS } from '../clock/Clock';
import { getMinuteRange, type MinuteRange } from '../holdover/formatHoldover';
import type { TimedResult } from '../holdover/holdoverTypes';
import { listLookups, type Session, type SessionLookup } from './session';

interface EndTimes {
  minEndAt: number;
  maxEndAt: number;
}

export function listTimedResults(session: Session): TimedResult[] {
  return listLookups(session).flatMap(({ result }) => (result.kind === 'noHoldover' ? [] : [result]));
}

/** The lowest minimum and, separately, the lowest maximum so far: better weather adds no time (GI p. 14). */
export function getSessionRange(session: Session): MinuteRange {
  const ranges = listTimedResults(session).map(getMinuteRange);
  return {
    minMinutes: Math.min(...ranges.map((range) => range.minMinutes)),
    maxMinutes: Math.min(...ranges.map((range) => range.maxMinutes)),
  };
}

/** Returns the earliest result that has the session's minimum. */
export function getLimitingResult(session: Session): TimedResult {
  return listTimedResults(session).reduce((limiting, result) =>
    getMinuteRange(result).minMinutes < getMinuteRange(limiting).minMinutes ? result : limiting,
  );
}

/** Returns the first change to conditions without a time. It ends the protection permanently. */
export function findEndingChange(session: Session): SessionLookup | undefined {
  return session.weatherChanges.find(({ result }) => result.kind === 'noHoldover');
}

export function getEndTimes(session: Session): EndTimes {
  const { minMinutes, maxMinutes } = getSessionRange(session);
  const endedAt = findEndingChange(session)?.enteredAt ?? Infinity;
  return {
    minEndAt: Math.min(session.startAt + minMinutes * MINUTE_MS, endedAt),
    maxEndAt: Math.min(session.startAt + maxMinutes * MINUTE_MS, endedAt),
  };
}

/** In whole seconds; negative after expiry. A stopped session keeps its last value. */
export function getRemainingMs(session: Session, nowMs: number): number {
  const remainingMs = getEndTimes(session).minEndAt - (session.stoppedAt ?? nowMs);
  return Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
}
