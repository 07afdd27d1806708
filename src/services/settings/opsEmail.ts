import { z } from 'zod';

/** The limit of RFC 5321. */
const MAX_ADDRESS_LENGTH = 254;

type OpsEmailResult = { kind: 'valid'; opsEmail: string | null } | { kind: 'invalid'; error: string };

/** Accepts an address as copied from a link or a mail header. Blank `text` removes the address. */
export function parseOpsEmail(text: string): OpsEmailResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { kind: 'valid', opsEmail: null };
  if (trimmedText.length > MAX_ADDRESS_LENGTH) {
    return { kind: 'invalid', error: `Use at most ${MAX_ADDRESS_LENGTH} characters.` };
  }
  if (/@.*[\s,;].*@/.test(trimmedText)) return { kind: 'invalid', error: 'Enter one address only.' };

  const address = (/<(.*)>$/.exec(trimmedText)?.[1] ?? trimmedText).replace(/^mailto:/i, '');
  return z.email().safeParse(address).success
    ? { kind: 'valid', opsEmail: address }
    : { kind: 'invalid', error: 'Enter a full address, such as ops@example.com.' };
}
