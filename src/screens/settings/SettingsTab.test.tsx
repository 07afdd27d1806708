import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { version } from '../../../package.json';
import { getResultCard } from '../../../test/calculatorActions';
import { flushTimers, renderApp, restartApp, setDevice, type TestAppOptions } from '../../../test/renderApp';
import { openSettingsPage } from '../../../test/settingsActions';
import { enterText, pressControl } from '../../../test/userActions';
import { SCHEDULER_TIMEOUT_MS } from '../../services/alerts/AlertScheduler';

async function typeOpsEmail(text: string, options?: TestAppOptions) {
  const services = await renderApp(options);
  await openSettingsPage('Operator rules');
  await pressControl('button', /^Ops e-mail/);
  await enterText('E-mail address', text);
  return services;
}

async function sendTestAlert(switches?: TestAppOptions['switches']) {
  const services = await renderApp({ switches });
  await openSettingsPage('Alerts');
  await pressControl('button', 'Send test alert');
  return services;
}

describe('operator rules', () => {
  it('applies a new default authority to the HOT tab', async () => {
    await renderApp({ conditions: { authority: 'EASA' } });
    await openSettingsPage('Operator rules');
    await pressControl('radio', 'TC');
    await pressControl('tab', 'HOT');

    expect(screen.getByRole('radio', { name: 'TC' })).toBeChecked();
  });

  it('clears a tapped intensity whose visibility range differs under the new authority', async () => {
    await renderApp({ conditions: { ...LIGHT_SNOW, lighting: 'day' } });
    await openSettingsPage('Operator rules');
    await pressControl('radio', 'TC');
    await pressControl('tab', 'HOT');

    expect(screen.getByRole('radio', { name: /^Light/ })).not.toBeChecked();
  });

  it('gives a degree-specific time once they are allowed', async () => {
    await renderApp({ conditions: LIGHT_SNOW });
    await openSettingsPage('Operator rules');
    await pressControl('switch', 'Degree-specific times');
    await pressControl('tab', 'HOT');

    expect(getResultCard().getByText('Degree-specific')).toBeOnTheScreen();
  });

  it('keeps a saved address after a restart', async () => {
    const services = await typeOpsEmail(' ops@example.com ');
    await pressControl('button', 'Save');
    await restartApp(services);
    await openSettingsPage('Operator rules');

    expect(screen.getByRole('button', { name: 'Ops e-mail, ops@example.com' })).toBeOnTheScreen();
  });

  it('explains an invalid address and does not save it', async () => {
    const services = await typeOpsEmail('ops@example', { settings: { opsEmail: 'old@example.com' } });
    await pressControl('button', 'Save');

    expect(screen.getByText(/^Enter a full address/)).toBeOnTheScreen();
    expect(services.storage.textsByKey.settings).toContain('old@example.com');
  });

  it('keeps a typed address when closing is cancelled', async () => {
    await typeOpsEmail('ops@exa');
    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ops@exa');
  });

  it('discards a typed address when that is confirmed', async () => {
    await typeOpsEmail('ops@example.com');
    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');

    expect(screen.getByRole('button', { name: 'Ops e-mail, Not set' })).toBeOnTheScreen();
  });

  it('explains an invalid pair of lead times and does not save it', async () => {
    const services = await renderApp();
    await openSettingsPage('Operator rules');
    await pressControl('button', /^Warning lead times/);
    await enterText('Last warning', '5');
    await pressControl('button', 'Save');

    expect(screen.getByText('Enter fewer minutes than for the initial warning.')).toBeOnTheScreen();
    expect(services.storage.textsByKey.settings).toContain('"lastLeadMinutes":2');
  });
});

describe('units and times', () => {
  it.each(['Fahrenheit', 'Metres', 'Start in local time', 'End in UTC'])(
    'keeps "%s" after a restart',
    async (name) => {
      const services = await renderApp();
      await openSettingsPage('Units and times');
      await pressControl('radio', name);
      await restartApp(services);
      await openSettingsPage('Units and times');

      expect(screen.getByRole('radio', { name })).toBeChecked();
    },
  );

  it('shows a failed save', async () => {
    await renderApp({ switches: { storageWrites: 'fails' } });
    await openSettingsPage('Units and times');
    await pressControl('radio', 'Metres');

    expect(screen.getByText(/^Changes to your settings last only/)).toBeOnTheScreen();
  });
});

describe('test alert', () => {
  it('is scheduled', async () => {
    const services = await sendTestAlert();

    expect(screen.getByText('Test alert sent')).toBeOnTheScreen();
    expect(services.alerts.pendingAlerts).toMatchObject([{ title: 'Test alert' }]);
  });

  it.each([
    ['denied', 'app settings'],
    ['inexact', 'exact alarm settings'],
  ] as const)('with the permission "%s" leads to the %s', async (alertPermission, detail) => {
    const services = await sendTestAlert({ alertPermission });
    await pressControl('button', 'Open settings');

    expect(services.outputs).toEqual([{ service: 'links', detail }]);
  });

  it.each(['fails', 'hangs'] as const)(
    'is reported as not sent when scheduling %s',
    async (alertScheduling) => {
      await sendTestAlert({ alertScheduling });
      await flushTimers(SCHEDULER_TIMEOUT_MS);

      expect(screen.getByText('Test alert not sent')).toBeOnTheScreen();
    },
  );
});

describe('about', () => {
  it('shows the version, the disclaimer and both provenance limits', async () => {
    await renderApp();
    await openSettingsPage('About');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText('General recommendations only')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Not compared with/)).toHaveLength(2);
  });

  it('opens the text of a licence', async () => {
    await renderApp();
    await openSettingsPage('About');
    await pressControl('button', 'Open-source licences');
    await pressControl('button', /^Inter typeface/);

    expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
  });
});

it('keeps the list and the open page side by side when a tablet rotates', async () => {
  await renderApp({ deviceName: 'tabletLandscape' });
  await openSettingsPage('Alerts');
  setDevice('tabletPortrait');

  expect(screen.getByRole('button', { name: /^Alerts,/ })).toBeSelected();
  expect(screen.getByRole('switch', { name: 'Expiry sound' })).toBeOnTheScreen();
});
