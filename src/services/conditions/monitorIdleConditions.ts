import { MINUTE_MS } from '../clock/Clock';
import type { Services } from '../Services';
import type { AppStore, AppThunk } from '../store/createAppStore';
import { getEndTimes } from '../timer/sessionTimes';
import { selectRunningSession } from '../timer/timerSelectors';
import { clearConditions } from './conditionsSlice';

const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;

/** Clears the calculator's weather after `IDLE_TIMEOUT_MS`, so that the next treatment cannot read a stale time. */
export function clearIdleConditions(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { lastUsedAt } = getState().conditions.calculator;
    // The absolute difference also covers a device clock that was set back.
    const isIdle = lastUsedAt !== null && Math.abs(clock.getNowMs() - lastUsedAt) >= IDLE_TIMEOUT_MS;
    if (isIdle) dispatch(clearConditions('calculator'));
  };
}

/** A running session keeps the weather, but one that is left unstopped only until `IDLE_TIMEOUT_MS` past expiry. */
export function monitorIdleConditions(store: AppStore, { clock, lifecycle }: Services): () => void {
  function checkConditions(): void {
    const session = selectRunningSession(store.getState());
    const isInUse = session !== null && clock.getNowMs() < getEndTimes(session).minEndAt + IDLE_TIMEOUT_MS;
    if (!isInUse) store.dispatch(clearIdleConditions());
  }

  checkConditions();
  const unsubscribeFromTicks = clock.subscribeToTicks(checkConditions);
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(checkConditions);
  return () => {
    unsubscribeFromTicks();
    unsubscribeFromForeground();
  };
}
