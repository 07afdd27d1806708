import type { Dataset } from '../dataset/createDataset';
import type { Fluid } from '../dataset/datasetFile';
import { MIXTURES, type FluidType, type Mixture } from '../dataset/vocabulary';
import type { FluidSelection } from './holdoverTypes';

export interface OverviewEntry {
  /** Unique in the overview, where a favourite appears twice. */
  key: string;
  /** Set on the first entry of a section. */
  sectionTitle: string | null;
  isLastInSection: boolean;
  title: string;
  subtitle: string;
  selection: FluidSelection;
}

type FluidChoice = Pick<OverviewEntry, 'title' | 'subtitle' | 'selection'>;

const TYPES_BY_PROTECTION: FluidType[] = ['IV', 'III', 'II', 'I'];

/** Matches from the first word that describes a company rather than names it. */
const COMPANY_SUFFIX_PATTERN =
  /,? (Aerochemical|Aircraft|Aviation|Chemicals?|Deicing|High-Tech|Inc|Industries|International|Limited|LLC|LLP|Produkte|Slovakia|SRL|Systems|Technologies)\b.*/i;

function shortenManufacturer(manufacturer: string): string {
  return manufacturer.replace(COMPANY_SUFFIX_PATTERN, '');
}

function getListedMixtures(fluid: Fluid): (Mixture | null)[] {
  if (fluid.type === 'I') return [null];
  return MIXTURES.filter((mixture) => fluid.listings.some((listing) => listing.mixture === mixture));
}

function listBrandChoices(fluid: Fluid): FluidChoice[] {
  return getListedMixtures(fluid).map((mixture) => ({
    title: fluid.name,
    subtitle: `${mixture ?? 'Type I'} · ${shortenManufacturer(fluid.manufacturer)}`,
    selection: { fluidType: fluid.type, fluidId: fluid.id, mixture },
  }));
}

function listGenericChoices(fluidType: FluidType, fluids: Fluid[]): FluidChoice[] {
  // Type III has no generic table, so the generic section lists its brands.
  if (fluidType === 'III') {
    return fluids.flatMap(listBrandChoices).map(({ title, selection }) => ({
      title: `Type III ${selection.mixture}`,
      subtitle: title,
      selection,
    }));
  }
  const listedMixtures = fluids.flatMap(getListedMixtures);
  return [...MIXTURES, null].flatMap((mixture) => {
    const fluidCount = listedMixtures.filter((listedMixture) => listedMixture === mixture).length;
    if (fluidCount === 0) return [];
    return {
      title: `Type ${fluidType} ${mixture ?? ''}`.trim(),
      subtitle: `${fluidCount} listed ${fluidCount === 1 ? 'fluid' : 'fluids'}`,
      selection: { fluidType, fluidId: null, mixture },
    };
  });
}

function createSection(sectionTitle: string, choices: FluidChoice[]): OverviewEntry[] {
  return choices.map((choice, index) => ({
    ...choice,
    key: `${sectionTitle} ${choice.selection.fluidId ?? choice.selection.fluidType} ${choice.selection.mixture}`,
    sectionTitle: index === 0 ? sectionTitle : null,
    isLastInSection: index === choices.length - 1,
  }));
}

/** The order does not depend on the weather, so an entry keeps its index when the conditions change. */
export function listOverviewEntries(dataset: Dataset, favouriteIds: string[]): OverviewEntry[] {
  const getFluids = (fluidType: FluidType): Fluid[] =>
    dataset.fluids.filter((fluid) => fluid.type === fluidType);
  const favourites = TYPES_BY_PROTECTION.flatMap(getFluids).filter((fluid) =>
    favouriteIds.includes(fluid.id),
  );
  return [
    createSection('Favourites', favourites.flatMap(listBrandChoices)),
    createSection(
      'Generic',
      TYPES_BY_PROTECTION.flatMap((type) => listGenericChoices(type, getFluids(type))),
    ),
    ...TYPES_BY_PROTECTION.map((type) =>
      createSection(`Type ${type} brands`, getFluids(type).flatMap(listBrandChoices)),
    ),
  ].flat();
}
