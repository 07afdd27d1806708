import type { RootState } from '../store/createAppStore';
import type { Dataset } from './createDataset';
import { loadBundledDataset } from './loadBundledDataset';
import type { Authority } from './vocabulary';

export function selectDataset(_state: RootState, authority: Authority): Dataset {
  return loadBundledDataset(authority);
}
