/** Removes case, accents, marks such as ®, hyphens and spaces, so that "eco shield" finds "ECO-SHIELD®". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function getSearchTerms(searchQuery: string): string[] {
  return searchQuery.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

export function matchesSearchTerms(normalizedText: string, searchTerms: string[]): boolean {
  return searchTerms.every((term) => normalizedText.includes(term));
}
