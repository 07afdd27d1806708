import {
  createSnowServices,
  flushPromises,
  launchRunningStore,
  launchStore,
} from '../../../test/launchStore';
import { DEFAULT_ALERTS, listPendingAlerts } from '../../../test/serviceOutputs';
import { MINUTE_MS, SECOND_MS } from '../clock/Clock';
import { updateSettings } from '../settings/settingsSlice';
import { stopSession } from '../timer/timerSlice';
import { SCHEDULER_TIMEOUT_MS } from './AlertScheduler';
import { RETRY_DELAY_MS } from './monitorAlerts';

const createPendingPromise = () => new Promise<never>(() => undefined);

describe('reconciliation', () => {
  it('gives the expiry as a clock time in every alert', async () => {
    const { services } = await launchRunningStore();

    expect(services.alerts.pendingAlerts.map(({ body }) => body)).toEqual(
      Array(3).fill(expect.stringContaining('at 06:07 UTC (07:07 local).')),
    );
  });

  it('shows the ongoing countdown until the session is stopped', async () => {
    const { services, store } = await launchRunningStore();
    expect(services.alerts.countdown.title).toBe('HOT until 06:07 UTC (07:07 local)');

    store.dispatch(stopSession(services.clock.getNowMs()));
    await flushPromises();

    expect(services.alerts.countdown).toBeNull();
  });

  it('reschedules for changed lead times', async () => {
    const { services, store } = await launchRunningStore();

    store.dispatch(updateSettings({ initialLeadMinutes: 10 }));
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(['initial 05:57', 'last 06:05', 'expiry 06:07']);
  });

  it('withdraws the status "set" as soon as the plan changes', async () => {
    const { store } = await launchRunningStore();

    store.dispatch(updateSettings({ initialLeadMinutes: 10 }));

    expect(store.getState().alerts.status).toBe('pending');
  });

  it('rewrites the local time after a time zone change', async () => {
    const { services } = await launchRunningStore();

    services.clock.getUtcOffsetMinutes = () => -300;
    services.clock.advanceTime(SECOND_MS);
    await flushPromises();

    expect(services.alerts.pendingAlerts[0].body).toBe('HOT expires at 06:07 UTC (01:07 local).');
  });

  it('restores alerts that the system lost, on return to the foreground', async () => {
    const { services } = await launchRunningStore();
    services.alerts.pendingAlerts = [];

    services.lifecycle.returnToForeground();
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('neither removes nor repeats a delivered warning', async () => {
    const { services } = await launchRunningStore();
    services.clock.advanceTime(50 * MINUTE_MS);

    services.lifecycle.returnToForeground();
    await flushPromises();

    expect(services.alerts.deliveredAlerts).toMatchObject([{ level: 'initial' }]);
    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS.slice(1));
  });

  it('keeps the alerts of an unreadable session, also on return to the foreground', async () => {
    const { services, stopApp } = await launchRunningStore();
    stopApp();
    services.storage.textsByKey.timer = services.storage.textsByKey.timer.slice(0, 100);

    await launchStore(services);
    services.lifecycle.returnToForeground();
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });
});

describe('scheduler faults', () => {
  it.each(['listAlerts', 'setCountdown', 'permissionStatus'])(
    'still schedules, and reports a failure, when %s never responds',
    async (methodName) => {
      const services = createSnowServices();
      services.alerts[methodName] = createPendingPromise;
      const { store } = await launchRunningStore(services);

      await jest.advanceTimersByTimeAsync(2 * SCHEDULER_TIMEOUT_MS);

      expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
      expect(store.getState().alerts.status).toBe('failed');
    },
  );

  it('does not wait for the answer to the permission request', async () => {
    const services = createSnowServices();
    services.alerts.requestPermission = createPendingPromise;

    await launchRunningStore(services);

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('retries a rejected cancellation', async () => {
    const { services, store } = await launchRunningStore();
    jest.spyOn(services.alerts, 'cancel').mockRejectedValueOnce(new Error('Simulated failure'));

    store.dispatch(stopSession(services.clock.getNowMs()));
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(listPendingAlerts(services)).toEqual([]);
  });

  it('removes an alert whose scheduling completes after the session has ended', async () => {
    const services = createSnowServices();
    const { schedule } = services.alerts;
    jest.spyOn(services.alerts, 'schedule').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
      await schedule(...parameters);
    });
    const { store } = await launchRunningStore(services);

    store.dispatch(stopSession(services.clock.getNowMs()));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listPendingAlerts(services)).toEqual([]);
  });
});
