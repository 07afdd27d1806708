import { parseOpsEmail } from './opsEmail';

it.each([
  'ops@example.com',
  ' ops@example.com\r\n',
  'MAILTO:ops@example.com',
  'Flight Ops <ops@example.com>',
])('reads the address in %j', (text) => {
  expect(parseOpsEmail(text)).toEqual({ kind: 'valid', opsEmail: 'ops@example.com' });
});

it('returns no address for blank text', () => {
  expect(parseOpsEmail('  ')).toEqual({ kind: 'valid', opsEmail: null });
});

it.each(['ops', 'ops@example', '@example.com', 'o ps@example.com', 'ops@example.com?subject=x'])(
  'refuses %j',
  (text) => {
    expect(parseOpsEmail(text)).toEqual({ kind: 'invalid', error: expect.stringContaining('full address') });
  },
);

it('names a second address as the cause', () => {
  expect(parseOpsEmail('a@example.com; b@example.com')).toMatchObject({ error: 'Enter one address only.' });
});

it('names the length limit', () => {
  expect(parseOpsEmail(`${'a'.repeat(250)}@example.com`)).toMatchObject({
    error: 'Use at most 254 characters.',
  });
});
