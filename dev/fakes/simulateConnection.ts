import type { FakeSwitches } from './fakeSwitches';

export const SLOW_RESPONSE_DELAY_MS = 3000;

/** Resolves, rejects or stays pending as the network switch and the switch `serverName` require. */
export async function simulateConnection(
  switches: FakeSwitches,
  serverName: 'store' | 'updateServer',
): Promise<void> {
  const behaviour = switches.network === 'offline' ? 'unreachable' : switches[serverName];
  if (behaviour === 'unreachable') throw new Error(`Simulated connection failure of "${serverName}"`);
  if (behaviour === 'slow') await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  if (behaviour === 'hangs') await new Promise(() => undefined);
}
