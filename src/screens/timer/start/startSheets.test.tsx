import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../../dev/fakes/sampleRecords';
import { flushTimers, renderApp } from '../../../../test/renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../../../../test/serviceOutputs';
import {
  advanceMinutes,
  getTimerRing,
  pressStartTimer,
  renderRunningTimer,
} from '../../../../test/timerActions';
import { enterText, pressControl } from '../../../../test/userActions';

async function openStartSheet(options = {}) {
  const services = await renderApp({ conditions: LIGHT_SNOW, ...options });
  await pressControl('button', 'Start timer');
  return services;
}

async function pickTime(zone: string, time: string) {
  await pressControl('button', new RegExp(`^Set ${zone} time`));
  await enterText('Time (hh:mm)', time);
}

describe('start', () => {
  it('counts from the chosen number of minutes ago', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressStartTimer('10 min ago');

    expect(getTimerRing().getByText('45:00')).toBeOnTheScreen();
  });

  it('reads 23:55 at 00:05 as ten minutes ago', async () => {
    await openStartSheet({ nowMs: Date.parse('2027-01-09T00:05:00Z') });

    await pickTime('UTC', '23:55');
    await pressControl('button', 'Start from 23:55 UTC');

    expect(getTimerRing().getByText('45:00')).toBeOnTheScreen();
  });

  it('takes a local time on a device at UTC+13:45', async () => {
    await openStartSheet({ getUtcOffsetMinutes: () => 825, settings: { startClock: 'device' } });

    await pickTime('local', '18:50');
    await pressControl('button', 'Start from 18:50 local');

    expect(screen.getByLabelText('Start, 18:50 local, 05:05 UTC')).toBeOnTheScreen();
  });

  it('shows the local end time across a daylight saving change', async () => {
    const changeAt = Date.parse('2027-03-28T01:00:00Z');

    await renderRunningTimer({
      nowMs: Date.parse('2027-03-28T00:30:00Z'),
      getUtcOffsetMinutes: (timeMs) => (timeMs < changeAt ? 60 : 120),
    });

    expect(screen.getByLabelText('Start, 00:30 UTC, 01:30 local')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum, 01:25 UTC, 03:25 local')).toBeOnTheScreen();
  });

  it.each([
    ['05:13', 'That time is in the future.'],
    ['04:11', 'That is more than 60 minutes ago.'],
  ])('refuses %s at 05:12', async (time, expectedReason) => {
    await openStartSheet();

    await pickTime('UTC', time);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start from/ })).toBeDisabled();
  });

  it('begins in the warning that a backdated start has already passed', async () => {
    const services = await openStartSheet();

    await pickTime('UTC', '04:21');
    await pressControl('button', /^Start from/);

    expect(getTimerRing().getByText('INITIAL WARNING')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toEqual(['last 05:14', 'expiry 05:16']);
  });

  it('starts one session on a double tap', async () => {
    const services = await openStartSheet();
    const tile = screen.getByRole('button', { name: /^Now/ });

    act(() => {
      fireEvent.press(tile);
      fireEvent.press(tile);
    });
    await flushTimers(600);

    expect(listPendingAlerts(services)).toHaveLength(3);
    expect(Object.keys(services.storage.textsByKey).filter((key) => key.startsWith('log/'))).toEqual([]);
  });

  it('does not let a double tap answer the replace question', async () => {
    await renderRunningTimer();
    await pressControl('tab', 'HOT');
    await pressControl('button', 'Start timer');

    fireEvent.press(screen.getByRole('button', { name: /^Now/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Replace timer' }));
    await flushTimers(600);

    expect(screen.getByText('Replace the running timer?')).toBeOnTheScreen();
  });

  it.each([
    ['Replace timer', ['initial 06:12', 'last 06:15', 'expiry 06:17']],
    ['Keep running timer', DEFAULT_ALERTS],
  ])('asks before a second session, and follows "%s"', async (answer, expectedAlerts) => {
    const services = await renderRunningTimer();
    await advanceMinutes(services, 10);
    await pressControl('tab', 'HOT');
    await pressStartTimer();

    await pressControl('button', answer);

    expect(listPendingAlerts(services)).toEqual(expectedAlerts);
  });
});

describe('start edit', () => {
  async function enterNewStart(time: string) {
    const services = await renderRunningTimer();
    await advanceMinutes(services, 30);
    await pressControl('button', /^Start, /);
    await pickTime('UTC', time);
    return services;
  }

  it('saves an earlier start up to 60 minutes before the session was created', async () => {
    await enterNewStart('04:12');

    await pressControl('button', 'Save start time');

    expect(getTimerRing().getByText('+35:00')).toBeOnTheScreen();
  });

  it('refuses a start more than 60 minutes before the session was created', async () => {
    await enterNewStart('04:11');

    expect(screen.getByText('That is more than 60 minutes before the timer was set.')).toBeOnTheScreen();
  });

  it('keeps the alerts and a way back when its sheet throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = await renderRunningTimer();
    services.TimePicker = () => {
      throw new Error('Simulated failure');
    };
    await pressControl('button', /^Start, /);
    await pressControl('button', /^Set UTC time/);
    consoleError.mockRestore();

    await pressControl('button', 'Back');

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toHaveLength(3);
  });

  it('moves the start later only after a question with both end times', async () => {
    const services = await enterNewStart('05:15');
    await pressControl('button', 'Save start time');
    expect(screen.getAllByLabelText('Minimum from 06:07 UTC to 06:10 UTC')).not.toEqual([]);
    expect(listPendingAlerts(services)).toContain('expiry 06:07');

    await pressControl('button', 'Move start');

    expect(listPendingAlerts(services)).toEqual(['initial 06:05', 'last 06:08', 'expiry 06:10']);
  });
});
