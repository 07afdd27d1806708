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
