import { HOUR_MS, MINUTE_MS } from '../clock/Clock';
import { formatDayAndTime } from '../clock/formatTime';
import type { Validity } from './runwayReportTypes';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A yearless time may lie this far ahead of the reference time: a slow clock, or a report in local time. */
const FUTURE_TOLERANCE_MS = 36 * HOUR_MS;
const LEAP_YEAR_INTERVAL = 4;

export const MONTH_PATTERN = `(?:${MONTH_NAMES.join('|').toUpperCase()})`;

function parseTimeInYear(digits: string, year: number): number | null {
  if (!/^\d{4}(?:[01]\d|2[0-3]|24(?=00))[0-5]\d$/.test(digits)) return null;
  const readPair = (index: number): number => Number(digits.slice(index, index + 2));
  const midnight = Date.UTC(year, readPair(0) - 1, readPair(2));
  if (new Date(midnight).getUTCMonth() !== readPair(0) - 1) return null;
  return midnight + readPair(4) * HOUR_MS + readPair(6) * MINUTE_MS;
}

/** Resolves `MMDDhhmm` to its latest occurrence up to `referenceTime`. Returns null for an invalid time. */
export function parseYearlessTime(digits: string, referenceTime: number): number | null {
  const latestTime = referenceTime + FUTURE_TOLERANCE_MS;
  const latestYear = new Date(latestTime).getUTCFullYear();
  for (let year = latestYear; year >= latestYear - LEAP_YEAR_INTERVAL; year--) {
    const time = parseTimeInYear(digits, year);
    if (time !== null && time <= latestTime) return time;
  }
  return null;
}

/** Parses `YYMMDDhhmm`, `YYYYMMDDhhmm` or `YYYY-MM-DD hh:mm`. Returns null for anything else. */
export function parseFullTime(text: string | undefined): number | null {
  const [, year, digits] = /^(?:20)?(\d\d)(\d{8})$/.exec(text?.replace(/[\s:-]/g, '') ?? '') ?? [];
  return digits ? parseTimeInYear(digits, 2000 + Number(year)) : null;
}

/** Returns '02' for 'FEB', and '00' for an unknown `monthName`. */
export function getMonthDigits(monthName: string): string {
  return String(MONTH_NAMES.findIndex((name) => name.toUpperCase() === monthName) + 1).padStart(2, '0');
}

/** Parses `DD MON YYYY hh:mm` or `DD MON hh:mm YYYY`. Returns null for anything else. */
export function parseDateWithMonthName(text: string): number | null {
  const [day, monthName = '', thirdPart = '', lastPart = ''] = text.split(/\s/);
  const [year, time] = thirdPart.includes(':') ? [lastPart, thirdPart] : [thirdPart, lastPart];
  return parseFullTime(`${year}${getMonthDigits(monthName)}${day}${time}`);
}

export function createValidity(observedAt: number | null, validityHours: number): Validity {
  return { observedAt, expiresAt: observedAt === null ? null : observedAt + validityHours * HOUR_MS };
}

export function getNewestValidity(runways: Validity[]): Validity {
  let newest: Validity = { observedAt: null, expiresAt: null };
  for (const { observedAt, expiresAt } of runways) {
    if ((observedAt ?? 0) > (newest.observedAt ?? 0)) newest = { observedAt, expiresAt };
  }
  return newest;
}

/** Returns for example "9 Jan 04:55 UTC". */
export function formatReportTime(time: number): string {
  return `${formatDayAndTime(time)} UTC`;
}
