import { fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { getResultCard, typeTemperature } from '../../../test/calculatorActions';
import { advanceClock, renderApp, restartApp } from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';
import { MINUTE_MS } from '../../services/clock/Clock';

describe('temperature', () => {
  it('is empty at first', async () => {
    await renderApp();

    expect(screen.getByText('– – °C')).toBeOnTheScreen();
  });

  it('steps from 0 °C with the buttons', async () => {
    await renderApp();

    await pressControl('button', 'Colder');

    expect(screen.getByText('−1 °C')).toBeOnTheScreen();
  });

  it('follows the slider', async () => {
    await renderApp();

    fireEvent(screen.getByTestId('temperature-slider', { includeHiddenElements: true }), 'valueChange', 30);

    expect(screen.getByText('−10 °C')).toBeOnTheScreen();
  });

  it('is adjustable by screen reader', async () => {
    await renderApp({ conditions: LIGHT_SNOW });
    const readout = screen.getByRole('adjustable', { name: 'Outside air temperature' });

    fireEvent(readout, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(readout).toHaveAccessibilityValue({ text: '−4\u00a0°C' });
  });

  it('looks up 27 °F as -2.8 °C', async () => {
    await renderApp({ conditions: { ...LIGHT_SNOW, temperatureC: -10 }, settings: { temperatureUnit: 'F' } });

    await typeTemperature('27');
    fireEvent(screen.getByLabelText('Temperature in °F'), 'blur');

    expect(screen.getByText('Outside air · −2.8 °C')).toBeOnTheScreen();
    expect(getResultCard().getByText('0:55–1:50')).toBeOnTheScreen();
  });

  it('returns to the previous value when the typed one is out of range', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await typeTemperature('-4');
    await enterText('Temperature in °C', '-45');

    expect(screen.getByText('Enter −40 to +10 °C. Still using −3 °C.')).toBeOnTheScreen();
    expect(getResultCard().getByText('0:55–1:50')).toBeOnTheScreen();
  });
});

describe('snow intensity', () => {
  it('shows its visibility range', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    expect(screen.getByRole('radio', { name: 'Light, 1¾–2½ SM' })).toBeChecked();
  });

  it('is asked again after a change from night to day', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', 'Day');

    expect(getResultCard().getByText('Choose the intensity')).toBeOnTheScreen();
  });

  it('is raised by a measured rate', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('button', 'Snow rate');
    await enterText('Rate', '12,5');
    await pressControl('button', 'Use this rate');

    expect(getResultCard().getByText('0:25–0:55')).toBeOnTheScreen();
  });
});

describe('idle inputs', () => {
  it('survive a restart after 59 minutes', async () => {
    const services = await renderApp({ conditions: LIGHT_SNOW });
    await pressControl('button', 'Colder');

    await advanceClock(services, 59 * MINUTE_MS);
    await restartApp(services);

    expect(getResultCard().getByText('0:45–1:35')).toBeOnTheScreen();
  });

  it('are cleared after 60 minutes', async () => {
    const services = await renderApp({ conditions: LIGHT_SNOW });

    await advanceClock(services, 60 * MINUTE_MS);

    expect(getResultCard().getByText('Set the temperature')).toBeOnTheScreen();
  });

  it('do not include the fluid', async () => {
    const services = await renderApp({ conditions: LIGHT_SNOW });
    await pressControl('radio', '75/25');

    await advanceClock(services, 60 * MINUTE_MS);
    await restartApp(services);

    expect(screen.getByRole('radio', { name: '75/25' })).toBeChecked();
  });
});
