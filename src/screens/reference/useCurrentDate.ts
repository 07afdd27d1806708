import { useClockValue } from '../shared/useClockValue';

/** Returns the UTC date as YYYY-MM-DD. */
export function useCurrentDate(): string {
  return useClockValue((nowMs) => new Date(nowMs).toISOString().slice(0, 10));
}
