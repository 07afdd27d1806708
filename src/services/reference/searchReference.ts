import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Dataset } from '../dataset/createDataset';
import { getSearchTerms, matchesSearchTerms, normalizeSearchText } from '../text/searchText';
import type { ReferenceEntry } from './referenceEntries';
import { listSearchDocuments, type SearchDocument } from './searchDocuments';

interface IndexedDocument {
  /** The entry under each of the two result headings. Stable objects let an unchanged row skip its render. */
  headingMatch: ReferenceEntry;
  bodyMatch: ReferenceEntry;
  /** Title and keywords without spaces. */
  compactHeading: string;
  headingWords: string;
  allWords: string;
}

/** Returns the words of `text` with a space on both sides. "Take-off" gives "takeoff", "take" and "off". */
function normalizeWords(text: string): string {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\u00a0/g, ' ')
    .replace(/[^a-z0-9 -]/g, '');
  return ` ${words.replace(/-/g, '')} ${words.replace(/-/g, ' ')} `;
}

function indexDocument({ entry, keywords, bodyTexts }: SearchDocument): IndexedDocument {
  const headingWords = normalizeWords(`${entry.title} ${keywords}`);
  return {
    headingMatch: { ...entry, group: 'Best matches' },
    bodyMatch: { ...entry, group: 'Mentioned in' },
    compactHeading: `${normalizeSearchText(entry.title)} ${normalizeSearchText(keywords)}`,
    headingWords,
    allWords: headingWords + normalizeWords(bodyTexts.join(' ')),
  };
}

/** The first call takes about a frame, so the screen makes it while the keyboard opens. */
export const loadSearchIndex = weakMapMemoize((dataset: Dataset): IndexedDocument[] =>
  listSearchDocuments(dataset).map(indexDocument),
);

/**
 * Returns the entries that contain every word of `searchQuery`: first as whole words of the heading, then
 * anywhere in the heading, then at the start of a word of the body.
 */
export function searchReference(dataset: Dataset, searchQuery: string): ReferenceEntry[] {
  const searchIndex = loadSearchIndex(dataset);
  const searchTerms = getSearchTerms(searchQuery);
  const wholeWords = searchTerms.map((term) => ` ${term} `);
  const wordPrefixes = searchTerms.map((term) => ` ${term}`);

  const wholeWordMatches: ReferenceEntry[] = [];
  const partialMatches: ReferenceEntry[] = [];
  const bodyMatches: ReferenceEntry[] = [];
  for (const { headingMatch, bodyMatch, compactHeading, headingWords, allWords } of searchIndex) {
    if (matchesSearchTerms(headingWords, wholeWords)) wholeWordMatches.push(headingMatch);
    else if (matchesSearchTerms(compactHeading, searchTerms)) partialMatches.push(headingMatch);
    else if (matchesSearchTerms(allWords, wordPrefixes)) bodyMatches.push(bodyMatch);
  }
  return [...wholeWordMatches, ...partialMatches, ...bodyMatches];
}
