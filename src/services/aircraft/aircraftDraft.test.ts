import type { Aircraft } from './aircraft';
import { MAX_NAME_LENGTH, validateAircraftDraft } from './aircraftDraft';

const ATR: Aircraft = {
  id: 'atr',
  name: 'ATR 72',
  flaps: 'retracted',
  wingSurface: 'aluminum',
  rotationSpeed: 'high100',
};

it('normalises the white space of an edited name', () => {
  expect(validateAircraftDraft({ ...ATR, name: ' ATR \t72\n' }, [ATR])).toEqual({
    kind: 'valid',
    aircraft: ATR,
  });
});

it.each([
  [' ', 'Enter a name.'],
  ['atr 72', 'Another aircraft has this name.'],
  ['A'.repeat(MAX_NAME_LENGTH + 1), 'Use at most 30 characters.'],
])('refuses the new name %j', (name, expectedError) => {
  expect(validateAircraftDraft({ ...ATR, id: 'new', name }, [ATR])).toMatchObject({
    errors: { name: expectedError },
  });
});

it.each(['flaps', 'wingSurface', 'rotationSpeed'])('requires %s', (optionName) => {
  expect(validateAircraftDraft({ ...ATR, [optionName]: null }, [])).toMatchObject({
    errors: { [optionName]: expect.stringContaining('Choose') },
  });
});
