import type { Page } from '@playwright/test';

import { createHistoryRecords, SAMPLE_REPORTS } from '../../../dev/fakes/sampleRunwayReports';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

const { oneRunway, twoRunways, restricted, malformedCodes, expired, ficon, rsc, oldFormat } = SAMPLE_REPORTS;
const BRIEFING = [oneRunway, '+ TWY K CLSD DUE WIP', twoRunways, restricted, expired].join('\n\n');
const HISTORY_RECORDS = createHistoryRecords([
  oneRunway,
  twoRunways,
  ficon,
  expired,
  malformedCodes,
  BRIEFING,
  rsc,
  oldFormat,
]);

function openTab(page: Page): Promise<void> {
  return pressControl(page, 'tab', 'SNOWTAM');
}

async function enterReport(page: Page, text: string): Promise<void> {
  await openTab(page);
  await page.getByLabel('Report text').fill(text);
}

function createDecodeScenario(name: string, text: string, runFurtherSteps?: Scenario['runSteps']): Scenario {
  return {
    name: `snowtam-${name}`,
    runSteps: async (page) => {
      await enterReport(page, text);
      await pressControl(page, 'button', 'Decode');
      await runFurtherSteps?.(page);
    },
  };
}

export const SNOWTAM_SCENARIOS: Scenario[] = [
  { name: 'snowtam-empty', runSteps: openTab },
  createDecodeScenario('one-runway', oneRunway),
  createDecodeScenario('opposite-direction', oneRunway, (page) => pressControl(page, 'radio', 'Runway 19R')),
  createDecodeScenario('several-runways', twoRunways),
  createDecodeScenario('restricted-runways', restricted),
  createDecodeScenario('several-reports', BRIEFING),
  createDecodeScenario('search-no-match', BRIEFING, (page) => page.getByRole('searchbox').fill('LFPG')),
  createDecodeScenario('flagged-field', malformedCodes),
  createDecodeScenario('nothing-recognised', 'TWY K CLSD DUE WIP'),
  createDecodeScenario('expired', expired),
  createDecodeScenario('ficon', ficon),
  createDecodeScenario('ficon-taxiway', SAMPLE_REPORTS.taxiwayFicon),
  createDecodeScenario('ficon-cancellation', SAMPLE_REPORTS.cancellation),
  createDecodeScenario('rsc', rsc),
  createDecodeScenario('old-format', oldFormat),
  { name: 'snowtam-too-long', runSteps: (page) => enterReport(page, BRIEFING.padEnd(200_001, ' NIL')) },
  { name: 'snowtam-history', records: HISTORY_RECORDS, runSteps: openTab },
  {
    name: 'snowtam-undo-delete',
    records: HISTORY_RECORDS,
    runSteps: async (page) => {
      await openTab(page);
      await pressControl(page, 'button', /^Delete EFHK/);
    },
  },
];
