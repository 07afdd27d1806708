import { createFrozenClock } from '../dev/fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import {
  createSampleRecords,
  LIGHT_SNOW,
  SAMPLE_NOW_MS,
  type SampleOptions,
} from '../dev/fakes/sampleRecords';
import { MINUTE_MS } from '../src/services/clock/Clock';
import type { ConditionsInput } from '../src/services/conditions/conditionsInput';
import { changeConditions } from '../src/services/conditions/conditionsThunks';
import { createAppStore, type AppStore } from '../src/services/store/createAppStore';
import { startApp } from '../src/services/store/startApp';
import { confirmWeatherChange, prepareWeatherChange, startTimer } from '../src/services/timer/timerThunks';

export function createSnowServices(options: SampleOptions = {}) {
  return createFakeServices({
    baseClock: createFrozenClock(SAMPLE_NOW_MS),
    textsByKey: createSampleRecords({ conditions: LIGHT_SNOW, ...options }),
  });
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the store and its monitors without any screen. `stopApp` stands for the end of the process. */
export async function launchStore(services: FakeServices) {
  jest.useFakeTimers();
  const store = createAppStore(services);
  const stopApp = await startApp(store, services);
  await flushPromises();
  return { store, stopApp };
}

/** Launches the store, and starts the session "first" at the current time. */
export async function launchRunningStore(services = createSnowServices()) {
  const { store, stopApp } = await launchStore(services);
  store.dispatch(startTimer('first', services.clock.getNowMs()));
  await flushPromises();
  return { services, store, stopApp };
}

export function changeSessionWeather(store: AppStore, changes: Partial<ConditionsInput>) {
  store.dispatch(prepareWeatherChange('session'));
  store.dispatch(changeConditions('weatherChange', changes));
  store.dispatch(confirmWeatherChange());
}

export function tickEachMinute({ clock }: FakeServices, minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute += 1) clock.advanceTime(MINUTE_MS);
}
