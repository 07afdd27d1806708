import type { Dataset } from '../dataset/createDataset';
import type { Fluid, FluidListing } from '../dataset/datasetFile';
import type { Mixture, RotationSpeed, SpeedClass } from '../dataset/vocabulary';
import type { FluidSelection } from './holdoverTypes';

/** The LOUTs of every listed fluid that a `FluidSelection` can stand for. A brand has one. */
export interface LoutRange {
  warmestC: number;
  coldestC: number;
  isTestedInSpeedClass: boolean;
}

const loutRangeCaches = new WeakMap<Dataset, Map<string, LoutRange | null>>();

export function getSpeedClass(rotationSpeed: RotationSpeed): SpeedClass {
  return rotationSpeed === 'high100' || rotationSpeed === 'high115' ? 'high' : rotationSpeed;
}

/** A fluid that was not tested in `speedClass` uses its warmest tested LOUT. */
function getLoutC({ loutC }: FluidListing, speedClass: SpeedClass): number {
  return loutC[speedClass] ?? Math.max(...Object.values(loutC).filter((value) => value !== null));
}

function getListings(fluid: Fluid, mixture: Mixture | null): FluidListing[] {
  return fluid.listings.filter((listing) => fluid.type === 'I' || listing.mixture === mixture);
}

function computeLoutRange(
  dataset: Dataset,
  { fluidType, fluidId, mixture }: FluidSelection,
  speedClass: SpeedClass,
): LoutRange | null {
  const fluids = fluidId === null ? dataset.fluids : [dataset.fluidsById.get(fluidId)];
  const listings = fluids.flatMap((fluid) => (fluid?.type === fluidType ? getListings(fluid, mixture) : []));
  if (listings.length === 0) return null;

  const loutsC = listings.map((listing) => getLoutC(listing, speedClass) + dataset.loutBufferC);
  return {
    warmestC: Math.max(...loutsC),
    coldestC: Math.min(...loutsC),
    isTestedInSpeedClass: listings.every((listing) => listing.loutC[speedClass] !== null),
  };
}

/** Returns null when no fluid is listed for `selection`. */
export function getLoutRange(
  dataset: Dataset,
  selection: FluidSelection,
  speedClass: SpeedClass,
): LoutRange | null {
  let cache = loutRangeCaches.get(dataset);
  if (!cache) {
    cache = new Map();
    loutRangeCaches.set(dataset, cache);
  }
  const key = `${selection.fluidType} ${selection.fluidId} ${selection.mixture} ${speedClass}`;
  let loutRange = cache.get(key);
  if (loutRange === undefined) {
    loutRange = computeLoutRange(dataset, selection, speedClass);
    cache.set(key, loutRange);
  }
  return loutRange;
}
