import type { AlertLevel } from '../settings/settings';

/** 'inexact': notifications are allowed but exact alarms are not, so Android may deliver an alert late. */
export type AlertPermission = 'granted' | 'inexact' | 'denied';

export interface ScheduledAlert {
  sessionId: string;
  level: AlertLevel;
  fireAt: number;
}

export interface AlertContent {
  title: string;
  body: string;
  hasSound: boolean;
  hasVibration: boolean;
}

export interface CountdownNotification {
  title: string;
  body: string;
  endAt: number;
}

/** A scheduler call that has not settled after this time counts as failed. */
export const SCHEDULER_TIMEOUT_MS = 5000;

/** The `sessionId` of the test alert, which belongs to no session. */
export const TEST_SESSION_ID = 'test';

/** Local notifications, which the system delivers without the app or a network. */
export interface AlertScheduler {
  /**
   * Replaces an alert with the same `sessionId`, `level` and `fireAt`. Rejects a `fireAt` that is in the past,
   * or at which the system may not deliver it.
   */
  schedule(sessionId: string, level: AlertLevel, fireAt: number, content: AlertContent): Promise<void>;
  /** Removes the pending and the delivered alerts of `sessionId`. */
  cancel(sessionId: string): Promise<void>;
  /** Lists the pending alerts, and the delivered ones that the system still shows. */
  listAlerts(): Promise<ScheduledAlert[]>;
  /** Resolves to 'denied' also before the user has been asked. */
  permissionStatus(): Promise<AlertPermission>;
  /** Resolves when the user has answered, or at once when the system does not ask again. */
  requestPermission(): Promise<void>;
  /** Shows Android's ongoing countdown until `endAt`; null removes it. */
  setCountdown(countdown: CountdownNotification | null): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports each tap on a notification, also the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
}
