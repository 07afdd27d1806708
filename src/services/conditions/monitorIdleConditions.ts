import { MINUTE_MS } from '../clock/Clock';
import type { Services } from '../Services';
import type { AppStore } from '../store/createAppStore';
import { clearConditions } from './conditionsSlice';

const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;

/** Clears the calculator's weather after `IDLE_TIMEOUT_MS`, so that the next flight cannot read a stale time. */
export function monitorIdleConditions(store: AppStore, { clock, lifecycle }: Services): () => void {
  function clearIdleConditions(): void {
    const state = store.getState();
    const { lastUsedAt } = state.conditions.calculator;
    // The absolute difference also covers a device clock that was set back.
    const isIdle = lastUsedAt !== null && Math.abs(clock.getNowMs() - lastUsedAt) >= IDLE_TIMEOUT_MS;
    if (isIdle) store.dispatch(clearConditions('calculator'));
  }

  clearIdleConditions();
  const unsubscribeFromTicks = clock.subscribeToTicks(clearIdleConditions);
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(clearIdleConditions);
  return () => {
    unsubscribeFromTicks();
    unsubscribeFromForeground();
  };
}
