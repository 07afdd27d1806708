import { z } from 'zod';

import type { Dataset } from '../dataset/createDataset';
import type { Fluid } from '../dataset/datasetFile';
import { FLUID_TYPES, MIXTURES, type FluidType, type Mixture } from '../dataset/vocabulary';
import type { FluidSelection } from '../holdover/holdoverTypes';

export const fluidSelectionSchema = z.object({
  fluidType: z.enum(FLUID_TYPES),
  fluidId: z.string().nullable(),
  mixture: z.enum(MIXTURES).nullable(),
});

/** Keeps the `previous` mixture even if the new fluid does not list it. The lookup then returns `mixtureNotListed`. */
function getMixture(fluidType: FluidType, previous: FluidSelection | null): Mixture | null {
  return fluidType === 'I' ? null : (previous?.mixture ?? '100/0');
}

export function createBrandSelection(fluid: Fluid, previous: FluidSelection | null): FluidSelection {
  return { fluidType: fluid.type, fluidId: fluid.id, mixture: getMixture(fluid.type, previous) };
}

/** Selects the generic table. Type III has none, so its brand is selected while only one is listed. */
export function createTypeSelection(
  dataset: Dataset,
  fluidType: FluidType,
  previous: FluidSelection | null,
): FluidSelection {
  const [firstBrand, secondBrand] = dataset.fluids.filter((fluid) => fluid.type === fluidType);
  if (fluidType === 'III' && firstBrand && !secondBrand) return createBrandSelection(firstBrand, previous);
  return { fluidType, fluidId: null, mixture: getMixture(fluidType, previous) };
}

/** Returns null for a generic selection. A saved brand can be missing from a later season's dataset. */
export function getBrandName(dataset: Dataset, fluidId: string | null): string | null {
  return fluidId === null ? null : (dataset.fluidsById.get(fluidId)?.name ?? 'Unlisted brand');
}

/** Returns for example "Type IV generic 100/0" or "Type IV Safewing MP IV LAUNCH 75/25". */
export function formatFluid({ fluidType, mixture }: FluidSelection, brandName: string | null): string {
  return [`Type ${fluidType}`, brandName ?? 'generic', mixture].filter(Boolean).join(' ');
}
