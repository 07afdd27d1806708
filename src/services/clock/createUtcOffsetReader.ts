import moment from 'moment';

import { floorTime, MINUTE_MS, SECOND_MS, type Clock } from './Clock';

const FORMATTER_OPTIONS: Intl.DateTimeFormatOptions = {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

/** A formatter keeps the time zone of its creation, and is too slow to create on each call. */
const FORMATTER_MAX_AGE_MS = 15 * SECOND_MS;

const MAX_OFFSET_MINUTES = 14 * 60;

function readOffsetMinutes(formatter: Intl.DateTimeFormat, minuteStartMs: number): number {
  // On Android, Hermes can format the first hour of a day as 24 in spite of `hourCycle`.
  const localText = formatter.format(minuteStartMs).replace('24:', '00:');
  const offsetMinutes = (moment.utc(localText, 'DD/MM/YYYY, HH:mm a').valueOf() - minuteStartMs) / MINUTE_MS;
  // A device's settings can override the format, and a session with a NaN offset could not be loaded again.
  return Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES ? offsetMinutes : moment(minuteStartMs).utcOffset();
}

/** Uses Intl, which asks the system: on Hermes, `Date` keeps the time zone in which the app was launched. */
export function createUtcOffsetReader(): Clock['getUtcOffsetMinutes'] {
  let formatter: Intl.DateTimeFormat;
  let createdAt = -Infinity;
  // Each tick requests the offsets of the same few minutes.
  const offsetsByMinute = new Map<number, number>();

  return (timeMs) => {
    if (Math.abs(Date.now() - createdAt) >= FORMATTER_MAX_AGE_MS) {
      formatter = new Intl.DateTimeFormat('en-GB', FORMATTER_OPTIONS);
      createdAt = Date.now();
      offsetsByMinute.clear();
    }
    const minuteStartMs = floorTime(timeMs, MINUTE_MS);
    const offsetMinutes = offsetsByMinute.get(minuteStartMs) ?? readOffsetMinutes(formatter, minuteStartMs);
    offsetsByMinute.set(minuteStartMs, offsetMinutes);
    return offsetMinutes;
  };
}
