import { flushPromises, launchRunningStore, launchStore } from '../../../test/launchStore';
import { listPendingAlerts } from '../../../test/serviceOutputs';
import { MINUTE_MS, SECOND_MS } from '../clock/Clock';
import { getRemainingMs } from './sessionTimes';

function getRemainingMinutes(store, { clock }) {
  return getRemainingMs(store.getState().timer.session, clock.getNowMs()) / MINUTE_MS;
}

describe('device clock set back', () => {
  it('moves the alerts back with it', async () => {
    const { services } = await launchRunningStore();

    services.clock.advanceTime(-30 * MINUTE_MS);
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(['initial 05:32', 'last 05:35', 'expiry 05:37']);
  });

  it('leaves an expired session expired', async () => {
    const { store, services } = await launchRunningStore();
    services.clock.advanceTime(60 * MINUTE_MS);

    services.clock.advanceTime(-30 * MINUTE_MS);

    expect(getRemainingMinutes(store, services)).toBe(-5);
  });

  it('is detected when it is hidden by a longer time in the background', async () => {
    const { store, services } = await launchRunningStore();

    services.clock.getMonotonicMs = () => 15 * MINUTE_MS;
    services.clock.advanceTime(5 * MINUTE_MS);

    expect(getRemainingMinutes(store, services)).toBe(40);
  });

  it('is detected when it comes in small steps', async () => {
    const { store, services } = await launchRunningStore();

    for (let step = 0; step < 60; step += 1) services.clock.advanceTime(-SECOND_MS);

    expect(getRemainingMinutes(store, services)).toBe(55);
  });

  it('is detected at launch when it happened while the app was closed', async () => {
    const { services, stopApp } = await launchRunningStore();
    services.clock.advanceTime(40 * MINUTE_MS);
    services.lifecycle.enterBackground();
    await flushPromises();
    stopApp();
    services.clock.advanceTime(-30 * MINUTE_MS);

    const { store } = await launchStore(services);

    expect(getRemainingMinutes(store, services)).toBe(15);
  });

  it('is not reported for a correction of two seconds', async () => {
    const { store, services } = await launchRunningStore();

    services.clock.advanceTime(-2 * SECOND_MS);

    expect(store.getState().timer.session.clockSetBackMs).toBe(0);
  });
});
