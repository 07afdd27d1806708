import { SECOND_MS } from '../clock/Clock';
import { CLOCK_JUMP_THRESHOLD_MS, subscribeToClockChanges } from '../clock/subscribeToClockChanges';
import type { Services } from '../Services';
import type { AppStore } from '../store/createAppStore';
import { followClockSetBack, setCheckpoint } from './timerSlice';

/** Keeps a device clock that is set back from adding time to the running session. */
export function monitorClockSetBack(store: AppStore, services: Services): () => void {
  const { clock, lifecycle } = services;

  function handleClockJump(jumpMs: number): void {
    if (jumpMs > -CLOCK_JUMP_THRESHOLD_MS) return;
    const setBackMs = Math.ceil(-jumpMs / SECOND_MS) * SECOND_MS;
    store.dispatch(followClockSetBack({ setBackMs, nowMs: clock.getNowMs() }));
  }

  const { checkpointAt } = store.getState().timer;
  if (checkpointAt !== null) handleClockJump(clock.getNowMs() - checkpointAt);

  const unsubscribeFromClock = subscribeToClockChanges(services, handleClockJump);
  // The user has to leave the app to set the clock, so this checkpoint needs no write on a tick.
  const unsubscribeFromBackground = lifecycle.subscribeToBackground(() =>
    store.dispatch(setCheckpoint(clock.getNowMs())),
  );
  return () => {
    unsubscribeFromClock();
    unsubscribeFromBackground();
  };
}
