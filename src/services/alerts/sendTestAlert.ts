import { applyTimeout } from '../async/applyTimeout';
import { SECOND_MS } from '../clock/Clock';
import type { AppThunk } from '../store/createAppStore';
import { SCHEDULER_TIMEOUT_MS, TEST_SESSION_ID } from './AlertScheduler';

/** Long enough to lock the device, so that the test shows what a real alert does. */
export const TEST_ALERT_DELAY_SECONDS = 5;

/** Includes the time that the user takes to answer the system's question. */
const PERMISSION_TIMEOUT_MS = 30 * SECOND_MS;

/** 'inexact': scheduled, but it may arrive late. */
export type TestAlertOutcome = 'scheduled' | 'inexact' | 'denied' | 'failed';

/** Schedules an alert with the expiry level's sound and vibration. Never rejects. */
export function sendTestAlert(): AppThunk<Promise<TestAlertOutcome>> {
  return async (_dispatch, getState, { alerts, clock }) => {
    try {
      await applyTimeout(alerts.requestPermission(), PERMISSION_TIMEOUT_MS);
      const permission = await applyTimeout(alerts.permissionStatus(), SCHEDULER_TIMEOUT_MS);
      if (permission === 'denied') return 'denied';

      const fireAt = clock.getNowMs() + TEST_ALERT_DELAY_SECONDS * SECOND_MS;
      const content = {
        title: 'Test alert',
        body: 'Holdover alerts will reach you like this.',
        ...getState().settings.alertSignals.expiry,
      };
      await applyTimeout(alerts.schedule(TEST_SESSION_ID, 'expiry', fireAt, content), SCHEDULER_TIMEOUT_MS);
      return permission === 'granted' ? 'scheduled' : 'inexact';
    } catch {
      return 'failed';
    }
  };
}
