import type { Dataset } from '../dataset/createDataset';
import { getTemperatureBand } from '../dataset/temperatureBand';
import { INTENSITIES } from '../dataset/vocabulary';
import type { HoldoverQuery, HoldoverResult, TimedResult } from './holdoverTypes';
import { lookupHoldover } from './lookupHoldover';
import { isSnowWeather } from './weather';

interface WorseCase {
  change: 'heavierSnow' | 'colderBand';
  query: HoldoverQuery;
  result: HoldoverResult;
}

/** Returns the warmest whole degree below `band`, or null for the coldest band. */
function getColderBandTemperatureC(band: string): number | null {
  const { coldLimitC, includesColdLimit } = getTemperatureBand(band);
  if (coldLimitC === -Infinity) return null;
  return includesColdLimit ? Math.ceil(coldLimitC) - 1 : Math.floor(coldLimitC);
}

/** Repeats the lookup of `query` with the next heavier snow intensity, and with the next colder band. */
export function getWorseCases(dataset: Dataset, query: HoldoverQuery, result: TimedResult): WorseCase[] {
  const changedQueries: Omit<WorseCase, 'result'>[] = [];

  const heavierIntensity = query.intensity && INTENSITIES[INTENSITIES.indexOf(query.intensity) + 1];
  if (isSnowWeather(query.weather) && heavierIntensity) {
    changedQueries.push({ change: 'heavierSnow', query: { ...query, intensity: heavierIntensity } });
  }
  const temperatureC = getColderBandTemperatureC(result.band);
  if (temperatureC !== null) changedQueries.push({ change: 'colderBand', query: { ...query, temperatureC } });

  return changedQueries.map((changed) => ({ ...changed, result: lookupHoldover(dataset, changed.query) }));
}
