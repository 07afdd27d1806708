import moment from 'moment';

import { MINUTE_MS } from './Clock';

function formatAtOffset(timeMs: number, utcOffsetMinutes: number, pattern: string): string {
  return moment.utc(timeMs).add(utcOffsetMinutes, 'minutes').format(pattern);
}

/** Returns for example "05:12". Seconds are truncated, so an end time never reads later than it is. */
export function formatClockTime(timeMs: number, utcOffsetMinutes = 0): string {
  return formatAtOffset(timeMs, utcOffsetMinutes, 'HH:mm');
}

/** Returns for example "9 Jan 05:12". */
export function formatDayAndTime(timeMs: number, utcOffsetMinutes = 0): string {
  return formatAtOffset(timeMs, utcOffsetMinutes, 'D MMM HH:mm');
}

/** Returns for example "11 Aug 2026" for a YYYY-MM-DD `date`, or for the UTC day of epoch milliseconds. */
export function formatDate(date: string | number): string {
  return moment.utc(date).format('D MMM YYYY');
}

/** Returns for example "34 min", "8 h 5 min" or "3 days". */
export function formatAge(ageMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(ageMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
