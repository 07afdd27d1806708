import type { FluidType } from '../../src/services/dataset/vocabulary';
import type { FluidRecord } from '../dataset/edition/editionFormat';

export type FluidIdentity = Pick<FluidRecord, 'fluid_type' | 'manufacturer' | 'name'>;

/** Returns lower-case words without accents, trade marks and punctuation. */
function splitWords(text: string): string[] {
  const plainText = text
    .replace(/[®™]/g, ' ')
    .replaceAll('+', ' plus ')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '');
  return plainText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

export function getNameKey(name: string): string {
  return splitWords(name).join('');
}

/** The tables abbreviate a manufacturer in different ways, but keep its first word. */
function getManufacturerKey(manufacturer: string): string {
  return splitWords(manufacturer)[0] ?? '';
}

function hasSameName(first: FluidIdentity, second: FluidIdentity): boolean {
  return first.fluid_type === second.fluid_type && getNameKey(first.name) === getNameKey(second.name);
}

export function isSameFluid(first: FluidIdentity, second: FluidIdentity): boolean {
  return (
    hasSameName(first, second) &&
    getManufacturerKey(first.manufacturer) === getManufacturerKey(second.manufacturer)
  );
}

export function createFluidId(manufacturer: string, name: string): string {
  const manufacturerKey = getManufacturerKey(manufacturer);
  const nameWords = splitWords(name);
  return (nameWords[0] === manufacturerKey ? nameWords : [manufacturerKey, ...nameWords]).join('-');
}

/** `brandTitle` is a manufacturer and a name. Returns the longest match, since one name may end with another. */
export function findFluidByBrandTitle(
  fluids: FluidRecord[],
  fluidType: FluidType,
  brandTitle: string,
): FluidRecord | undefined {
  return fluids
    .filter((fluid) => fluid.fluid_type === fluidType)
    .filter((fluid) => getManufacturerKey(fluid.manufacturer) === getManufacturerKey(brandTitle))
    .filter((fluid) => getNameKey(brandTitle).endsWith(getNameKey(fluid.name)))
    .sort((first, second) => second.name.length - first.name.length)[0];
}

/** A fluid keeps its id under a renamed manufacturer, unless the former manufacturer still lists the name. */
export function findPreviousFluid(
  fluid: FluidIdentity,
  listedFluids: FluidIdentity[],
  previousFluids: FluidRecord[],
): FluidRecord | undefined {
  const candidates = previousFluids.filter((previous) => hasSameName(previous, fluid));
  return (
    candidates.find((previous) => isSameFluid(previous, fluid)) ??
    candidates.find((previous) => !listedFluids.some((listed) => isSameFluid(previous, listed)))
  );
}
