import { getTemperatureBand } from '../dataset/temperatureBand';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const TEMPERATURE_LIMITS: Record<TemperatureUnit, { min: number; max: number }> = {
  C: { min: -40, max: 10 },
  F: { min: -40, max: 50 },
};

export function isTemperatureInRange(temperatureC: number): boolean {
  return temperatureC >= TEMPERATURE_LIMITS.C.min && temperatureC <= TEMPERATURE_LIMITS.C.max;
}

/** A Fahrenheit `degrees` value is rounded to 0.1 °C. */
export function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
  return unit === 'C' ? degrees : Math.round(((degrees - 32) * 50) / 9) / 10;
}

/** For display only: a Fahrenheit result is rounded to a whole degree. */
export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperatureC : Math.round((temperatureC * 9) / 5 + 32);
}

/** Returns the next whole degree of `unit` in `direction`, in °C. A null `temperatureC` starts from 0 °C. */
export function stepTemperature(
  temperatureC: number | null,
  direction: 1 | -1,
  unit: TemperatureUnit,
): number {
  const degrees = convertFromCelsius(temperatureC ?? 0, unit);
  const nextDegrees = direction === 1 ? Math.floor(degrees) + 1 : Math.ceil(degrees) - 1;
  const { min, max } = TEMPERATURE_LIMITS[unit];
  return convertToCelsius(Math.min(max, Math.max(min, nextDegrees)), unit);
}

function formatDegrees(temperatureC: number, unit: TemperatureUnit): string {
  return String(convertFromCelsius(temperatureC, unit)).replace('-', '−');
}

/** Returns for example "−3 °C", with a no-break space. */
export function formatTemperature(temperatureC: number, unit: TemperatureUnit): string {
  return `${formatDegrees(temperatureC, unit)}\u00a0°${unit}`;
}

/** Returns for example "below −3 to −8 °C". Bands are defined in °C, so they are not converted. */
export function formatTemperatureBand(bandText: string): string {
  const { warmLimitC, includesWarmLimit, coldLimitC, includesColdLimit } = getTemperatureBand(bandText);
  if (warmLimitC === Infinity) {
    const coldLimit = formatTemperature(coldLimitC, 'C');
    return includesColdLimit ? `${coldLimit} and above` : `above ${coldLimit}`;
  }
  if (coldLimitC === -Infinity) {
    const warmLimit = formatTemperature(warmLimitC, 'C');
    return includesWarmLimit ? `${warmLimit} and below` : `below ${warmLimit}`;
  }
  const limits = `${formatDegrees(warmLimitC, 'C')} to ${formatTemperature(coldLimitC, 'C')}`;
  return includesWarmLimit ? limits : `below ${limits}`;
}

type ParsedTemperature = { kind: 'valid'; temperatureC: number } | { kind: 'invalid'; message: string };

/** Accepts whole degrees with a hyphen, a dash or the METAR prefix "M" as the minus sign. */
export function parseTemperature(text: string, unit: TemperatureUnit): ParsedTemperature {
  const match = /^(?:([-−–m])|\+)?\s?(\d+)(?:[.,]0)?\s?°?([cf])?$/i.exec(text.trim());
  if (!match || (match[3] ?? unit).toUpperCase() !== unit) {
    return { kind: 'invalid', message: `Enter whole degrees in °${unit}.` };
  }

  const magnitude = Number(match[2]);
  const temperatureC = convertToCelsius(match[1] ? 0 - magnitude : magnitude, unit);
  if (!isTemperatureInRange(temperatureC)) {
    const { min, max } = TEMPERATURE_LIMITS.C;
    return {
      kind: 'invalid',
      message: `Enter ${formatDegrees(min, unit)} to +${formatTemperature(max, unit)}.`,
    };
  }
  return { kind: 'valid', temperatureC };
}
