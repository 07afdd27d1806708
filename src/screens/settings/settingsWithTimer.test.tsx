import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';

import { createSampleRecords } from '../../../dev/fakes/sampleRecords';
import { renderApp, restartApp } from '../../../test/renderApp';
import { listPendingAlerts } from '../../../test/serviceOutputs';
import { openSettingsPage } from '../../../test/settingsActions';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../../../test/timerActions';
import { enterText, pressControl } from '../../../test/userActions';
import { DARK_THEME, LIGHT_THEME } from '../../components/theme/tokens';

async function stopTimer() {
  await pressControl('tab', 'Timer');
  await pressControl('button', 'Stop');
  await pressControl('button', 'Stop timer');
}

async function chooseTheme(label: string) {
  await pressControl('tab', 'Settings');
  await pressControl('radio', label);
}

function getBackgroundColor(element) {
  return StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent);
}

describe('theme', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  it('switches every tab to dark', async () => {
    await renderRunningTimer();
    await chooseTheme('Dark');

    for (const tabName of ['HOT', 'Timer', 'SNOWTAM', 'Reference', 'Settings']) {
      await pressControl('tab', tabName);
      const [title] = screen.getAllByRole('heading');
      expect(title).toHaveStyle({ color: DARK_THEME.colors.text });
      expect(getBackgroundColor(title)).toBe(DARK_THEME.colors.background);
    }
  });

  it('gives each timer level its own colour in the dark', async () => {
    const services = await renderRunningTimer();
    await chooseTheme('Dark');
    await pressControl('tab', 'Timer');

    const minutesByLevel = { 'WITHIN HOT': 0, 'INITIAL WARNING': 50, 'LAST WARNING': 3, 'HOT EXPIRED': 2 };
    const levelColors = new Set();
    for (const [label, minutes] of Object.entries(minutesByLevel)) {
      await advanceMinutes(services, minutes);
      levelColors.add(getBackgroundColor(getTimerRing().getByText(label)));
    }

    const { statusNormal, statusInitialWarning, statusLastWarning, statusExpired } = DARK_THEME.colors;
    expect([...levelColors]).toEqual([statusNormal, statusInitialWarning, statusLastWarning, statusExpired]);
  });

  it.each([
    ['System', DARK_THEME],
    ['Light', LIGHT_THEME],
  ])('applies "%s" on a device in dark mode', async (label, expectedTheme) => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await renderApp();
    await chooseTheme(label);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: expectedTheme.colors.text,
    });
  });
});

describe('alerts of a running timer', () => {
  it('move with the lead times', async () => {
    const services = await renderRunningTimer();
    await openSettingsPage('Operator rules');
    await pressControl('button', /^Warning lead times/);
    await enterText('Initial warning', '10');
    await enterText('Last warning', '3');
    await pressControl('button', 'Save');

    expect(listPendingAlerts(services)).toEqual(['initial 05:57', 'last 06:04', 'expiry 06:07']);
  });

  it('follow the sound and vibration of each level', async () => {
    const { alerts } = await renderRunningTimer();
    await openSettingsPage('Alerts');
    await pressControl('switch', 'Initial warning sound');
    await pressControl('switch', 'Last warning vibration');

    expect(Object.fromEntries(alerts.pendingAlerts.map((alert) => [alert.level, alert]))).toMatchObject({
      initial: { hasSound: false, hasVibration: true },
      last: { hasSound: true, hasVibration: false },
      expiry: { hasSound: true, hasVibration: true },
    });
  });
});

describe('an update found while a timer runs', () => {
  async function downloadUpdate() {
    const services = await renderRunningTimer({ switches: { updateFile: 'newer' } });
    await openSettingsPage('Guidelines');
    await pressControl('button', 'Check for update');
    return services;
  }

  async function expectIssueInUse(version: string) {
    await pressControl('tab', 'Settings');
    expect(screen.getByRole('button', { name: `Guidelines, Winter 2026-27 · ${version}` })).toBeOnTheScreen();
  }

  it('says when it takes effect', async () => {
    await downloadUpdate();

    expect(screen.getByText('It takes effect when you stop the running timer.')).toBeOnTheScreen();
  });

  it('still waits after a restart', async () => {
    await restartApp(await downloadUpdate());

    await expectIssueInUse('Original Issue');
  });

  it('takes effect when the timer stops', async () => {
    await restartApp(await downloadUpdate());
    await stopTimer();

    await expectIssueInUse('Revision 1.0');
  });
});

describe.each(['settings', 'aircraft'])('an unreadable %s record', (key) => {
  async function restartWithUnreadableRecord() {
    const services = await renderRunningTimer();
    services.storage.textsByKey[key] = createSampleRecords()[key].slice(0, 30);
    await restartApp(services);
  }

  it('does not hide a running timer', async () => {
    await restartWithUnreadableRecord();
    await pressControl('button', /^Open timer/);

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
  });

  it('does not hide that timer once it is stopped', async () => {
    await restartWithUnreadableRecord();
    await stopTimer();

    expect(getTimerRing().getByText('STOPPED')).toBeOnTheScreen();
  });
});
