import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Fluid } from '../dataset/datasetFile';
import { getSearchTerms, matchesSearchTerms, normalizeSearchText } from '../text/searchText';

const getSearchText = weakMapMemoize((fluid: Fluid): string =>
  normalizeSearchText(`${fluid.manufacturer} ${fluid.name}`),
);

/** Returns the `fluids` whose manufacturer or name contains every word of `searchQuery`. */
export function searchFluids(fluids: Fluid[], searchQuery: string): Fluid[] {
  const searchTerms = getSearchTerms(searchQuery);
  return fluids.filter((fluid) => matchesSearchTerms(getSearchText(fluid), searchTerms));
}
