import type { DatasetFile } from '../datasetFile';
import faaJson from './faa.json';

export const FAA_DATASET_FILE = faaJson as unknown as DatasetFile;
