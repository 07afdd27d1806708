import type { Fluid } from '../dataset/datasetFile';
import { getSearchTerms, matchesSearchTerms, normalizeSearchText } from '../text/searchText';

const searchTextCache = new WeakMap<Fluid, string>();

function getSearchText(fluid: Fluid): string {
  const searchText = searchTextCache.get(fluid) ?? normalizeSearchText(`${fluid.manufacturer} ${fluid.name}`);
  searchTextCache.set(fluid, searchText);
  return searchText;
}

/** Returns the `fluids` whose maker or name contains every word of `searchQuery`. */
export function searchFluids(fluids: Fluid[], searchQuery: string): Fluid[] {
  const searchTerms = getSearchTerms(searchQuery);
  return fluids.filter((fluid) => matchesSearchTerms(getSearchText(fluid), searchTerms));
}
