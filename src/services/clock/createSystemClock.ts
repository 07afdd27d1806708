import { SECOND_MS, type Clock } from './Clock';
import { createUtcOffsetReader } from './createUtcOffsetReader';

/** React Native provides this global, but its type definitions omit it. */
declare const performance: { now(): number };

export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  function scheduleTick(): void {
    timeoutId = setTimeout(emitTick, SECOND_MS - (Date.now() % SECOND_MS));
  }

  function emitTick(): void {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getUtcOffsetMinutes: createUtcOffsetReader(),
    subscribeToTicks: (listener) => {
      listeners.add(listener);
      if (timeoutId === null) scheduleTick();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0 || timeoutId === null) return;
        clearTimeout(timeoutId);
        timeoutId = null;
      };
    },
  };
}
