import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadStatus, StoredCollection } from '../../storage/storedCollection';
import type { RootState } from '../../store/createAppStore';
import { sessionSchema, type Session } from '../session';
import { selectRunningSession } from '../timerSelectors';

export const LOG_COLLECTION: StoredCollection<Session> = {
  keyPrefix: 'log/',
  label: 'timer log',
  schema: sessionSchema,
};

interface LogState {
  status: LoadStatus;
  /** Until `status` is 'loaded', only the entries that were saved since launch. */
  sessionsById: Record<string, Session>;
}

const initialState: LogState = { status: 'idle', sessionsById: {} };

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    setLogStatus(state, { payload }: PayloadAction<'loading' | 'failed'>) {
      state.status = payload;
    },
    /** An entry in memory is at least as new as its stored copy, so it is kept. */
    addStoredEntries(state, { payload: sessions }: PayloadAction<Session[]>) {
      const storedById = Object.fromEntries(sessions.map((session) => [session.id, session]));
      state.sessionsById = { ...storedById, ...state.sessionsById };
      state.status = 'loaded';
    },
    putLogEntry(state, { payload: session }: PayloadAction<Session>) {
      state.sessionsById[session.id] = session;
    },
    removeLogEntry(state, { payload: sessionId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.sessionsById, sessionId);
    },
  },
});

export const { setLogStatus, addStoredEntries, putLogEntry, removeLogEntry } = logSlice.actions;

/** Newest first. A session whose stop could not be saved runs again after a restart, and is left out. */
export const selectLogEntries = createSelector(
  [(state: RootState) => state.log.sessionsById, (state: RootState) => selectRunningSession(state)?.id],
  (sessionsById, runningId) =>
    Object.values(sessionsById)
      .filter(({ id }) => id !== runningId)
      .sort((first, second) => second.startAt - first.startAt),
);

/** Finds the session on the Timer tab, or a log entry. */
export function selectSessionById({ timer, log }: RootState, sessionId: string): Session | null {
  return timer.session?.id === sessionId ? timer.session : (log.sessionsById[sessionId] ?? null);
}
