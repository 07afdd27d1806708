import type { AppStore } from '../store/createAppStore';
import { selectIsTimerRunning } from '../timer/timerSelectors';
import { activatePendingUpdate } from './datasetUpdateThunks';
import { PUBLISHERS } from './vocabulary';

/** Activates a downloaded dataset as soon as no timer is running, so that a session reads one edition. */
export function monitorDatasetUpdates(store: AppStore): () => void {
  function activatePendingUpdates(): void {
    if (selectIsTimerRunning(store.getState())) return;
    PUBLISHERS.forEach((publisher) => store.dispatch(activatePendingUpdate(publisher)));
  }

  activatePendingUpdates();
  return store.subscribe(activatePendingUpdates);
}
