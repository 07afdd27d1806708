import { screen } from '@testing-library/react-native';

import { createSampleLog } from '../../../../dev/fakes/sampleSession';
import { createTestServices, launchApp, renderApp, restartApp } from '../../../../test/renderApp';
import { listOutputs } from '../../../../test/serviceOutputs';
import { openLog, renderRunningTimer } from '../../../../test/timerActions';
import { pressControl } from '../../../../test/userActions';

async function renderLogEntry() {
  const services = await renderApp({ records: createSampleLog(2) });
  await openLog();
  await pressControl('button', /WCK402/);
  return services;
}

function listLoggedFlights() {
  return screen.queryAllByText(/WCK\d+/).map((text) => /WCK\d+/.exec(text.props.children)[0]);
}

describe('log', () => {
  it('shows its empty state', async () => {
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

  it('stays usable when sharing never responds', async () => {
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
