import type { ConditionsInput } from '../conditions/conditionsInput';
import type { MetarReport } from './decodeMetar';
import { getMetarCautions } from './getMetarCautions';
import type { MetarOutcome } from './suggestConditions';

/** Returns the changes to a conditions form, or null if `outcome` cannot be applied. */
export function getMetarChanges(report: MetarReport, outcome: MetarOutcome): Partial<ConditionsInput> | null {
  if (outcome.kind === 'blocked' || outcome.kind === 'lightingRequired') return null;

  const hasBlowingSnow = getMetarCautions(report, outcome).includes('blowingSnow');
  if (outcome.kind === 'temperatureOnly') {
    // `weather` is cleared so that the previous value is not mistaken for the weather of `report`.
    return { temperatureC: outcome.temperatureC, weather: null, intensitySource: null, hasBlowingSnow };
  }

  const { weather, intensity, temperatureC } = outcome.conditions;
  const changes = { temperatureC, weather, hasBlowingSnow };
  if (outcome.snow === null)
    return { ...changes, intensitySource: intensity && { kind: 'chosen', intensity } };

  const { lighting, visibility, reportedIntensity } = outcome.snow;
  return { ...changes, lighting, intensitySource: { kind: 'visibility', visibility, reportedIntensity } };
}
