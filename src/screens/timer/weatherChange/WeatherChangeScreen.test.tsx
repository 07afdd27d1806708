import { screen } from '@testing-library/react-native';

import { listPendingAlerts } from '../../../../test/serviceOutputs';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../../../../test/timerActions';
import { pressControl } from '../../../../test/userActions';

async function changeIntensity(intensity: RegExp) {
  await pressControl('button', 'Weather changed');
  await pressControl('radio', intensity);
  await pressControl('button', 'Confirm weather');
}

describe('weather change', () => {
  it('shows the old and new end times before it changes anything', async () => {
    const services = await renderRunningTimer();
    await pressControl('button', 'Weather changed');

    await pressControl('radio', /^Moderate/);

    expect(screen.getByLabelText('Minimum from 06:07 UTC to 05:37 UTC')).toBeOnTheScreen();
    expect(listPendingAlerts(services)).toContain('expiry 06:07');
  });

  it('shortens the time from the same start', async () => {
    await advanceMinutes(await renderRunningTimer(), 10);

    await changeIntensity(/^Moderate/);

    expect(getTimerRing().getByText('15:00')).toBeOnTheScreen();
  });

  it('reschedules the alerts', async () => {
    const services = await renderRunningTimer();
    await advanceMinutes(services, 10);

    await changeIntensity(/^Moderate/);

    expect(listPendingAlerts(services)).toEqual(['initial 05:32', 'last 05:35', 'expiry 05:37']);
  });

  it('asks before worse weather is left unconfirmed', async () => {
    await renderRunningTimer();
    await pressControl('button', 'Weather changed');
    await pressControl('radio', /^Moderate/);

    await pressControl('button', /^Open timer/);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks before incomplete weather is left unconfirmed', async () => {
    await renderRunningTimer();
    await pressControl('button', 'Weather changed');
    await pressControl('radio', /^Freezing rain/);

    await pressControl('button', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('explains why the end times stay', async () => {
    await renderRunningTimer();

    await pressControl('button', 'Weather changed');

    expect(screen.getByText('A change of weather never adds time.')).toBeOnTheScreen();
  });

  it('adds no time for better weather', async () => {
    await renderRunningTimer();

    await changeIntensity(/^Very light/);

    expect(getTimerRing().getByText('55:00')).toBeOnTheScreen();
  });

  it('expires at once when the shorter time has passed', async () => {
    await advanceMinutes(await renderRunningTimer(), 30);

    await changeIntensity(/^Moderate/);

    expect(getTimerRing().getByText('HOT EXPIRED')).toBeOnTheScreen();
  });

  it('ends the protection permanently in weather without a time', async () => {
    await renderRunningTimer();
    await changeIntensity(/^Heavy/);

    await changeIntensity(/^Light/);

    expect(getTimerRing().getByText('NO HOT')).toBeOnTheScreen();
    expect(screen.getByText(/^Heavy snow has no holdover time/)).toBeOnTheScreen();
  });

  it('is offered by the calculator when its weather would shorten the session', async () => {
    await renderRunningTimer();
    await pressControl('tab', 'HOT');
    await pressControl('radio', /^Moderate/);

    await pressControl('button', 'Review');
    await pressControl('button', 'Confirm weather');

    expect(getTimerRing().getByText('25:00')).toBeOnTheScreen();
  });

  it('asks again for a snow intensity that was chosen from the visibility table of another authority', async () => {
    await renderRunningTimer({ settings: { authority: 'TC' } });
    await pressControl('tab', 'HOT');
    await pressControl('radio', 'FAA');
    await pressControl('radio', /^Moderate/);

    await pressControl('button', 'Review');

    expect(screen.getByRole('radio', { name: /^Moderate/ })).not.toBeChecked();
  });

  it('is not offered by the calculator for better weather', async () => {
    await renderRunningTimer();
    await pressControl('tab', 'HOT');

    await pressControl('radio', /^Very light/);

    expect(screen.queryByText(/your running timer/)).toBeNull();
  });
});
