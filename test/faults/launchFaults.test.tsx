import { screen } from '@testing-library/react-native';

import { restartApp } from '../renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { advanceMinutes, renderRunningTimer } from '../timerActions';
import { throwError } from './faults';

/** Starts a timer, and launches again with a method that throws. */
async function restartWithFault(serviceName: string, methodName: string) {
  const services = await renderRunningTimer();
  services[serviceName][methodName] = throwError;
  jest.spyOn(services.splash, 'hide');
  await restartApp(services);
  return services;
}

it.each([
  ['billing', 'subscribeToPurchaseUpdates'],
  ['alerts', 'subscribeToPresses'],
])('continues the countdown although %s.%s throws', async (serviceName, methodName) => {
  const services = await restartWithFault(serviceName, methodName);

  await advanceMinutes(services, 10);

  expect(screen.getByRole('button', { name: /^Open timer/ })).toHaveTextContent(/45:00/);
});

// Without these events a countdown would show more time than remains.
describe.each([
  ['clock', 'subscribeToTicks'],
  ['lifecycle', 'subscribeToForeground'],
  ['lifecycle', 'subscribeToBackground'],
])('a launch in which %s.%s throws', (serviceName, methodName) => {
  it('says that the app could not start', async () => {
    await restartWithFault(serviceName, methodName);

    expect(screen.getByText('The app could not start')).toBeOnTheScreen();
  });

  it('hides the splash', async () => {
    const services = await restartWithFault(serviceName, methodName);

    expect(services.splash.hide).toHaveBeenCalled();
  });

  it('leaves the alerts scheduled', async () => {
    const services = await restartWithFault(serviceName, methodName);

    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });
});
