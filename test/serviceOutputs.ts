import type { FakeServices } from '../dev/fakes/createFakeServices';
import { formatClockTime } from '../src/services/clock/formatTime';

/** Returns for example ["initial 06:02", "last 06:05"], in UTC. */
export function listPendingAlerts({ alerts }: FakeServices) {
  return [...alerts.pendingAlerts]
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ level, fireAt }) => `${level} ${formatClockTime(fireAt)}`);
}

export function listOutputs({ outputs }: FakeServices, serviceName: string) {
  return outputs.filter(({ service }) => service === serviceName).map(({ detail }) => detail);
}
