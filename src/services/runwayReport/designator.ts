const OPPOSITE_SIDES: Record<string, string> = { L: 'R', C: 'C', R: 'L', T: 'T' };

/** Accepts one direction ('09L') or both ('09L/27R'). Northern Canada adds T for a true bearing. */
export function isValidDesignator(designator: string): boolean {
  return /^(?:0[1-9]|[12]\d|3[0-6])[LCRT]?(?:\/(?:0[1-9]|[12]\d|3[0-6])[LCRT]?)?$/.test(designator);
}

/** Returns '27R' for '09L', and null unless `designator` is one valid direction. */
export function getOppositeDesignator(designator: string): string | null {
  if (!isValidDesignator(designator) || designator.includes('/')) return null;
  const oppositeNumber = ((parseInt(designator, 10) + 17) % 36) + 1;
  return String(oppositeNumber).padStart(2, '0') + (OPPOSITE_SIDES[designator.slice(2)] ?? '');
}

/** Returns the same key for '09L', '27R' and '09L/27R': the lower designator. */
export function getLowerDesignator(designator: string): string {
  const [direction = ''] = designator.split('/');
  const opposite = getOppositeDesignator(direction);
  return opposite !== null && opposite < direction ? opposite : direction;
}
