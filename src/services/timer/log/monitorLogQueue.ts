import { saveCollectionItem } from '../../storage/storedCollection';
import type { AppStore } from '../../store/createAppStore';
import type { Session } from '../session';
import { dequeueLogEntry } from '../timerSlice';
import { LOG_COLLECTION, putLogEntry } from './logSlice';

/** Writes each session to the log as it is enqueued. One whose write fails stays queued for the next launch. */
export function monitorLogQueue(store: AppStore): () => void {
  const getQueue = (): Session[] => store.getState().timer.logQueue;
  let previousQueue: Session[] = [];

  async function writeEntry(session: Session): Promise<void> {
    store.dispatch(putLogEntry(session));
    const isSaved = await store.dispatch(saveCollectionItem(LOG_COLLECTION, session));
    // A newer copy of the session may have replaced this one in the queue during the write.
    if (isSaved && getQueue().includes(session)) store.dispatch(dequeueLogEntry(session.id));
  }

  function writeNewEntries(): void {
    const newSessions = getQueue().filter((session) => !previousQueue.includes(session));
    previousQueue = getQueue();
    newSessions.forEach(writeEntry);
  }

  writeNewEntries();
  return store.subscribe(writeNewEntries);
}
