import type { DatasetFile } from '../datasetFile';
import tcJson from './tc.json';

export const TC_DATASET_FILE = tcJson as unknown as DatasetFile;
