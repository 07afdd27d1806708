import { screen } from '@testing-library/react-native';

import { createHistoryRecords, SAMPLE_REPORTS } from '../../dev/fakes/sampleRunwayReports';
import { CLIPBOARD_TIMEOUT_MS } from '../../src/screens/shared/useReadClipboard';
import { SCHEDULER_TIMEOUT_MS } from '../../src/services/alerts/AlertScheduler';
import { flushTimers } from '../renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { openSettingsPage } from '../settingsActions';
import { advanceMinutes, getTimerRing, pressStartTimer, renderRunningTimer } from '../timerActions';
import { enterText, pressControl } from '../userActions';
import { ASYNC_FAULTS, hangCall, rejectCall, renderAppWithFault, throwError } from './faults';

const SYSTEM_SETTINGS_LINKS = [
  ['links', 'openAppSettings', 'denied', 'Enable'],
  ['alerts', 'openExactAlarmSettings', 'inexact', 'Allow'],
];

async function shareDecode(shareText) {
  await renderAppWithFault(
    'share',
    { shareText },
    { records: createHistoryRecords([SAMPLE_REPORTS.oneRunway]) },
  );
  await pressControl('tab', 'SNOWTAM');
  await pressControl('button', /^ENGM,/);
  await pressControl('button', 'Share as text');
}

describe.each(ASYNC_FAULTS)('a service that %s', (_description, faultyCall) => {
  it.each([
    ['splash', 'hide'],
    ['network', 'isOnline'],
    ['billing', 'getEntitlement'],
    ['alerts', 'listAlerts'],
    ['alerts', 'requestPermission'],
    ['alerts', 'permissionStatus'],
    ['alerts', 'setCountdown'],
  ])('does not keep a timer from starting with its alerts: %s.%s', async (serviceName, methodName) => {
    const services = await renderAppWithFault(serviceName, { [methodName]: faultyCall });

    await pressStartTimer();
    await flushTimers(2 * SCHEDULER_TIMEOUT_MS);

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('leads to a warning when the alerts of a stopped timer cannot be cancelled', async () => {
    const services = await renderRunningTimer();
    services.alerts.cancel = faultyCall;

    await pressControl('button', 'Stop');
    await pressControl('button', 'Stop timer');
    await flushTimers(SCHEDULER_TIMEOUT_MS);

    expect(screen.getByText('Old alerts may still sound')).toBeOnTheScreen();
  });

  it('still allows the alerts of worse weather when the earlier ones cannot be cancelled', async () => {
    const services = await renderRunningTimer();
    services.alerts.cancel = faultyCall;

    await pressControl('button', 'Weather changed');
    await pressControl('radio', /^Moderate/);
    await pressControl('button', 'Confirm weather');
    await flushTimers(SCHEDULER_TIMEOUT_MS);

    expect(listPendingAlerts(services)).toContain('expiry 05:37');
  });
});

describe('the clipboard', () => {
  it.each([
    ['rejects', 'SNOWTAM', 'tab', 'Report text', rejectCall, 0],
    ['never responds', 'SNOWTAM', 'tab', 'Report text', hangCall, CLIPBOARD_TIMEOUT_MS],
    ['never responds', 'Use METAR', 'button', 'METAR or SPECI', hangCall, CLIPBOARD_TIMEOUT_MS],
  ])('keeps typed text when it %s in %s', async (_description, name, role, inputLabel, readText, delayMs) => {
    await renderAppWithFault('clipboard', { readText });
    await pressControl(role, name);
    await enterText(inputLabel, 'ENGM');

    await pressControl('button', 'Paste');
    await flushTimers(delayMs);

    expect(screen.getByText('The clipboard could not be read.')).toBeOnTheScreen();
    expect(screen.getByLabelText(inputLabel)).toHaveDisplayValue('ENGM');
  });

  it('is reported when it refuses the timer report', async () => {
    const services = await renderRunningTimer({ switches: { mailAccount: 'missing' } });
    services.clipboard.writeText = throwError;
    await pressControl('button', 'E-mail ops');

    await pressControl('button', 'Copy to clipboard');

    expect(screen.getByText('Could not copy the report.')).toBeOnTheScreen();
  });
});

describe('sharing a decode', () => {
  it('is reported when it rejects', async () => {
    await shareDecode(rejectCall);

    expect(screen.getByText(/^The report could not be shared/)).toBeOnTheScreen();
  });

  it('can be repeated when it never responds', async () => {
    const shareText = jest.fn(hangCall);
    await shareDecode(shareText);

    await pressControl('button', 'Share as text');

    expect(shareText).toHaveBeenCalledTimes(2);
  });
});

describe.each(SYSTEM_SETTINGS_LINKS)(
  'a rejection of %s.%s',
  (serviceName, methodName, alertPermission, timerButtonLabel) => {
    const expectedMessage = 'Could not open the system settings.';

    beforeEach(() =>
      renderAppWithFault(serviceName, { [methodName]: rejectCall }, { switches: { alertPermission } }),
    );

    it('is reported on the Timer tab', async () => {
      await pressStartTimer();

      await pressControl('button', timerButtonLabel);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('is reported after a test alert', async () => {
      await openSettingsPage('Alerts');
      await pressControl('button', 'Send test alert');

      await pressControl('button', 'Open settings');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
  },
);

it.each([
  ['keepAwake', 'activate'],
  ['keepAwake', 'deactivate'],
  ['haptics', 'vibrate'],
])('shows the expiry although %s.%s throws', async (serviceName, methodName) => {
  const services = await renderAppWithFault(serviceName, { [methodName]: throwError });
  await pressStartTimer();
  await pressControl('tab', 'HOT');
  await pressControl('tab', 'Timer');

  await advanceMinutes(services, 55);

  expect(getTimerRing().getByText('HOT EXPIRED')).toBeOnTheScreen();
});

describe('a link that never responds can be pressed again', () => {
  it('for the source of the guidelines', async () => {
    const openUrl = jest.fn(hangCall);
    await renderAppWithFault('links', { openUrl });
    await openSettingsPage('Guidelines');
    await pressControl('button', 'Open the FAA’s page');

    await pressControl('button', 'Open the FAA’s page');

    expect(openUrl).toHaveBeenCalledTimes(2);
  });

  it.each(SYSTEM_SETTINGS_LINKS)(
    'for %s.%s',
    async (serviceName, methodName, alertPermission, buttonLabel) => {
      const openSettings = jest.fn(hangCall);
      await renderAppWithFault(
        serviceName,
        { [methodName]: openSettings },
        { switches: { alertPermission } },
      );
      await pressStartTimer();
      await pressControl('button', buttonLabel);

      await pressControl('button', buttonLabel);

      expect(openSettings).toHaveBeenCalledTimes(2);
    },
  );
});
