import type { Edition } from './datasetFile';

type EditionDate = Pick<Edition, 'season' | 'publishedAt'>;

/** The season decides first: a late revision of the previous season is not newer. */
export function isNewerEdition(candidate: EditionDate, current: EditionDate): boolean {
  if (candidate.season !== current.season) return candidate.season > current.season;
  return candidate.publishedAt > current.publishedAt;
}
