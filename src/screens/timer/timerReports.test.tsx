import { screen } from '@testing-library/react-native';

import { createSampleLog } from '../../../dev/fakes/sampleSession';
import { createTestServices, flushTimers, launchApp, renderApp, restartApp } from '../../../test/renderApp';
import { listOutputs } from '../../../test/serviceOutputs';
import { openLog, renderRunningTimer } from '../../../test/timerActions';
import { enterText, pressControl } from '../../../test/userActions';

async function renderLogEntry() {
  const services = await renderApp({ records: createSampleLog(2) });
  await openLog();
  await pressControl('button', /WCK402/);
  return services;
}

function listLoggedFlights() {
  return screen.queryAllByText(/WCK\d+/).map((text) => /WCK\d+/.exec(text.props.children)[0]);
}

describe('report', () => {
  it('opens the composer to the saved address with the session’s fields', async () => {
    const services = await renderRunningTimer({ settings: { opsEmail: 'ops@example.com' } });

    await pressControl('button', 'E-mail ops');

    const [{ recipient, body }] = services.mail.composedMessages;
    expect(recipient).toBe('ops@example.com');
    expect(body.split('\n')).toEqual(
      expect.arrayContaining([
        'Authority: FAA',
        'Season: Winter 2026-27',
        'Version: Original Issue',
        'Weather: Snow',
        'Intensity: Light',
        'Temperature: −3 °C (27 °F)',
        'Fluid: Type IV generic',
        'Mixture: 100/0',
        'HOT: 0:55–1:50 (55 to 110 min)',
        'Source: Table 20, p. 33',
        'Start: 9 Jan 05:12 UTC (9 Jan 06:12 local)',
        'Minimum end: 9 Jan 06:07 UTC (9 Jan 07:07 local)',
        'Maximum end: 9 Jan 07:02 UTC (9 Jan 08:02 local)',
      ]),
    );
  });

  it('carries typed details unchanged, also when their sheet is closed without Done', async () => {
    const services = await renderRunningTimer();
    await pressControl('button', /^Report details/);
    await enterText('Flight number', 'A&B 100%?');
    await pressControl('radio', 'Two-step');
    await pressControl('button', 'Close');

    await pressControl('button', 'E-mail ops');

    expect(services.mail.composedMessages[0].body).toMatch(
      /Flight number: A&B 100%\?\n.*Procedure: Two-step/s,
    );
  });

  it('offers the clipboard without a mail account', async () => {
    const services = await renderRunningTimer({ switches: { mailAccount: 'missing' } });
    await pressControl('button', 'E-mail ops');

    await pressControl('button', 'Copy to clipboard');

    expect(await services.clipboard.readText()).toContain('Authority: FAA');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('Simulated failure'))],
    ['never answers', () => new Promise(() => undefined)],
  ])('says so when the mail service %s', async (_fault, openComposer) => {
    const services = await renderRunningTimer();
    services.mail.openComposer = openComposer;

    await pressControl('button', 'E-mail ops');
    await flushTimers(5000);

    expect(screen.getByText('Mail did not open.')).toBeOnTheScreen();
  });

  it('shows the anti-icing code', async () => {
    await renderRunningTimer({ fluid: { fluidId: 'clariant-safewing-mp-iv-launch', mixture: '75/25' } });

    expect(screen.getByText('Type IV / 75% / Safewing MP IV LAUNCH / 06:12 local')).toBeOnTheScreen();
  });
});

