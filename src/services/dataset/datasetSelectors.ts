import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../store/createAppStore';
import { createDataset, getPublisher, type Dataset } from './createDataset';
import type { Edition } from './datasetFile';
import { isNewerEdition } from './isNewerEdition';
import { loadBundledDataset, loadBundledDatasetFile } from './loadBundledDataset';
import type { Authority, Publisher } from './vocabulary';

const getUpdatedDataset = weakMapMemoize(createDataset);

/** Returns the newer of the downloaded and the bundled edition: an app update can bundle a later one. */
export function selectDataset(state: RootState, authority: Authority): Dataset {
  const publisher = getPublisher(authority);
  const { activeFile } = state.datasetUpdates[publisher];
  return activeFile && isNewerEdition(activeFile.edition, loadBundledDatasetFile(publisher).edition)
    ? getUpdatedDataset(activeFile, authority)
    : loadBundledDataset(authority);
}

/** Returns the edition that replaces the one in use when the running timer stops. */
export function selectPendingEdition(state: RootState, publisher: Publisher): Edition | null {
  const edition = state.datasetUpdates[publisher].pendingFile?.edition;
  return edition && isNewerEdition(edition, selectDataset(state, publisher).edition) ? edition : null;
}
