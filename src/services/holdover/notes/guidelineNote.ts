export interface GuidelineNote {
  text: string;
  /** Document and page, such as "Tables p. 33" or "GI p. 16". */
  citation: string;
}

export interface Guidance {
  notes: GuidelineNote[];
  cautions: GuidelineNote[];
}

/** Cites a page of the FAA Holdover Time Guidelines. */
export function citeTables(page: string | number, ...texts: string[]): GuidelineNote[] {
  return texts.map((text) => ({ text, citation: `Tables p. ${page}` }));
}

/** Cites a page of the FAA Ground Deicing Program General Information. */
export function citeGeneralInformation(page: number, ...texts: string[]): GuidelineNote[] {
  return texts.map((text) => ({ text, citation: `GI p. ${page}` }));
}

/** Names the editions whose pages are cited. */
export const CITATION_KEY =
  'Summarised from the FAA’s Holdover Time Guidelines for winter 2026-27 (Tables) and its General Information, Issue 4 (GI). The originals prevail.';
