/** The outcomes that the fakes can produce. The first option of each switch is its default. */
export const FAKE_SWITCHES = {
  alertPermission: {
    label: 'Alert permission',
    options: ['granted', 'grantedOnRequest', 'denied', 'inexact'],
  },
  alertScheduling: { label: 'Alert scheduling', options: ['succeeds', 'fails', 'hangs'] },
  mailAccount: { label: 'Mail account', options: ['present', 'missing'] },
  network: { label: 'Network', options: ['online', 'offline'] },
  store: { label: 'Store', options: ['reachable', 'slow', 'unreachable', 'hangs'] },
  purchase: { label: 'Purchase', options: ['succeeds', 'cancelled', 'refused', 'pending', 'hangs'] },
  storeAccount: { label: 'Store account', options: ['unchanged', 'purchased', 'refunded', 'empty'] },
  updateServer: { label: 'Update source', options: ['reachable', 'slow', 'unreachable', 'hangs'] },
  updateFile: { label: 'Update file', options: ['same', 'newer', 'older', 'invalid', 'truncated'] },
  storageWrites: { label: 'Saving', options: ['succeeds', 'fails'] },
} as const;

export type FakeSwitches = {
  -readonly [Name in keyof typeof FAKE_SWITCHES]: (typeof FAKE_SWITCHES)[Name]['options'][number];
};

export function createDefaultSwitches(): FakeSwitches {
  const entries = Object.entries(FAKE_SWITCHES).map(([name, { options }]) => [name, options[0]]);
  return Object.fromEntries(entries);
}
