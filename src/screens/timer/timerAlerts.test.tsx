import { act, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { LIGHT_SNOW, SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { flushTimers } from '../../../test/renderApp';
import { listOutputs } from '../../../test/serviceOutputs';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../../../test/timerActions';
import { pressControl, TRANSITION_DURATION_MS } from '../../../test/userActions';
import { getStatusFill, LIGHT_THEME } from '../../components/theme/tokens';
import { SCHEDULER_TIMEOUT_MS } from '../../services/alerts/AlertScheduler';
import { MINUTE_MS } from '../../services/clock/Clock';

const TWENTY_MINUTES = { ...LIGHT_SNOW, weather: 'snowWithFreezingFog' } as const;
const ALERTS_OFF = 'Alerts off — enable in system settings';

describe('alerts', () => {
  it('fire at 15, 18 and 20 minutes of a 20-minute time, offline and with the app closed', async () => {
    const services = await renderRunningTimer({
      conditions: TWENTY_MINUTES,
      switches: { network: 'offline' },
    });
    screen.unmount();

    await advanceMinutes(services, 20);

    expect(
      services.alerts.deliveredAlerts.map(({ title, fireAt }) => [
        title,
        (fireAt - SAMPLE_NOW_MS) / MINUTE_MS,
      ]),
    ).toEqual([
      ['Initial warning', 15],
      ['Last warning', 18],
      ['HOT EXPIRED', 20],
    ]);
  });

  it('are listed once the permission is granted at the first start', async () => {
    await renderRunningTimer({ switches: { alertPermission: 'grantedOnRequest' } });

    expect(screen.getByText('Alerts set for 06:02, 06:05 and 06:07 UTC')).toBeOnTheScreen();
  });

  it('skip both warnings of a 2-minute time', async () => {
    await renderRunningTimer({
      conditions: { ...TWENTY_MINUTES, temperatureC: -4 },
      fluid: { fluidType: 'I', mixture: null },
      aircraft: { wingSurface: 'composite' },
    });

    expect(screen.getByText('Alerts set for 05:14 UTC')).toBeOnTheScreen();
    expect(getTimerRing().getByText('WITHIN HOT')).toBeOnTheScreen();
  });

  it.each([0, 50, 53])(
    'are reported as off after %i minutes when the permission is denied',
    async (minutes) => {
      const services = await renderRunningTimer({ switches: { alertPermission: 'denied' } });

      await advanceMinutes(services, minutes);

      expect(screen.getByText(ALERTS_OFF)).toBeOnTheScreen();
      expect(screen.queryByText(/^Alerts set/)).toBeNull();
    },
  );

  it('still change the ring’s colour when the permission is denied', async () => {
    const services = await renderRunningTimer({ switches: { alertPermission: 'denied' } });
    const ringColors = [];

    for (const minutes of [0, 50, 3, 2]) {
      await advanceMinutes(services, minutes);
      ringColors.push(getTimerRing().UNSAFE_getAllByType(Circle).at(-1).props.stroke);
    }

    const statuses = ['statusNormal', 'statusInitialWarning', 'statusLastWarning', 'statusExpired'] as const;
    expect(ringColors).toEqual(statuses.map((status) => getStatusFill(LIGHT_THEME, status).fill));
  });

  it.each([
    ['denied', 'Enable', 'app settings'],
    ['inexact', 'Allow', 'exact alarm settings'],
  ] as const)(
    'lead to the system settings when the permission is %s',
    async (alertPermission, label, expectedLink) => {
      const services = await renderRunningTimer({ switches: { alertPermission } });

      await pressControl('button', label);

      expect(listOutputs(services, 'links')).toEqual([expectedLink]);
    },
  );

  it('are no longer reported as off on return from the system settings', async () => {
    const services = await renderRunningTimer({ switches: { alertPermission: 'denied' } });

    services.switches.alertPermission = 'granted';
    act(() => services.lifecycle.returnToForeground());
    await flushTimers();

    expect(screen.queryByText(ALERTS_OFF)).toBeNull();
  });

  it('are not reported as set while the scheduler does not respond', async () => {
    await renderRunningTimer({ switches: { alertScheduling: 'hangs' } });
    expect(screen.queryByText(/^Alerts set/)).toBeNull();

    await flushTimers(2 * SCHEDULER_TIMEOUT_MS);

    expect(screen.getByText('Alerts could not be set')).toBeOnTheScreen();
  });

  it('are set by Retry after a failure', async () => {
    const services = await renderRunningTimer({ switches: { alertScheduling: 'fails' } });
    services.switches.alertScheduling = 'succeeds';

    await pressControl('button', 'Retry');

    expect(screen.getByText(/^Alerts set for/)).toBeOnTheScreen();
  });

  it('open the Timer on a tap, also from behind a sheet', async () => {
    const services = await renderRunningTimer();
    await pressControl('tab', 'HOT');
    await pressControl('button', /^Notes/);

    act(() => services.alerts.pressAlert());
    await flushTimers(TRANSITION_DURATION_MS);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
