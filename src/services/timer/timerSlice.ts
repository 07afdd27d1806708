import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { markRecordUnreadable } from '../storage/storageSlice';
import type { StoredRecord } from '../storage/storedRecord';
import { listLookups, sessionSchema, type ReportDetails, type Session, type SessionLookup } from './session';

const TIMER_KEY = 'timer';

const timerStateSchema = z.object({
  session: sessionSchema.nullable(),
  /**
   * Ended sessions that are not yet written to the log. They share this record with `session`, so one write
   * ends a session and starts the next, and process death can lose neither.
   */
  logQueue: z.array(sessionSchema),
  /** A time that the device clock has reached. An earlier time at launch means that the clock was set back. */
  checkpointAt: z.number().nullable(),
  /** True from a failed load of this record until the next session starts. Scheduled alerts are then kept. */
  hasUnreadableSession: z.boolean(),
});
type TimerState = z.infer<typeof timerStateSchema>;

const initialState: TimerState = {
  session: null,
  logQueue: [],
  checkpointAt: null,
  hasUnreadableSession: false,
};

function removeFromLogQueue(state: TimerState, sessionId: string): void {
  state.logQueue = state.logQueue.filter(({ id }) => id !== sessionId);
}

function endRunningSession(state: TimerState, nowMs: number): void {
  if (state.session?.stoppedAt !== null) return;
  state.session.stoppedAt = nowMs;
  state.logQueue.push(state.session);
}

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    restoreTimer: (_state, { payload }: PayloadAction<TimerState>) => payload,
    startSession(state, { payload: session }: PayloadAction<Session>) {
      endRunningSession(state, session.createdAt);
      state.session = session;
      state.checkpointAt = session.createdAt;
      state.hasUnreadableSession = false;
    },
    stopSession(state, { payload: nowMs }: PayloadAction<number>) {
      endRunningSession(state, nowMs);
    },
    resetSession(state, { payload: nowMs }: PayloadAction<number>) {
      endRunningSession(state, nowMs);
      state.session = null;
    },
    setSessionStart({ session }, { payload: startAt }: PayloadAction<number>) {
      if (session?.stoppedAt === null) session.startAt = startAt;
    },
    addWeatherChange(state, { payload: lookup }: PayloadAction<SessionLookup>) {
      if (state.session?.stoppedAt !== null) return;
      state.session.weatherChanges.push(lookup);
      state.checkpointAt = lookup.enteredAt;
    },
    setReportDetails({ session }, { payload }: PayloadAction<ReportDetails>) {
      if (session) session.reportDetails = payload;
    },
    setCheckpoint(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.session?.stoppedAt === null) state.checkpointAt = nowMs;
    },
    /** Moves every time back with the device clock, so that the time remaining does not grow. */
    followClockSetBack(state, { payload }: PayloadAction<{ setBackMs: number; nowMs: number }>) {
      const { session } = state;
      if (session?.stoppedAt !== null) return;
      session.createdAt -= payload.setBackMs;
      session.startAt -= payload.setBackMs;
      for (const lookup of listLookups(session)) lookup.enteredAt -= payload.setBackMs;
      session.clockSetBackMs += payload.setBackMs;
      state.checkpointAt = payload.nowMs;
    },
    enqueueLogEntry(state, { payload: session }: PayloadAction<Session>) {
      removeFromLogQueue(state, session.id);
      state.logQueue.push(session);
    },
    dequeueLogEntry(state, { payload: sessionId }: PayloadAction<string>) {
      removeFromLogQueue(state, sessionId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(markRecordUnreadable, (state, { payload }) => {
      if (payload.key === TIMER_KEY) state.hasUnreadableSession = true;
    }),
});

export const {
  startSession,
  stopSession,
  resetSession,
  setSessionStart,
  addWeatherChange,
  setReportDetails,
  setCheckpoint,
  followClockSetBack,
  enqueueLogEntry,
  dequeueLogEntry,
} = timerSlice.actions;

export const timerRecord: StoredRecord<TimerState> = {
  key: TIMER_KEY,
  label: 'timer',
  schema: timerStateSchema,
  selectData: (state) => state.timer,
  createRestoreAction: timerSlice.actions.restoreTimer,
};
