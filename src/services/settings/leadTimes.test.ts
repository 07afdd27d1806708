import { parseLeadTimes } from './leadTimes';

it('accepts the limits of the range', () => {
  expect(parseLeadTimes(' 60', '01')).toEqual({
    kind: 'valid',
    leadTimes: { initialLeadMinutes: 60, lastLeadMinutes: 1 },
  });
});

it.each(['', '0', '61', '-5', '2.5', '1e1', 'five'])('refuses the initial lead time %j', (text) => {
  expect(parseLeadTimes(text, '1')).toEqual({
    kind: 'invalid',
    initialError: 'Enter whole minutes from 1 to 60.',
    lastError: null,
  });
});

it.each([
  ['0', 'Enter whole minutes from 1 to 60.'],
  ['5', 'Enter fewer minutes than for the initial warning.'],
  ['6', 'Enter fewer minutes than for the initial warning.'],
])('refuses the last lead time %j after an initial one of 5', (text, expectedError) => {
  expect(parseLeadTimes('5', text)).toEqual({
    kind: 'invalid',
    initialError: null,
    lastError: expectedError,
  });
});
