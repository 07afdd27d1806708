import { LIGHT_SNOW } from '../dev/fakes/sampleRecords';
import { createHistoryRecords, SAMPLE_REPORTS } from '../dev/fakes/sampleRunwayReports';
import { createSampleLog } from '../dev/fakes/sampleSession';
import * as validationModule from '../src/services/dataset/validateDatasetFile';
import { createTestServices, launchApp, renderApp } from './renderApp';

describe('start-up', () => {
  it('reads no log entry and no saved decode', async () => {
    const records = { ...createSampleLog(1), ...createHistoryRecords([SAMPLE_REPORTS.oneRunway]) };
    const services = createTestServices({ records });
    const getItem = jest.spyOn(services.storage, 'getItem');
    const getMany = jest.spyOn(services.storage, 'getMany');

    await launchApp(services);

    const readKeys = [getItem.mock.calls, getMany.mock.calls].flat(3);
    expect(readKeys.filter((key) => key in records)).toEqual([]);
  });

  it('validates no bundled dataset', async () => {
    const validateDatasetFile = jest.spyOn(validationModule, 'validateDatasetFile');

    await renderApp({ conditions: LIGHT_SNOW });

    expect(validateDatasetFile).not.toHaveBeenCalled();
  });
});
