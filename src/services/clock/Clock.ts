export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** The device's wall clock. Every time in the app is in epoch milliseconds. */
export interface Clock {
  getNowMs(): number;
  /** Time from an arbitrary origin. Setting the wall clock does not move it; it may pause while the device sleeps. */
  getMonotonicMs(): number;
  /** The device's offset from UTC at `timeMs`, positive east of Greenwich. */
  getUtcOffsetMinutes(timeMs: number): number;
  /** Calls `listener` at each whole second. Returns the unsubscribe function. */
  subscribeToTicks(listener: () => void): () => void;
}

/** Returns the latest multiple of `unitMs` at or before `timeMs`. */
export function floorTime(timeMs: number, unitMs: number): number {
  return Math.floor(timeMs / unitMs) * unitMs;
}
