import type { Dataset } from '../dataset/createDataset';
import type { Intensity } from '../dataset/vocabulary';
import { getSnowIntensity } from '../holdover/getSnowIntensity';
import type { Conditions } from '../holdover/holdoverTypes';
import { getHeavierIntensity, getIntensities, isSnowWeather } from '../holdover/weather';
import type { ConditionsInput } from './conditionsInput';
import { getIntensityFromSnowRate } from './snowRate';

export type MissingCondition = 'temperature' | 'weather' | 'lighting' | 'intensity';

type ResolvedConditions =
  { kind: 'complete'; conditions: Conditions } | { kind: 'incomplete'; missingInput: MissingCondition };

export const MISSING_CONDITION_PROMPTS: Record<MissingCondition, string> = {
  temperature: 'Set the temperature',
  weather: 'Choose the weather',
  lighting: 'Choose day or night',
  intensity: 'Choose the intensity',
};

/** Returns the intensity before a measured snow rate is applied. */
export function getSourceIntensity(dataset: Dataset, input: ConditionsInput): Intensity | null {
  const { intensitySource: source, lighting, temperatureC } = input;
  if (source?.kind === 'chosen') return source.intensity;
  if (source === null || lighting === null || temperatureC === null) return null;

  const tableIntensity = getSnowIntensity(dataset, { visibility: source.visibility, lighting, temperatureC });
  return getHeavierIntensity(tableIntensity, source.reportedIntensity ?? tableIntensity);
}

/** Returns the heavier of the source intensity and that of `input.snowRate` (GI pp. 12, 32). */
export function getEffectiveIntensity(dataset: Dataset, input: ConditionsInput): Intensity | null {
  const intensity = getSourceIntensity(dataset, input);
  if (intensity === null || input.snowRate === null) return intensity;
  return getHeavierIntensity(intensity, getIntensityFromSnowRate(input.snowRate));
}

export function resolveConditions(dataset: Dataset, input: ConditionsInput): ResolvedConditions {
  const { temperatureC, weather } = input;
  if (temperatureC === null) return { kind: 'incomplete', missingInput: 'temperature' };
  if (weather === null) return { kind: 'incomplete', missingInput: 'weather' };
  if (getIntensities(weather).length === 0) {
    return { kind: 'complete', conditions: { weather, intensity: null, temperatureC } };
  }
  if (isSnowWeather(weather) && input.lighting === null)
    return { kind: 'incomplete', missingInput: 'lighting' };

  const intensity = getEffectiveIntensity(dataset, input);
  if (intensity === null) return { kind: 'incomplete', missingInput: 'intensity' };
  return { kind: 'complete', conditions: { weather, intensity, temperatureC } };
}
