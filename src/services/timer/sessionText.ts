import type { Clock } from '../clock/Clock';
import { formatClockTime, formatDate } from '../clock/formatTime';
import { getProvenanceLimits } from '../dataset/edition';
import { BLOWING_SNOW_CAUTION, CAUTION_TEXTS } from '../holdover/explainResult';
import { listLookups, type Session } from './session';
import { findEndingChange, getEndTimes, listTimedResults } from './sessionTimes';

type SessionOutcome = 'withinTime' | 'expired' | 'noHoldover';

export const OUTCOME_LABELS: Record<SessionOutcome, string> = {
  withinTime: 'Within time',
  expired: 'Expired',
  noHoldover: 'No HOT',
};

/** The state of the protection when the session was stopped, or at `nowMs` while it runs. */
export function getSessionOutcome(session: Session, nowMs: number): SessionOutcome {
  if (findEndingChange(session)) return 'noHoldover';
  return (session.stoppedAt ?? nowMs) < getEndTimes(session).minEndAt ? 'withinTime' : 'expired';
}

/** Returns the offset at `timeMs` where the aircraft was treated, also after the device has changed time zone. */
export function getStationOffsetMinutes(session: Session, timeMs: number, clock: Clock): number {
  const isInSameZone = clock.getUtcOffsetMinutes(session.createdAt) === session.utcOffsetMinutes;
  return isInSameZone ? clock.getUtcOffsetMinutes(timeMs) : session.utcOffsetMinutes;
}

/** Returns for example "Type IV / 100% / Safewing MP IV LAUNCH / 06:12 local". Type I has no concentration. */
export function formatAntiIcingCode(session: Session, clock: Clock): string {
  const { fluid, brandName, startAt } = session;
  const concentration = fluid.mixture && `${parseInt(fluid.mixture, 10)}%`;
  const localStart = formatClockTime(startAt, getStationOffsetMinutes(session, startAt, clock));
  return [`Type ${fluid.fluidType}`, concentration, brandName, `${localStart}\u00a0local`]
    .filter(Boolean)
    .join(' / ');
}

/** Returns for example "9 Jan 2027, 05:12 UTC". */
export function formatSessionStart({ startAt }: Session): string {
  return `${formatDate(startAt)}, ${formatClockTime(startAt)} UTC`;
}

/** Returns those of flight number, registration and airport that were entered. */
export function listFlightIdentifiers({ reportDetails }: Session): string[] {
  const { flightNumber, registration, airport } = reportDetails;
  return [flightNumber, registration, airport].map((text) => text.trim()).filter(Boolean);
}

export function listSessionCautions(session: Session): string[] {
  const cautions = new Set(listTimedResults(session).flatMap((result) => result.cautions));
  const texts = [...cautions].map((caution) => CAUTION_TEXTS[caution]);
  const hadBlowingSnow = listLookups(session).some(({ input }) => input.hasBlowingSnow);
  return hadBlowingSnow ? [...texts, BLOWING_SNOW_CAUTION] : texts;
}

export function listSessionProvenanceLimits(session: Session): string[] {
  const isDegreeSpecific = listTimedResults(session).some(
    (result) => result.kind === 'holdover' && result.isDegreeSpecific,
  );
  return getProvenanceLimits(session.authority, isDegreeSpecific);
}
