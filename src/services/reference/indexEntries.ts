import type { Dataset } from '../dataset/createDataset';
import {
  createArticleEntry,
  createFluidEntry,
  RUNWAY_MATRIX_ENTRY,
  SNOW_INTENSITY_ENTRY,
  type ReferenceEntry,
  type SectionId,
} from './referenceEntries';
import { TERM_GROUPS } from './terms/termGroups';

export const SECTION_TITLES: Record<SectionId, string> = {
  tables: 'Tables',
  fluids: 'Qualified fluids',
  application: 'Application guidelines',
  weather: 'Weather definitions',
  terms: 'Terms',
};

const KEY_TERM_IDS = ['holdoverClock', 'ninetyMinuteRule', 'lout', 'preTakeOffContaminationCheck'];

function createSectionEntry(id: SectionId, subtitle: string): ReferenceEntry {
  return { kind: 'section', id, title: SECTION_TITLES[id], subtitle, group: 'Library' };
}

export function listSectionEntries(dataset: Dataset): ReferenceEntry[] {
  return [
    createSectionEntry('tables', 'Holdover and allowance times'),
    createSectionEntry('fluids', `${dataset.fluids.length} brands with their limits`),
    createSectionEntry('application', 'One-step and two-step treatments'),
    createSectionEntry('weather', 'METAR codes and intensities'),
    createSectionEntry('terms', 'De-icing and anti-icing explained'),
  ];
}

export function listIndexEntries(dataset: Dataset, favouriteIds: string[]): ReferenceEntry[] {
  const favouriteFluids = dataset.fluids.filter((fluid) => favouriteIds.includes(fluid.id));
  const keyTerms = TERM_GROUPS.flatMap((group) => group.articles).filter(({ id }) =>
    KEY_TERM_IDS.includes(id),
  );
  return [
    ...listSectionEntries(dataset),
    SNOW_INTENSITY_ENTRY,
    RUNWAY_MATRIX_ENTRY,
    ...favouriteFluids.map((fluid) => ({ ...createFluidEntry(fluid), group: 'Favourite fluids' })),
    ...keyTerms.map((term) => createArticleEntry('term', term, 'Good to know')),
  ];
}
