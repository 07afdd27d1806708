import { createSelector } from '@reduxjs/toolkit';

import { SECOND_MS } from '../clock/Clock';
import { subscribeToClockChanges } from '../clock/subscribeToClockChanges';
import type { Services } from '../Services';
import type { AppStore, RootState } from '../store/createAppStore';
import { selectRunningSession } from '../timer/timerSelectors';
import { createAlertPlan } from './alertPlan';
import { setAlertStatus, type AlertStatus } from './alertsSlice';
import { reconcileAlerts } from './reconcileAlerts';

export const RETRY_DELAY_MS = 15 * SECOND_MS;

/** The only writer of a session's alerts. It runs one reconciliation at a time, always for the latest state. */
export function monitorAlerts(store: AppStore, services: Services): () => void {
  const { alerts, clock, lifecycle } = services;
  const selectPlanKey = createSelector(
    [selectRunningSession, (state: RootState) => state.settings],
    (session, settings) => JSON.stringify(createAlertPlan(session, settings, clock)),
  );
  let planKey: string | null = null;
  let promptedSessionId: string | null = null;
  let isReconciling = false;
  let isRequested = false;
  let isStopped = false;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function requestReconciliation(): Promise<void> {
    isRequested = true;
    if (isReconciling || isStopped) return;
    // The alerts of an unreadable session stay scheduled, because a missed alert is worse than a stray one.
    if (store.getState().timer.hasUnreadableSession) return;

    isReconciling = true;
    clearTimeout(retryTimeoutId);
    let status: AlertStatus;
    do {
      isRequested = false;
      const state = store.getState();
      const plan = createAlertPlan(selectRunningSession(state), state.settings, clock);
      status = await reconcileAlerts(services, plan, requestReconciliation);
      if (isStopped) return;
    } while (isRequested);
    isReconciling = false;
    if (status === 'failed') retryTimeoutId = setTimeout(requestReconciliation, RETRY_DELAY_MS);
    store.dispatch(setAlertStatus(status));
  }

  /** Not awaited: neither the timer nor its alerts wait for the user's answer. */
  function requestPermissionOnce(sessionId: string): void {
    if (sessionId === promptedSessionId) return;
    promptedSessionId = sessionId;
    alerts.requestPermission().then(requestReconciliation, requestReconciliation);
  }

  function handleStateChange(): void {
    const state = store.getState();
    if (state.timer.hasUnreadableSession) return;
    const session = selectRunningSession(state);
    if (session) requestPermissionOnce(session.id);

    const hasPlanChanged = selectPlanKey(state) !== planKey;
    const isRetryRequested = state.alerts.status === 'pending' && !isReconciling;
    if (!hasPlanChanged && !isRetryRequested) return;
    planKey = selectPlanKey(state);
    requestReconciliation();
    store.dispatch(setAlertStatus('pending'));
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    subscribeToClockChanges(services, requestReconciliation),
    lifecycle.subscribeToForeground(requestReconciliation),
  ];
  handleStateChange();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
