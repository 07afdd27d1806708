import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFrozenClock } from '../dev/fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { createSampleRecords, SAMPLE_NOW_MS, type SampleOptions } from '../dev/fakes/sampleRecords';
import { DEVICE_SIZES, type DeviceName, type PreviewOptions } from '../dev/preview/previewOptions';
import { App } from '../src/App';

export interface TestAppOptions extends SampleOptions, PreviewOptions {
  /** Replaces the sample records; `{}` is a fresh install. */
  textsByKey?: Record<string, string>;
  /** The default is UTC+1. */
  getUtcOffsetMinutes?: (timeMs: number) => number;
  deviceName?: DeviceName;
}

/** Runs pending promises, and the JavaScript timers due within `durationMs`. It does not move the app's clock. */
export async function flushTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setDevice(deviceName: DeviceName) {
  const size = { ...DEVICE_SIZES[deviceName], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export function createTestServices(options: TestAppOptions = {}) {
  const { nowMs = SAMPLE_NOW_MS, switches, getUtcOffsetMinutes } = options;
  return createFakeServices({
    baseClock: createFrozenClock(nowMs, getUtcOffsetMinutes),
    textsByKey: options.textsByKey ?? createSampleRecords(options, nowMs),
    switches,
  });
}

export async function launchApp(services: FakeServices, deviceName: DeviceName = 'phone') {
  jest.useFakeTimers();
  setDevice(deviceName);
  render(<App services={services} />);
  await flushTimers();
  await flushTimers();
}

/** Renders the whole app through its real providers, and returns its fake services. */
export async function renderApp(options: TestAppOptions = {}) {
  const services = createTestServices(options);
  await launchApp(services, options.deviceName);
  return services;
}

/** Discards everything in memory, and launches again on the same storage and clock. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await flushTimers();
  await launchApp(services);
}

export async function advanceClock(services: FakeServices, durationMs: number) {
  act(() => services.clock.advanceTime(durationMs));
  await flushTimers();
}
