import type { Dataset } from '../dataset/createDataset';
import type { Restriction } from '../dataset/vocabulary';
import { findDegreeSpecificRange, findHoldoverTable, findStandardCell } from './findTableCell';
import type { Caution, Conditions, HoldoverQuery, HoldoverResult } from './holdoverTypes';
import { lookupAllowance } from './lookupAllowance';
import { getLoutRange, type LoutRange } from './lout';
import { isTemperatureInRange } from './temperature';
import { isIcePelletWeather, isTakeOffProhibited } from './weather';

function isWeatherCovered(conditions: Conditions): boolean {
  return (
    conditions.weather !== 'otherMixture' &&
    conditions.intensity !== 'heavy' &&
    !isTakeOffProhibited(conditions)
  );
}

function isRestricted(restriction: Restriction | undefined, temperatureC: number): boolean {
  if (restriction === 'aboveZeroOnly') return temperatureC <= 0;
  return restriction === 'notBelowMinus10' && temperatureC < -10;
}

function getCautions(query: HoldoverQuery, loutRange: LoutRange): Caution[] {
  const cautions: Caution[] = [];
  if (query.fluidType === 'I' && query.temperatureC < loutRange.warmestC) cautions.push('someTypeIBelowLout');
  if (!loutRange.isTestedInSpeedClass) cautions.push('speedClassNotTested');
  if (query.fluidType !== 'I' && query.mixture === '50/50') cautions.push('notForColdSoakedWing');
  return cautions;
}

function readHoldoverTable(dataset: Dataset, query: HoldoverQuery, cautions: Caution[]): HoldoverResult {
  const table = findHoldoverTable(dataset, query);
  const match = table && findStandardCell(table, query);
  if (!table || !match) return { kind: 'noHoldover', reason: 'noMatchingRow' };

  const restriction = match.cell[2];
  if (isRestricted(restriction, query.temperatureC)) {
    return { kind: 'noHoldover', reason: 'temperatureRestriction' };
  }

  const degreeSpecificRange = query.isDegreeSpecificAllowed
    ? findDegreeSpecificRange(dataset, table, query)
    : null;
  const range = degreeSpecificRange ?? match.cell;
  return {
    kind: 'holdover',
    minMinutes: range[0],
    maxMinutes: range[1],
    isDegreeSpecific: degreeSpecificRange !== null,
    source: { table: table.table, page: table.page },
    band: match.band,
    cautions,
  };
}

/** Returns the published time for `query`, or the first rule that excludes one. It never interpolates. */
export function lookupHoldover(dataset: Dataset, query: HoldoverQuery): HoldoverResult {
  if (!isTemperatureInRange(query.temperatureC))
    return { kind: 'noHoldover', reason: 'temperatureOutOfRange' };
  if (!isWeatherCovered(query)) return { kind: 'noHoldover', reason: 'weatherNotCovered' };
  if (query.fluidType === 'III' && query.fluidId === null) {
    return { kind: 'noHoldover', reason: 'brandRequired' };
  }

  const loutRange = getLoutRange(dataset, query);
  if (!loutRange) return { kind: 'noHoldover', reason: 'mixtureNotListed' };
  if (query.temperatureC < loutRange.coldestC) return { kind: 'noHoldover', reason: 'belowLout' };
  if (query.temperatureC < loutRange.warmestC && query.fluidType !== 'I') {
    return { kind: 'noHoldover', reason: 'brandRequired' };
  }

  const cautions = getCautions(query, loutRange);
  return isIcePelletWeather(query.weather)
    ? lookupAllowance(dataset, query, cautions)
    : readHoldoverTable(dataset, query, cautions);
}
