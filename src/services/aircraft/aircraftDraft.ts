import type { Aircraft } from './aircraft';

export const MAX_NAME_LENGTH = 30;

type AircraftOption = 'flaps' | 'wingSurface' | 'rotationSpeed';

/** The content of the aircraft form. An option is null until the user chooses it. */
export type AircraftDraft = Pick<Aircraft, 'id' | 'name'> & {
  [Option in AircraftOption]: Aircraft[Option] | null;
};

export type AircraftErrors = Record<'name' | AircraftOption, string | null>;

type AircraftValidation = { kind: 'valid'; aircraft: Aircraft } | { kind: 'invalid'; errors: AircraftErrors };

export function createEmptyDraft(id: string): AircraftDraft {
  return { id, name: '', flaps: null, wingSurface: null, rotationSpeed: null };
}

function getNameError(name: string, otherAircraft: Aircraft[]): string | null {
  if (name === '') return 'Enter a name.';
  if (name.length > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters.`;
  const isTaken = otherAircraft.some((aircraft) => aircraft.name.toLowerCase() === name.toLowerCase());
  return isTaken ? 'Another aircraft has this name.' : null;
}

export function validateAircraftDraft(draft: AircraftDraft, fleet: Aircraft[]): AircraftValidation {
  const { id, flaps, wingSurface, rotationSpeed } = draft;
  const name = draft.name.trim().replace(/\s+/g, ' ');
  const otherAircraft = fleet.filter((aircraft) => aircraft.id !== id);
  const nameError = getNameError(name, otherAircraft);
  if (!nameError && flaps && wingSurface && rotationSpeed) {
    return { kind: 'valid', aircraft: { id, name, flaps, wingSurface, rotationSpeed } };
  }
  return {
    kind: 'invalid',
    errors: {
      name: nameError,
      rotationSpeed: rotationSpeed ? null : 'Choose the rotation speed.',
      wingSurface: wingSurface ? null : 'Choose the wing surface.',
      flaps: flaps ? null : 'Choose the flap setting.',
    },
  };
}
