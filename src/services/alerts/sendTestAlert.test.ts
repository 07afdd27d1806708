import {
  createSnowServices,
  flushPromises,
  launchRunningStore,
  launchStore,
} from '../../../test/launchStore';
import { DEFAULT_ALERTS, listPendingAlerts } from '../../../test/serviceOutputs';
import { SCHEDULER_TIMEOUT_MS } from './AlertScheduler';
import { sendTestAlert } from './sendTestAlert';

describe('test alert', () => {
  it.each([
    [{ alertPermission: 'grantedOnRequest' }, 'scheduled'],
    [{ alertPermission: 'inexact' }, 'inexact'],
    [{ alertPermission: 'denied' }, 'denied'],
    [{ alertScheduling: 'fails' }, 'failed'],
    [{ alertScheduling: 'hangs' }, 'failed'],
  ])('with %j has the outcome %s', async (switches, expected) => {
    const services = createSnowServices();
    Object.assign(services.switches, switches);
    const { store } = await launchStore(services);

    const outcome = store.dispatch(sendTestAlert());
    await jest.advanceTimersByTimeAsync(SCHEDULER_TIMEOUT_MS);

    expect(await outcome).toBe(expected);
  });

  it('stays scheduled after a reconciliation', async () => {
    const { services, store } = await launchRunningStore();
    await store.dispatch(sendTestAlert());

    services.lifecycle.returnToForeground();
    await flushPromises();

    expect(listPendingAlerts(services)).toEqual(['expiry 05:12', ...DEFAULT_ALERTS]);
  });
});
