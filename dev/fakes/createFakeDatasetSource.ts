import moment from 'moment';

import type { DatasetFile } from '../../src/services/dataset/datasetFile';
import type { DatasetSource } from '../../src/services/dataset/DatasetSource';
import { loadBundledDatasetFile } from '../../src/services/dataset/loadBundledDataset';
import type { Publisher } from '../../src/services/dataset/vocabulary';
import type { FakeSwitches } from './fakeSwitches';
import { simulateConnection } from './simulateConnection';

/** Returns the bundled figures, unchanged, as issue `version` published `offsetDays` after the bundled one. */
export function reissueDatasetFile(publisher: Publisher, version: string, offsetDays: number): DatasetFile {
  const file = loadBundledDatasetFile(publisher);
  const publishedAt = moment.utc(file.edition.publishedAt).add(offsetDays, 'days').format('YYYY-MM-DD');
  return { ...file, edition: { ...file.edition, version, publishedAt } };
}

export function createFakeDatasetSource(switches: FakeSwitches): DatasetSource {
  return {
    fetchLatestFile: async (publisher) => {
      await simulateConnection(switches, 'updateServer');
      const newerFile = reissueDatasetFile(publisher, 'Revision 1.0', 60);
      switch (switches.updateFile) {
        case 'same':
          return JSON.stringify(loadBundledDatasetFile(publisher));
        case 'newer':
          return JSON.stringify(newerFile);
        case 'older':
          return JSON.stringify(reissueDatasetFile(publisher, 'Draft', -30));
        case 'invalid':
          return JSON.stringify({ ...newerFile, holdoverTables: [] });
        case 'truncated':
          return JSON.stringify(newerFile).slice(0, -1000);
      }
    },
  };
}
