import type { Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { SAMPLE_REPORTS } from '../../../dev/fakes/sampleRunwayReports';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

const BRAND_ID = 'clariant-safewing-mp-iv-launch';

async function searchReference(page: Page, searchQuery: string): Promise<void> {
  await pressControl(page, 'tab', /^Reference/);
  await page.getByRole('searchbox').fill(searchQuery);
}

async function openEntry(page: Page, title: string, searchQuery = title): Promise<void> {
  await searchReference(page, searchQuery);
  await page.getByRole('button', { name: title }).first().click();
}

async function searchList(page: Page, title: string, searchQuery: string): Promise<void> {
  await openEntry(page, title);
  await page.getByRole('searchbox', { name: 'Search brand' }).fill(searchQuery);
}

async function openResultTable(page: Page): Promise<void> {
  await pressControl(page, 'button', /^Notes/);
  await pressControl(page, 'button', /^Open Table/);
}

export const REFERENCE_SCENARIOS: Scenario[] = [
  {
    name: 'reference-index',
    favouriteIds: [BRAND_ID],
    runSteps: (page) => pressControl(page, 'tab', /^Reference/),
  },
  { name: 'reference-search', runSteps: (page) => searchReference(page, 'cold soaked') },
  { name: 'reference-search-no-match', runSteps: (page) => searchReference(page, 'volcano') },
  { name: 'reference-fluid-list', runSteps: (page) => openEntry(page, 'Qualified fluids') },
  {
    name: 'reference-fluid-list-no-match',
    runSteps: (page) => searchList(page, 'Qualified fluids', 'polar ice'),
  },
  {
    name: 'reference-fluid',
    favouriteIds: [BRAND_ID],
    runSteps: (page) => openEntry(page, 'Safewing MP IV LAUNCH'),
  },
  { name: 'reference-fluid-expired', runSteps: (page) => openEntry(page, 'TURBOTECT DF I') },
  { name: 'reference-weather-list', runSteps: (page) => openEntry(page, 'Weather definitions') },
  { name: 'reference-weather', runSteps: (page) => openEntry(page, 'Snow,', 'SHSN') },
  { name: 'reference-term-list', runSteps: (page) => openEntry(page, 'Terms') },
  { name: 'reference-term', runSteps: (page) => openEntry(page, 'Lowest operational use temperature') },
  { name: 'reference-application-list', runSteps: (page) => openEntry(page, 'Application guidelines') },
  {
    name: 'reference-application',
    runSteps: (page) => openEntry(page, 'Two-step, below −3', 'two-step 64 3'),
  },
  { name: 'reference-runway-matrix', runSteps: (page) => openEntry(page, 'Runway condition codes') },
  {
    name: 'reference-runway-matrix-reported',
    runSteps: async (page) => {
      await pressControl(page, 'tab', 'SNOWTAM');
      await page.getByLabel('Report text').fill(SAMPLE_REPORTS.oneRunway);
      await pressControl(page, 'button', 'Decode');
      await pressControl(page, 'button', /code 2,/);
    },
  },
  { name: 'reference-table-list', runSteps: (page) => openEntry(page, 'Tables') },
  { name: 'reference-table-list-no-match', runSteps: (page) => searchList(page, 'Tables', 'polar plus') },
  { name: 'reference-table', runSteps: (page) => openEntry(page, 'Type IV generic') },
  {
    name: 'reference-table-masked',
    entitlement: null,
    runSteps: (page) => openEntry(page, 'Type IV generic'),
  },
  {
    name: 'reference-table-result',
    conditions: { weather: 'freezingDrizzle', temperatureC: -9 },
    fluid: { fluidId: BRAND_ID, mixture: '75/25' },
    runSteps: openResultTable,
  },
  {
    name: 'reference-table-degree-specific',
    conditions: { ...LIGHT_SNOW, temperatureC: -11 },
    settings: { isDegreeSpecificAllowed: true },
    runSteps: openResultTable,
  },
  {
    name: 'reference-table-allowance',
    conditions: { ...LIGHT_SNOW, weather: 'icePelletsWithSnow', temperatureC: -12, authority: 'TC' },
    fluid: { fluidId: BRAND_ID },
    runSteps: openResultTable,
  },
  {
    name: 'reference-table-frost',
    conditions: { weather: 'activeFrost', temperatureC: -12 },
    runSteps: openResultTable,
  },
  {
    name: 'reference-table-outdated-season',
    nowMs: Date.parse('2027-10-20T05:12:00Z'),
    runSteps: (page) => openEntry(page, 'Type I on aluminium'),
  },
];
