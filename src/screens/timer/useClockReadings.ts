import { formatClockTime } from '../../services/clock/formatTime';
import { useAppSelector, useServices } from '../../services/store/hooks';
import { useClockValue } from '../shared/useClockValue';

export interface ClockReading {
  zone: 'UTC' | 'local';
  utcOffsetMinutes: number;
  /** For example "05:12". */
  time: string;
  /** For example "05:12 UTC". */
  text: string;
}

function createReading(timeMs: number, zone: ClockReading['zone'], utcOffsetMinutes: number): ClockReading {
  const time = formatClockTime(timeMs, utcOffsetMinutes);
  return { zone, utcOffsetMinutes, time, text: `${time} ${zone}` };
}

/** Returns `timeMs` in both clocks, with `firstClock` first. Its default is the `startClock` setting. */
export function useClockReadings(
  timeMs: number,
  firstClock?: 'utc' | 'device',
): [ClockReading, ClockReading] {
  const { clock } = useServices();
  const startClock = useAppSelector((state) => state.settings.startClock);
  const utcOffsetMinutes = useClockValue(() => clock.getUtcOffsetMinutes(timeMs));
  const utc = createReading(timeMs, 'UTC', 0);
  const local = createReading(timeMs, 'local', utcOffsetMinutes);
  return (firstClock ?? startClock) === 'utc' ? [utc, local] : [local, utc];
}
