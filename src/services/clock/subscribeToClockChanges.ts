import type { Services } from '../Services';
import { SECOND_MS } from './Clock';

/** A smaller step is an ordinary correction by network time. Small steps back add up to this limit. */
export const CLOCK_JUMP_THRESHOLD_MS = 5 * SECOND_MS;

/**
 * Calls `listener` when the wall clock jumps or the time zone changes. `jumpMs` is negative for a clock that
 * was set back. Device sleep can read as a jump forward. Returns the unsubscribe function.
 */
export function subscribeToClockChanges(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  listener: (jumpMs: number) => void,
): () => void {
  const getOriginMs = (): number => clock.getNowMs() - clock.getMonotonicMs();
  const getUtcOffsetMinutes = (): number => clock.getUtcOffsetMinutes(clock.getNowMs());
  let originMs = getOriginMs();
  let utcOffsetMinutes = getUtcOffsetMinutes();

  function checkClock(): void {
    const jumpMs = getOriginMs() - originMs;
    const hasJumped = Math.abs(jumpMs) >= CLOCK_JUMP_THRESHOLD_MS;
    const previousOffsetMinutes = utcOffsetMinutes;
    utcOffsetMinutes = getUtcOffsetMinutes();
    if (hasJumped || jumpMs > 0) originMs += jumpMs;
    if (hasJumped || utcOffsetMinutes !== previousOffsetMinutes) listener(hasJumped ? jumpMs : 0);
  }

  const unsubscribeFunctions = [
    clock.subscribeToTicks(checkClock),
    lifecycle.subscribeToForeground(checkClock),
    lifecycle.subscribeToBackground(checkClock),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
