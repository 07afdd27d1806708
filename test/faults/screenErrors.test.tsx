import { screen } from '@testing-library/react-native';

import * as brandSheetModule from '../../src/screens/holdover/BrandSheet';
import * as metarScreenModule from '../../src/screens/metar/MetarScreen';
import * as snowtamTabModule from '../../src/screens/snowtam/SnowtamTab';
import * as timerRingModule from '../../src/screens/timer/TimerRing';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { advanceMinutes, getTimerRing, renderRunningTimer } from '../timerActions';
import { pressControl } from '../userActions';
import { throwError } from './faults';

const ERROR_TITLE = 'This screen could not be shown';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a tab', snowtamTabModule, 'SnowtamTab', ['tab', 'SNOWTAM'], ['tab', 'HOT']],
  ['a pushed screen', metarScreenModule, 'MetarScreen', ['button', 'Use METAR'], ['button', 'Back']],
  ['a sheet', brandSheetModule, 'BrandSheet', ['button', /^Brand/], ['button', 'Back']],
])(
  '%s that throws while a timer runs',
  (_description, screenModule, componentName, openControl, backControl) => {
    async function openThrowingScreen() {
      jest.spyOn(screenModule, componentName).mockImplementation(throwError);
      const services = await renderRunningTimer();
      await pressControl('tab', 'HOT');
      await pressControl(...openControl);
      return services;
    }

    it('leaves the alerts scheduled', async () => {
      const services = await openThrowingScreen();

      expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
      expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
    });

    it('has a way back to the countdown', async () => {
      await advanceMinutes(await openThrowingScreen(), 10);

      await pressControl(...backControl);
      await pressControl('button', /^Open timer/);

      expect(getTimerRing().getByText('45:00')).toBeOnTheScreen();
    });
  },
);

describe('a Timer tab that throws', () => {
  async function renderThrowingTimer() {
    const timerRing = jest.spyOn(timerRingModule, 'TimerRing').mockImplementation(throwError);
    await advanceMinutes(await renderRunningTimer(), 10);
    return timerRing;
  }

  it('leaves the countdown on the other tabs', async () => {
    await renderThrowingTimer();

    await pressControl('tab', 'HOT');

    expect(screen.getByRole('button', { name: /^Open timer/ })).toHaveTextContent(/45:00/);
  });

  it('is shown again by Try again', async () => {
    const timerRing = await renderThrowingTimer();
    timerRing.mockRestore();

    await pressControl('button', 'Try again');

    expect(getTimerRing().getByText('45:00')).toBeOnTheScreen();
  });
});

it('edits the start with the steppers after the time picker has thrown', async () => {
  const services = await renderRunningTimer();
  services.TimePicker = throwError;
  await pressControl('button', /^Start, /);
  await pressControl('button', /^Set UTC time/);

  await pressControl('button', 'Try again');
  await pressControl('button', 'One minute earlier');
  await pressControl('button', 'Save start time');

  expect(getTimerRing().getByText('54:00')).toBeOnTheScreen();
});
