import type { Publisher } from './vocabulary';

export interface DatasetSource {
  /** Resolves to the unvalidated JSON text of the latest dataset file, or null when the source has none. */
  fetchLatestFile(publisher: Publisher): Promise<string | null>;
}

/** The release app has no server: its new tables arrive with app updates. */
export const EMPTY_DATASET_SOURCE: DatasetSource = { fetchLatestFile: async () => null };
