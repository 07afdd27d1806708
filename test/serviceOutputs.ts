import type { FakeServices } from '../dev/fakes/createFakeServices';
import { formatClockTime } from '../src/services/clock/formatTime';

/** The alerts of a session that starts at `SAMPLE_NOW_MS` in `LIGHT_SNOW`. */
export const DEFAULT_ALERTS = ['initial 06:02', 'last 06:05', 'expiry 06:07'];

/** Returns for example ["initial 06:02", "last 06:05"], in UTC. */
export function listPendingAlerts({ alerts }: FakeServices) {
  return [...alerts.pendingAlerts]
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ level, fireAt }) => `${level} ${formatClockTime(fireAt)}`);
}

export function listOutputs({ outputs }: FakeServices, serviceName: string) {
  return outputs.filter(({ service }) => service === serviceName).map(({ detail }) => detail);
}
