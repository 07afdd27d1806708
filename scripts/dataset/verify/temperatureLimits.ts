// These rules are deliberately written again, without the app's band parser and LOUT code:
// an error that both shared would cancel out in the comparison.
import type { Restriction, SpeedClass } from '../../../src/services/dataset/vocabulary';
import type { FluidSelection } from '../../../src/services/holdover/holdoverTypes';
import type { FluidRecord } from '../edition/editionFormat';

/** Both limits are included. */
export interface TemperatureLimits {
  warmestC?: number;
  coldestC?: number;
}

const WARMEST_INPUT_C = 10;
const COLDEST_INPUT_C = -40;

const RESTRICTION_LIMITS: Record<Restriction, TemperatureLimits> = {
  aboveZeroOnly: { coldestC: 0.1 },
  notBelowMinus10: { coldestC: -10 },
};

function addTenths(temperatureC: number, tenths: number): number {
  return Math.round(temperatureC * 10 + tenths) / 10;
}

export function getBandLimits(bandText: string): TemperatureLimits {
  const [firstC = NaN, secondC] = bandText.match(/-?[\d.]+/g)?.map(Number) ?? [];
  if (bandText.startsWith('at or above')) return { coldestC: firstC };
  if (bandText.startsWith('above')) return { coldestC: addTenths(firstC, 1) };
  return { warmestC: bandText.startsWith('below') ? addTenths(firstC, -1) : firstC, coldestC: secondC };
}

export function getRestrictionLimits(restriction: Restriction | null): TemperatureLimits {
  return restriction ? RESTRICTION_LIMITS[restriction] : {};
}

function getLoutC(fluid: FluidRecord, speedClass: SpeedClass): number {
  const loutsC = [fluid.lout_low_speed_c, fluid.lout_middle_speed_c, fluid.lout_high_speed_c];
  return fluid[`lout_${speedClass}_speed_c`] ?? Math.max(...loutsC.filter((loutC) => loutC !== null));
}

/**
 * Returns null when no fluid is listed for `selection`. Without a brand, Type I is usable while any
 * listed fluid is, and the other types while every listed fluid is.
 */
export function getLoutLimits(
  fluids: FluidRecord[],
  selection: FluidSelection,
  speedClass: SpeedClass,
): TemperatureLimits | null {
  const { fluidType, fluidId, mixture } = selection;
  const loutsC = fluids
    .filter((fluid) => (fluidId === null ? fluid.fluid_type === fluidType : fluid.fluid_id === fluidId))
    .filter((fluid) => fluidType === 'I' || fluid.mixture === mixture)
    .map((fluid) => getLoutC(fluid, speedClass));
  if (loutsC.length === 0) return null;
  return { coldestC: fluidType === 'I' ? Math.min(...loutsC) : Math.max(...loutsC) };
}

/** Returns the warmest and coldest input temperature within all `limits`; none if they exclude each other. */
export function getExtremeTemperatures(limits: TemperatureLimits[]): number[] {
  const warmestC = Math.min(WARMEST_INPUT_C, ...limits.map((limit) => limit.warmestC ?? Infinity));
  const coldestC = Math.max(COLDEST_INPUT_C, ...limits.map((limit) => limit.coldestC ?? -Infinity));
  return warmestC < coldestC ? [] : [...new Set([warmestC, coldestC])];
}
