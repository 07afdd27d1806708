import { screen } from '@testing-library/react-native';

import { ASYNC_FAULTS } from '../../../../test/faults/faults';
import { flushTimers } from '../../../../test/renderApp';
import { renderRunningTimer } from '../../../../test/timerActions';
import { enterText, pressControl } from '../../../../test/userActions';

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

  it.each(['Done', 'Close'])('contains the typed details unchanged after %s', async (label) => {
    const services = await renderRunningTimer();
    await pressControl('button', /^Report details/);
    await enterText('Flight number', 'A&B 100%?');
    await pressControl('radio', 'Two-step');
    await pressControl('button', label);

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

  it.each(ASYNC_FAULTS)('reports the failure when the mail service %s', async (_fault, openComposer) => {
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
