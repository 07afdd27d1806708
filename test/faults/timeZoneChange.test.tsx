import { restartApp } from '../renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../timerActions';
import { pressControl } from '../userActions';

describe('a time zone change while the app is closed', () => {
  async function restartInOtherZone() {
    let utcOffsetMinutes = 60;
    const services = await renderRunningTimer({ getUtcOffsetMinutes: () => utcOffsetMinutes });
    await advanceMinutes(services, 10);
    utcOffsetMinutes = -300;
    await restartApp(services);
    await pressControl('tab', 'Timer');
    return services;
  }

  it('keeps the time remaining', async () => {
    await restartInOtherZone();

    expect(getTimerRing().getByText('45:00')).toBeOnTheScreen();
  });

  it('keeps the alert times', async () => {
    const services = await restartInOtherZone();

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('gives the alerts the new local time', async () => {
    const services = await restartInOtherZone();

    expect(services.alerts.pendingAlerts[0].body).toContain('06:07 UTC (01:07 local)');
  });

  it('keeps the local time of the treatment in the report', async () => {
    const services = await restartInOtherZone();

    await pressControl('button', 'E-mail ops');

    expect(services.mail.composedMessages[0].body).toContain('Start: 9 Jan 05:12 UTC (9 Jan 06:12 local)');
  });
});
