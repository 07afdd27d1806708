import { saveCollectionItem } from '../../storage/storedCollection';
import type { AppStore } from '../../store/createAppStore';
import type { Session } from '../session';
import { dequeueLogEntry } from '../timerSlice';
import { LOG_COLLECTION, putLogEntry } from './logSlice';

/** Writes each queued session to the log. One whose write fails stays in the queue for the next launch. */
export function monitorLogQueue(store: AppStore): () => void {
  const attemptedSessions = new WeakSet<Session>();
  const getQueue = (): Session[] => store.getState().timer.logQueue;

  async function writeEntry(session: Session): Promise<void> {
    attemptedSessions.add(session);
    store.dispatch(putLogEntry(session));
    const isSaved = await store.dispatch(saveCollectionItem(LOG_COLLECTION, session));
    // A newer copy of the session may have replaced this one in the queue during the write.
    if (isSaved && getQueue().includes(session)) store.dispatch(dequeueLogEntry(session.id));
  }

  function writeQueuedEntries(): void {
    for (const session of getQueue()) {
      if (!attemptedSessions.has(session)) writeEntry(session);
    }
  }

  writeQueuedEntries();
  return store.subscribe(writeQueuedEntries);
}
