import { isTakeOffProhibited } from '../holdover/weather';
import { hasColdMistOrFog } from './classifyWeather';
import type { MetarReport } from './decodeMetar';
import { hasHail } from './resolvePrecipitation';
import type { MetarOutcome } from './suggestConditions';

export type MetarCaution =
  | 'takeOffNotApproved'
  | 'freezingMist'
  | 'blowingSnow'
  | 'lowerDirectionalVisibility'
  | 'freezingRainSensorOff';

/** Checks each component, because the result `otherMixture` does not identify its components (GI p. 13). */
function hasProhibitedComponent(report: MetarReport): boolean {
  return (
    hasHail(report) ||
    report.precipitation.some(
      ({ code, intensity }) =>
        (code === 'FZRA' && isTakeOffProhibited({ weather: 'freezingRain', intensity })) ||
        (code === 'PL' && isTakeOffProhibited({ weather: 'icePellets', intensity })),
    )
  );
}

/** Returns what the pilot must know about `report` beyond the suggested conditions, most severe first. */
export function getMetarCautions(report: MetarReport, outcome: MetarOutcome): MetarCaution[] {
  const suggested = outcome.kind === 'conditions' ? outcome : null;
  const cautions: MetarCaution[] = [];

  if (hasProhibitedComponent(report) || (suggested && isTakeOffProhibited(suggested.conditions))) {
    cautions.push('takeOffNotApproved');
  }
  if (suggested?.conditions.weather === 'snow' && hasColdMistOrFog(report)) cautions.push('freezingMist');
  if (report.otherCodes.some((code) => code === 'BLSN' || code === 'DRSN')) cautions.push('blowingSnow');
  if (suggested?.snow && report.minimumVisibility) cautions.push('lowerDirectionalVisibility');
  if (report.isFreezingRainSensorOff) cautions.push('freezingRainSensorOff');
  return cautions;
}
