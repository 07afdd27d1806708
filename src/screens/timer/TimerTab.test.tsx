import { act, screen } from '@testing-library/react-native';

import { LIGHT_SNOW, SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { advanceClock, renderApp, restartApp, setDevice } from '../../../test/renderApp';
import { listPendingAlerts } from '../../../test/serviceOutputs';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../../../test/timerActions';
import { pressControl } from '../../../test/userActions';
import { MINUTE_MS, SECOND_MS } from '../../services/clock/Clock';

const TWENTY_MINUTES = { ...LIGHT_SNOW, weather: 'snowWithFreezingFog' } as const;

describe('countdown', () => {
  it('leads to the calculator while there is no session', async () => {
    await renderApp();
    await pressControl('tab', 'Timer');

    await pressControl('button', 'Look up holdover time');

    expect(screen.getByRole('tab', { name: 'HOT' })).toBeSelected();
  });

  it('shows the time remaining', async () => {
    const services = await renderRunningTimer();

    await advanceClock(services, 16 * MINUTE_MS + 36 * SECOND_MS);

    expect(getTimerRing().getByText('38:24')).toBeOnTheScreen();
  });

  it('shows the end times in both clocks', async () => {
    await renderRunningTimer();

    expect(screen.getByLabelText('Minimum, 06:07 UTC, 07:07 local')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum, 07:02 UTC, 08:02 local')).toBeOnTheScreen();
  });

  it.each([
    [10, 'WITHIN HOT', '45:00'],
    [50, 'INITIAL WARNING', '05:00'],
    [53, 'LAST WARNING', '02:00'],
    [58, 'HOT EXPIRED', '+03:00'],
    [110, 'Maximum passed', '+55:00'],
  ])('survives a restart after %i minutes as "%s"', async (minutes, expectedLabel, expectedCountdown) => {
    const services = await renderRunningTimer();
    await advanceMinutes(services, minutes);

    await restartApp(services);
    await pressControl('button', /^Open timer/);

    expect(getTimerRing().getByText(expectedLabel)).toBeOnTheScreen();
    expect(getTimerRing().getByText(expectedCountdown)).toBeOnTheScreen();
  });

  it('shows the next step after expiry', async () => {
    await advanceMinutes(await renderRunningTimer(), 55);

    expect(screen.getByText(/^Do a contamination check within 5 minutes/)).toBeOnTheScreen();
  });

  it('is expired from its start with a minimum of 0 minutes', async () => {
    const services = await renderRunningTimer({
      conditions: { ...TWENTY_MINUTES, temperatureC: -22 },
      fluid: { fluidType: 'II' },
    });

    expect(getTimerRing().getByText('HOT EXPIRED')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toEqual([]);
  });

  it('times an allowance time to its one end', async () => {
    await renderRunningTimer({
      conditions: { ...LIGHT_SNOW, weather: 'icePellets' },
      fluid: { fluidId: 'clariant-safewing-mp-iv-launch' },
    });

    expect(getTimerRing().getByText('min:sec to allowance')).toBeOnTheScreen();
    expect(screen.getByLabelText('End, 06:02 UTC, 07:02 local')).toBeOnTheScreen();
  });

  it('shows the end time as the large figure when the settings say so', async () => {
    await renderRunningTimer({ settings: { endDisplay: 'device' } });

    expect(getTimerRing().getByText('07:07')).toBeOnTheScreen();
    expect(getTimerRing().getByText(/55:00 left/)).toBeOnTheScreen();
  });

  it('is not masked when the subscription lapses', async () => {
    const services = await renderRunningTimer({ entitlement: { expiresAt: SAMPLE_NOW_MS + MINUTE_MS } });

    await advanceMinutes(services, 5);

    expect(screen.getByText('Type IV generic 100/0 · 0:55–1:50')).toBeOnTheScreen();
  });

  it('shows the outdated season banner', async () => {
    await renderRunningTimer({ nowMs: Date.parse('2027-10-20T05:12:00Z') });

    expect(screen.getByText('Outdated season')).toBeOnTheScreen();
  });

  it('shows the cautions of the result', async () => {
    await renderRunningTimer({ fluid: { mixture: '50/50' } });

    expect(screen.getByText(/Do not use 50\/50 on a cold-soaked wing/)).toBeOnTheScreen();
  });

  it('shows the provenance limit of the result', async () => {
    await renderRunningTimer({ conditions: { ...LIGHT_SNOW, authority: 'TC' } });

    expect(screen.getByText('Not compared with TC’s own document.')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while the Timer tab is visible', async () => {
    const { keepAwake } = await renderRunningTimer();
    expect(keepAwake.isActive).toBe(true);

    await pressControl('tab', 'HOT');

    expect(keepAwake.isActive).toBe(false);
  });

  it.each([
    ['the tab bar', () => pressControl('tab', 'Timer')],
    ['the countdown bar', () => pressControl('button', /^Open timer/)],
    ['an alert', (services) => act(async () => services.alerts.pressAlert())],
  ])('keeps counting after a return through %s', async (_description, returnToTimer) => {
    const services = await renderRunningTimer();
    await pressControl('tab', 'HOT');
    await returnToTimer(services);

    await advanceClock(services, SECOND_MS);

    expect(getTimerRing().getByText('54:59')).toBeOnTheScreen();
  });

  it('keeps the time remaining when the device clock is set back', async () => {
    const services = await renderRunningTimer();
    await advanceMinutes(services, 20);

    await advanceMinutes(services, -10);

    expect(getTimerRing().getByText('35:00')).toBeOnTheScreen();
  });

  it('warns when the device clock is set back', async () => {
    await advanceMinutes(await renderRunningTimer(), -10);

    expect(screen.getByText('Device clock set back')).toBeOnTheScreen();
  });

  it('shows the same end in the new local time after a time zone change', async () => {
    let utcOffsetMinutes = 60;
    const services = await renderRunningTimer({ getUtcOffsetMinutes: () => utcOffsetMinutes });

    utcOffsetMinutes = -300;
    await advanceClock(services, SECOND_MS);

    expect(screen.getByLabelText('Minimum, 06:07 UTC, 01:07 local')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each(['Stop', 'Reset'])('keeps the session running when %s is cancelled', async (label) => {
    await renderRunningTimer();
    await pressControl('button', label);

    await pressControl('button', 'Cancel');

    expect(getTimerRing().getByText('WITHIN HOT')).toBeOnTheScreen();
  });

  it.each([
    ['Stop', 'STOPPED'],
    ['Reset', 'No timer running'],
  ])('%s shows "%s"', async (label, expectedText) => {
    await renderRunningTimer();
    await pressControl('button', label);

    await pressControl('button', `${label} timer`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Stop', 'Reset'])('%s cancels the alerts', async (label) => {
    const services = await renderRunningTimer();
    await pressControl('button', label);

    await pressControl('button', `${label} timer`);

    expect(listPendingAlerts(services)).toEqual([]);
  });

  it('keeps the countdown and its actions when a tablet rotates', async () => {
    await renderRunningTimer({ deviceName: 'tabletPortrait' });

    setDevice('tabletLandscape');

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('asks for the weather again for a new treatment after an hour', async () => {
    await advanceMinutes(await renderRunningTimer(), 61);

    await pressControl('button', 'New treatment');

    expect(screen.getByText('Set the temperature')).toBeOnTheScreen();
  });
});