describe('log', () => {
  it('says what it will hold while empty', async () => {
    await renderApp();

    await openLog();

    expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
  });

  it('holds a reset session after a restart', async () => {
    const services = await renderRunningTimer();
    await pressControl('button', 'Reset');
    await pressControl('button', 'Reset timer');

    await restartApp(services);
    await openLog();

    expect(screen.getByRole('button', { name: /^9 Jan 2027, 05:12 UTC, Within time/ })).toBeOnTheScreen();
  });

  it.each([
    ['E-mail ops', 'mail'],
    ['Share', 'share'],
  ])('sends an entry through "%s"', async (label, serviceName) => {
    const services = await renderLogEntry();

    await pressControl('button', label);

    expect(listOutputs(services, serviceName)).toEqual([expect.stringContaining('Flight number: WCK402')]);
  });

  it('offers the clipboard when sharing rejects', async () => {
    const services = await renderLogEntry();
    services.share.shareText = () => Promise.reject(new Error('Simulated failure'));

    await pressControl('button', 'Share');

    expect(screen.getByRole('button', { name: 'Copy to clipboard' })).toBeOnTheScreen();
  });

  it('stays usable when sharing never answers', async () => {
    const services = await renderLogEntry();
    services.share.shareText = () => new Promise(() => undefined);
    await pressControl('button', 'Share');

    await pressControl('button', 'E-mail ops');

    expect(services.mail.composedMessages).toHaveLength(1);
  });

  it('does not list a deleted entry after a restart', async () => {
    const services = await renderLogEntry();
    await pressControl('button', 'Delete');

    await restartApp(services);
    await openLog();

    expect(listLoggedFlights()).toEqual(['WCK401']);
  });

  it('lists an entry whose deletion was undone after a restart', async () => {
    const services = await renderLogEntry();
    await pressControl('button', 'Delete');
    await pressControl('button', 'Undo');

    await restartApp(services);
    await openLog();

    expect(listLoggedFlights()).toEqual(['WCK401', 'WCK402']);
  });

  it('undoes the deletion of a session that ended since launch', async () => {
    await renderRunningTimer();
    await pressControl('button', 'Reset');
    await pressControl('button', 'Reset timer');
    await openLog();
    await pressControl('button', /^9 Jan 2027, 05:12 UTC/);
    await pressControl('button', 'Delete');

    await pressControl('button', 'Undo');

    expect(screen.getByRole('button', { name: /^9 Jan 2027, 05:12 UTC/ })).toBeOnTheScreen();
  });

  it('shows the list beside the entry on a tablet in landscape', async () => {
    await renderApp({ records: createSampleLog(2), deviceName: 'tabletLandscape' });
    await openLog();

    await pressControl('button', /UTC.*WCK402/);

    expect(screen.getByText('WCK402')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /UTC.*WCK401/ })).toBeOnTheScreen();
  });

  it.each([
    ['tabletLandscape', ['WCK401', 'WCK402']],
    ['tabletPortrait', []],
  ] as const)(
    'on %s lists %j beside the Timer tab without a session',
    async (deviceName, expectedFlights) => {
      await renderApp({ records: createSampleLog(2), deviceName });

      await pressControl('tab', 'Timer');

      expect(screen.getByText('No timer running')).toBeOnTheScreen();
      expect(listLoggedFlights()).toEqual(expectedFlights);
    },
  );

  it('opens at the entry that was pressed on the Timer tab', async () => {
    await renderApp({ records: createSampleLog(2), deviceName: 'tabletLandscape' });
    await pressControl('tab', 'Timer');

    await pressControl('button', /UTC.*WCK402/);

    expect(screen.getByRole('button', { name: /UTC.*WCK402/ })).toBeSelected();
  });

  it('opens on a second try after a storage failure', async () => {
    const services = await renderApp({ records: createSampleLog(1) });
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Simulated failure'));
    await openLog();

    await pressControl('button', 'Try again');

    expect(listLoggedFlights()).toEqual(['WCK401']);
  });

  it('is not read at launch', async () => {
    const services = createTestServices({ records: createSampleLog(1) });
    const getMany = jest.spyOn(services.storage, 'getMany');

    await launchApp(services);

    expect(getMany).not.toHaveBeenCalledWith(['log/entry-0']);
  });

  it('renders only the first rows of 2,000 entries', async () => {
    await renderApp({ records: createSampleLog(2000) });

    await openLog();

    expect(listLoggedFlights()[0]).toBe('WCK401');
    expect(listLoggedFlights().length).toBeLessThan(20);
  });
});
