import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock/Clock';
import { formatAge } from '../clock/formatTime';
import type { Session } from './session';
import { getLimitingResult, getSessionRange } from './sessionTimes';
import { getLevelLabel, type TimerLevel } from './timerLevel';

/** Returns for example "38:24", "1:45:00", or "+03:10" for a negative `remainingMs`. */
export function formatCountdown(remainingMs: number): string {
  const durationMs = Math.abs(remainingMs);
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutesAndSeconds = [durationMs / MINUTE_MS, durationMs / SECOND_MS]
    .map((count) => String(Math.floor(count) % 60).padStart(2, '0'))
    .join(':');
  return `${remainingMs < 0 ? '+' : ''}${hours > 0 ? `${hours}:` : ''}${minutesAndSeconds}`;
}

/** Returns for example "to minimum". Frost and allowance times are one value, and have no minimum. */
function formatCountdownTarget(session: Session, remainingMs: number): string {
  const direction = remainingMs > 0 ? 'to' : 'past';
  if (getLimitingResult(session).kind === 'allowance') return `${direction} allowance`;
  const { minMinutes, maxMinutes } = getSessionRange(session);
  return `${direction} ${minMinutes < maxMinutes ? 'minimum' : 'expiry'}`;
}

/** Returns for example "min:sec to minimum". */
export function formatCountdownCaption(session: Session, remainingMs: number): string {
  const units = Math.abs(remainingMs) >= HOUR_MS ? 'h:min:sec' : 'min:sec';
  return `${units} ${formatCountdownTarget(session, remainingMs)}`;
}

/** For screen readers, in whole minutes: for example "LAST WARNING, 2 min to minimum". */
export function describeTimer(session: Session, level: TimerLevel, remainingMs: number): string {
  const label = getLevelLabel(session, level);
  if (level === 'stopped') return label;
  if (level === 'noHoldover') return `${label}, protection has ended`;
  if (level === 'pastMaximum') return `${label}, maximum passed`;

  const duration = Math.abs(remainingMs) < MINUTE_MS ? 'under 1 min' : formatAge(Math.abs(remainingMs));
  return `${label}, ${duration} ${formatCountdownTarget(session, remainingMs)}`;
}
