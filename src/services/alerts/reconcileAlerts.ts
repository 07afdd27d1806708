import { applyTimeout } from '../async/applyTimeout';
import type { Services } from '../Services';
import type { AlertPlan, PlannedAlert } from './alertPlan';
import {
  SCHEDULER_TIMEOUT_MS,
  TEST_SESSION_ID,
  type AlertScheduler,
  type ScheduledAlert,
} from './AlertScheduler';
import type { AlertStatus } from './alertsSlice';

function isPlanned(alert: ScheduledAlert, plan: AlertPlan): boolean {
  return plan.alerts.some(
    ({ sessionId, level, fireAt }) =>
      sessionId === alert.sessionId && level === alert.level && fireAt === alert.fireAt,
  );
}

/** A delivered alert that is still in the plan stays on the lock screen. */
async function cancelStaleAlerts(scheduler: AlertScheduler, plan: AlertPlan): Promise<void> {
  const staleAlerts = (await scheduler.listAlerts()).filter(
    (alert) => alert.sessionId !== TEST_SESSION_ID && !isPlanned(alert, plan),
  );
  const sessionIds = new Set(staleAlerts.map(({ sessionId }) => sessionId));
  await Promise.all([...sessionIds].map((sessionId) => scheduler.cancel(sessionId)));
}

/**
 * Makes the system's alerts match `plan`. Never rejects, and a step that fails does not skip the others.
 * `onLateResponse` is called when a step settles after its timeout, because it may have undone newer work.
 */
export async function reconcileAlerts(
  { alerts: scheduler, clock }: Pick<Services, 'alerts' | 'clock'>,
  plan: AlertPlan,
  onLateResponse: () => void,
): Promise<AlertStatus> {
  let hasFailed = false;

  async function runStep<Value>(step: () => Promise<Value>): Promise<Value | null> {
    let hasTimedOut = false;
    try {
      const response = step().finally(() => {
        if (hasTimedOut) onLateResponse();
      });
      return await applyTimeout(response, SCHEDULER_TIMEOUT_MS);
    } catch {
      hasTimedOut = true;
      hasFailed = true;
      return null;
    }
  }

  const isInFuture = (timeMs: number): boolean => timeMs > clock.getNowMs();
  const scheduleAlert = ({ sessionId, level, fireAt, content }: PlannedAlert): Promise<unknown> =>
    runStep(() => scheduler.schedule(sessionId, level, fireAt, content));

  await runStep(() => cancelStaleAlerts(scheduler, plan));
  const countdown = plan.countdown && isInFuture(plan.countdown.endAt) ? plan.countdown : null;
  // Scheduled without permission too, so that the alerts fire if the user allows them and does not return.
  await Promise.all([
    ...plan.alerts.filter(({ fireAt }) => isInFuture(fireAt)).map(scheduleAlert),
    runStep(() => scheduler.setCountdown(countdown)),
  ]);
  const permission = plan.alerts.length > 0 ? await runStep(() => scheduler.permissionStatus()) : null;

  if (permission === 'denied') return 'denied';
  if (hasFailed) return 'failed';
  return permission === 'inexact' ? 'inexact' : 'set';
}
