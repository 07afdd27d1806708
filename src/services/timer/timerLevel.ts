import { MINUTE_MS } from '../clock/Clock';
import { getMinuteRange } from '../holdover/formatHoldover';
import type { LeadTimes } from '../settings/leadTimes';
import { ALERT_LEVELS, type AlertLevel } from '../settings/settings';
import type { Session } from './session';
import { findEndingChange, getEndTimes, getLimitingResult } from './sessionTimes';

export type TimerLevel =
  'running' | 'warnInitial' | 'warnLast' | 'expired' | 'pastMaximum' | 'noHoldover' | 'stopped';

interface AlertTime {
  level: AlertLevel;
  fireAt: number;
}

const LEVELS_AFTER_ALERT: Record<AlertLevel, TimerLevel> = {
  initial: 'warnInitial',
  last: 'warnLast',
  expiry: 'expired',
};

const LEVEL_LABELS: Record<TimerLevel, string> = {
  running: 'WITHIN HOT',
  warnInitial: 'INITIAL WARNING',
  warnLast: 'LAST WARNING',
  expired: 'HOT EXPIRED',
  pastMaximum: 'HOT EXPIRED',
  noHoldover: 'NO HOT',
  stopped: 'STOPPED',
};

/**
 * Earliest first. A lead that is not shorter than the minimum is skipped. That test uses the session's first
 * minimum, so that worse weather never withdraws a warning.
 */
export function listAlertTimes(session: Session, leadTimes: LeadTimes): AlertTime[] {
  if (findEndingChange(session)) return [];

  const { minEndAt } = getEndTimes(session);
  const { minMinutes } = getMinuteRange(session.initialLookup.result);
  const leadMinutes = { initial: leadTimes.initialLeadMinutes, last: leadTimes.lastLeadMinutes, expiry: 0 };
  return ALERT_LEVELS.filter((level) => level === 'expiry' || leadMinutes[level] < minMinutes).map(
    (level) => ({ level, fireAt: minEndAt - leadMinutes[level] * MINUTE_MS }),
  );
}

export function getTimerLevel(session: Session, leadTimes: LeadTimes, nowMs: number): TimerLevel {
  if (session.stoppedAt !== null) return 'stopped';
  if (findEndingChange(session)) return 'noHoldover';

  const { minEndAt, maxEndAt } = getEndTimes(session);
  if (maxEndAt > minEndAt && nowMs >= maxEndAt) return 'pastMaximum';

  const latestAlert = listAlertTimes(session, leadTimes)
    .filter(({ fireAt }) => fireAt <= nowMs)
    .at(-1);
  return latestAlert ? LEVELS_AFTER_ALERT[latestAlert.level] : 'running';
}

export function hasProtectionEnded(level: TimerLevel): boolean {
  return level === 'expired' || level === 'pastMaximum' || level === 'noHoldover';
}

export function getLevelLabel(session: Session, level: TimerLevel): string {
  const isWithinAllowance = level === 'running' && getLimitingResult(session).kind === 'allowance';
  return isWithinAllowance ? 'WITHIN TIME' : LEVEL_LABELS[level];
}
