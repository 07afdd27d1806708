import type { Dataset } from '../dataset/createDataset';
import type { Weather } from '../dataset/vocabulary';
import { formatVisibilityRange } from '../holdover/visibilityRange';
import { isSnowWeather } from '../holdover/weather';
import type { ConditionsInput } from './conditionsInput';

/** The snow weathers share one visibility table, so an intensity carries over between them only. */
function sharesIntensity(previous: Weather | null, next: Weather | null): boolean {
  if (previous === next) return true;
  return previous !== null && next !== null && isSnowWeather(previous) && isSnowWeather(next);
}

/** Returns the visibility range that a chosen snow intensity stands for, or null when none is shown. */
export function getChosenRange(dataset: Dataset, input: ConditionsInput): string | null {
  const { weather, intensitySource, lighting, temperatureC } = input;
  if (weather === null || !isSnowWeather(weather) || intensitySource?.kind !== 'chosen') return null;
  if (lighting === null || temperatureC === null) return null;
  return formatVisibilityRange(dataset, {
    intensity: intensitySource.intensity,
    lighting,
    temperatureC,
    unit: 'm',
  });
}

/** Merges `changes` into `previous`, and clears each input whose meaning the changes alter. */
export function applyConditionsChanges(
  previous: ConditionsInput,
  changes: Partial<ConditionsInput>,
  getDataset: (input: ConditionsInput) => Dataset,
): ConditionsInput {
  const next = { ...previous, ...changes };
  if (!sharesIntensity(previous.weather, next.weather)) {
    // A METAR can report blowing snow and leave `weather` for the pilot to choose.
    const hasBlowingSnow = previous.hasBlowingSnow && previous.weather === null;
    return { ...previous, intensitySource: null, snowRate: null, hasBlowingSnow, ...changes };
  }
  if (changes.intensitySource !== undefined) return next;

  const previousRange = getChosenRange(getDataset(previous), previous);
  const hasRangeChanged = previousRange !== null && previousRange !== getChosenRange(getDataset(next), next);
  return hasRangeChanged ? { ...next, intensitySource: null } : next;
}
