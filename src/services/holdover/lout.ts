import type { Dataset } from '../dataset/createDataset';
import type { Fluid } from '../dataset/datasetFile';
import type { RotationSpeed, SpeedClass } from '../dataset/vocabulary';
import type { HoldoverQuery } from './holdoverTypes';

/** The LOUTs of every listed fluid that matches a query. For a brand both limits are equal. */
export interface LoutRange {
  warmestC: number;
  coldestC: number;
  isTestedInSpeedClass: boolean;
}

const genericRangeCaches = new WeakMap<Dataset, Map<string, LoutRange | null>>();

export function getSpeedClass(rotationSpeed: RotationSpeed): SpeedClass {
  return rotationSpeed === 'high100' || rotationSpeed === 'high115' ? 'high' : rotationSpeed;
}

/** A fluid that was not tested in the speed class of `query` uses its warmest tested LOUT. */
function getBrandRange(dataset: Dataset, fluid: Fluid | undefined, query: HoldoverQuery): LoutRange | null {
  if (fluid?.type !== query.fluidType) return null;
  const listing = fluid.listings.find(({ mixture }) => fluid.type === 'I' || mixture === query.mixture);
  if (!listing) return null;

  const testedLoutC = listing.loutC[getSpeedClass(query.rotationSpeed)];
  const publishedLoutC =
    testedLoutC ?? Math.max(...Object.values(listing.loutC).filter((value) => value !== null));
  const loutC = publishedLoutC + dataset.loutBufferC;
  return { warmestC: loutC, coldestC: loutC, isTestedInSpeedClass: testedLoutC !== null };
}

function computeGenericRange(dataset: Dataset, query: HoldoverQuery): LoutRange | null {
  const ranges = dataset.fluids.flatMap((fluid) => getBrandRange(dataset, fluid, query) ?? []);
  if (ranges.length === 0) return null;

  return {
    warmestC: Math.max(...ranges.map((range) => range.warmestC)),
    coldestC: Math.min(...ranges.map((range) => range.coldestC)),
    isTestedInSpeedClass: ranges.every((range) => range.isTestedInSpeedClass),
  };
}

/** Cached, because a generic range depends on every listed fluid. */
function getGenericRange(dataset: Dataset, query: HoldoverQuery): LoutRange | null {
  const cache = genericRangeCaches.get(dataset) ?? new Map<string, LoutRange | null>();
  genericRangeCaches.set(dataset, cache);

  const key = `${query.fluidType} ${query.mixture} ${query.rotationSpeed}`;
  const range = cache.get(key) ?? computeGenericRange(dataset, query);
  cache.set(key, range);
  return range;
}

/** Returns null when no listed fluid has the type, brand and mixture of `query`. */
export function getLoutRange(dataset: Dataset, query: HoldoverQuery): LoutRange | null {
  return query.fluidId === null
    ? getGenericRange(dataset, query)
    : getBrandRange(dataset, dataset.fluidsById.get(query.fluidId), query);
}
