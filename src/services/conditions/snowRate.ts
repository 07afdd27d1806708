import type { Intensity } from '../dataset/vocabulary';

export const SNOW_RATE_UNIT = 'g/dm²/h';

/** Accepts a decimal point or comma. Returns null for any other `text`. */
export function parseSnowRate(text: string): number | null {
  return /^\s*(\d{1,4}[.,]?|\d{0,4}[.,]\d+)\s*$/.test(text) ? Number(text.replace(',', '.')) : null;
}

/** GI pp. 12, 32. */
export function getIntensityFromSnowRate(snowRate: number): Intensity {
  if (snowRate < 4) return 'veryLight';
  if (snowRate < 10) return 'light';
  return snowRate <= 25 ? 'moderate' : 'heavy';
}
