import { screen, within } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import { LIGHT_SNOW } from '../dev/fakes/sampleRecords';
import { MINUTE_MS } from '../src/services/clock/Clock';
import { advanceClock, renderApp, type TestAppOptions } from './renderApp';
import { pressControl } from './userActions';

export function getTimerRing() {
  return within(screen.getByRole('timer'));
}

/** `option` is the label of a tile on the start sheet. */
export async function pressStartTimer(option = 'Now') {
  await pressControl('button', 'Start timer');
  await pressControl('button', new RegExp(`^${option},`));
}

/** Starts at 05:12 UTC. The default conditions give 55 to 110 minutes, so the minimum ends at 06:07 UTC. */
export async function renderRunningTimer(options: TestAppOptions = {}) {
  const services = await renderApp({ conditions: LIGHT_SNOW, ...options });
  await pressStartTimer();
  return services;
}

export function advanceMinutes(services: FakeServices, minutes: number) {
  return advanceClock(services, minutes * MINUTE_MS);
}

export async function openLog() {
  await pressControl('tab', 'Timer');
  await pressControl('button', 'Log');
}
