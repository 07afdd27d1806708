import { LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { createTestServices, launchApp, type TestAppOptions } from '../renderApp';

export function throwError(): never {
  throw new Error('Simulated failure');
}

export async function rejectCall() {
  throwError();
}

export function hangCall() {
  return new Promise<never>(() => undefined);
}

/** Replacements for an asynchronous service method, as rows for `describe.each`. */
export const ASYNC_FAULTS = [
  ['rejects', rejectCall],
  ['never responds', hangCall],
] as const;

/** Launches in light snow, after replacing `methods` on the service `serviceName`. */
export async function renderAppWithFault(serviceName: string, methods: object, options: TestAppOptions = {}) {
  const services = createTestServices({ conditions: LIGHT_SNOW, ...options });
  Object.assign(services[serviceName], methods);
  await launchApp(services);
  return services;
}
