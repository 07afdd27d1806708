import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Moves the time and emits one tick. A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void;
}

/** A clock at `nowMs` that never ticks by itself. */
export function createFrozenClock(
  nowMs: number,
  getUtcOffsetMinutes: Clock['getUtcOffsetMinutes'] = () => 60,
): Clock {
  return {
    getNowMs: () => nowMs,
    getMonotonicMs: () => 0,
    getUtcOffsetMinutes,
    subscribeToTicks: () => () => undefined,
  };
}

/** Follows `baseClock`, shifted by the sum of the `advanceTime` calls. */
export function createFakeClock(baseClock: Clock): FakeClock {
  const ticks = createEmitter();
  let shiftMs = 0;
  baseClock.subscribeToTicks(ticks.emit);
  return {
    getNowMs: () => baseClock.getNowMs() + shiftMs,
    getMonotonicMs: baseClock.getMonotonicMs,
    getUtcOffsetMinutes: baseClock.getUtcOffsetMinutes,
    subscribeToTicks: ticks.subscribe,
    advanceTime: (durationMs) => {
      shiftMs += durationMs;
      ticks.emit();
    },
  };
}
