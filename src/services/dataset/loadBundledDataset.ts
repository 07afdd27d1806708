import { FAA_DATASET_FILE } from './bundled/faaDatasetFile';
import { TC_DATASET_FILE } from './bundled/tcDatasetFile';
import { createDataset, getPublisher, type Dataset } from './createDataset';
import type { DatasetFile } from './datasetFile';
import type { Authority, Publisher } from './vocabulary';

const datasetCache = new Map<Authority, Dataset>();

/** Metro's inline requires defer a named import to its first use, so only the file of `publisher` is evaluated. */
export function loadBundledDatasetFile(publisher: Publisher): DatasetFile {
  return publisher === 'FAA' ? FAA_DATASET_FILE : TC_DATASET_FILE;
}

/** The importer validated the bundled files, so they are not validated again at run time. */
export function loadBundledDataset(authority: Authority): Dataset {
  const dataset =
    datasetCache.get(authority) ?? createDataset(loadBundledDatasetFile(getPublisher(authority)), authority);
  datasetCache.set(authority, dataset);
  return dataset;
}
