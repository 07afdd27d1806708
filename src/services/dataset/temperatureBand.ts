/** An open end is ±Infinity. */
interface TemperatureBand {
  warmLimitC: number;
  includesWarmLimit: boolean;
  coldLimitC: number;
  includesColdLimit: boolean;
}

const ABOVE_PATTERN = /^(at or )?above (-?\d+(?:\.\d)?)$/;
const BELOW_PATTERN = /^(at or )?below (-?\d+(?:\.\d)?)$/;
const BETWEEN_PATTERN = /^(below )?(-?\d+(?:\.\d)?) to (-?\d+(?:\.\d)?)$/;

const UNBOUNDED: TemperatureBand = {
  warmLimitC: Infinity,
  includesWarmLimit: false,
  coldLimitC: -Infinity,
  includesColdLimit: false,
};

/**
 * Parses "at or above -3", "above 0", "at or below -1", "below -25", "0 to -5" (both limits included)
 * and "below -3 to -8" (only -8 included). Returns null for any other `bandText`.
 */
export function parseTemperatureBand(bandText: string): TemperatureBand | null {
  const above = ABOVE_PATTERN.exec(bandText);
  if (above) {
    return { ...UNBOUNDED, coldLimitC: Number(above[2]), includesColdLimit: above[1] !== undefined };
  }
  const below = BELOW_PATTERN.exec(bandText);
  if (below) {
    return { ...UNBOUNDED, warmLimitC: Number(below[2]), includesWarmLimit: below[1] !== undefined };
  }
  const between = BETWEEN_PATTERN.exec(bandText);
  if (between && Number(between[2]) > Number(between[3])) {
    return {
      warmLimitC: Number(between[2]),
      includesWarmLimit: between[1] === undefined,
      coldLimitC: Number(between[3]),
      includesColdLimit: true,
    };
  }
  return null;
}

const bandCache = new Map<string, TemperatureBand>();

/** Returns the limits of a `bandText` from a validated dataset. */
export function getTemperatureBand(bandText: string): TemperatureBand {
  const cachedBand = bandCache.get(bandText);
  if (cachedBand) return cachedBand;

  const band = parseTemperatureBand(bandText);
  if (!band) throw new Error(`bandText "${bandText}" is not a temperature band`);
  bandCache.set(bandText, band);
  return band;
}

export function isInBand(bandText: string, temperatureC: number): boolean {
  const band = getTemperatureBand(bandText);
  if (temperatureC === band.warmLimitC) return band.includesWarmLimit;
  if (temperatureC === band.coldLimitC) return band.includesColdLimit;
  return temperatureC < band.warmLimitC && temperatureC > band.coldLimitC;
}

export function doBandsOverlap(firstText: string, secondText: string): boolean {
  const first = getTemperatureBand(firstText);
  const second = getTemperatureBand(secondText);
  const warmLimitC = Math.min(first.warmLimitC, second.warmLimitC);
  const coldLimitC = Math.max(first.coldLimitC, second.coldLimitC);
  if (warmLimitC !== coldLimitC) return warmLimitC > coldLimitC;
  return isInBand(firstText, warmLimitC) && isInBand(secondText, warmLimitC);
}
