import type { Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

const BRAND_ID = 'clariant-safewing-mp-iv-launch';
const ROW_MOUNT_DELAY_MS = 500;

/** The list grows as its rows mount, so the first scroll stops short of the heading. */
async function scrollToOverview(page: Page): Promise<void> {
  const heading = page.getByRole('heading', { name: 'All fluids' });
  await heading.evaluate((element) => element.scrollIntoView());
  await page.waitForTimeout(ROW_MOUNT_DELAY_MS);
  await heading.evaluate((element) => element.scrollIntoView());
}

async function searchBrands(page: Page, searchQuery: string): Promise<void> {
  await pressControl(page, 'button', /^Brand/);
  await page.getByRole('searchbox').fill(searchQuery);
}

export const HOLDOVER_SCENARIOS: Scenario[] = [
  { name: 'hot-empty', records: { fluids: { selection: null, favouriteIds: [] } } },
  { name: 'hot-result', conditions: LIGHT_SNOW, favouriteIds: [BRAND_ID] },
  { name: 'hot-overview', conditions: LIGHT_SNOW, favouriteIds: [BRAND_ID], runSteps: scrollToOverview },
  {
    name: 'hot-overview-degree-specific',
    conditions: LIGHT_SNOW,
    favouriteIds: [BRAND_ID],
    settings: { isDegreeSpecificAllowed: true },
    runSteps: scrollToOverview,
  },
  {
    name: 'hot-required-time',
    conditions: { ...LIGHT_SNOW, temperatureC: -6 },
    runSteps: async (page) => {
      await page.getByLabel('Need at least').fill('45');
      await scrollToOverview(page);
    },
  },
  {
    name: 'hot-caution',
    conditions: { ...LIGHT_SNOW, authority: 'TC' },
    fluid: { mixture: '50/50' },
    settings: { visibilityUnit: 'm' },
  },
  {
    name: 'hot-allowance',
    conditions: { ...LIGHT_SNOW, weather: 'icePelletsWithFreezingDrizzle', authority: 'EASA' },
    fluid: { fluidId: BRAND_ID },
  },
  { name: 'hot-degree-specific', conditions: LIGHT_SNOW, settings: { isDegreeSpecificAllowed: true } },
  {
    name: 'hot-no-holdover',
    conditions: { ...LIGHT_SNOW, intensitySource: { kind: 'chosen', intensity: 'heavy' } },
  },
  { name: 'hot-masked', conditions: LIGHT_SNOW, entitlement: null },
  { name: 'hot-outdated-season', conditions: LIGHT_SNOW, nowMs: Date.parse('2027-10-20T05:12:00Z') },
  {
    name: 'hot-temperature-refused',
    conditions: LIGHT_SNOW,
    runSteps: async (page) => {
      await pressControl(page, 'slider', 'Outside air temperature');
      await page.getByLabel('Temperature in °C').fill('-45');
    },
  },
  { name: 'hot-weather-list', runSteps: (page) => pressControl(page, 'radio', 'Mixed, other') },
  {
    name: 'hot-snow-rate',
    conditions: { ...LIGHT_SNOW, snowRate: 12 },
    runSteps: (page) => pressControl(page, 'button', 'Snow rate'),
  },
  { name: 'hot-fluid-list', favouriteIds: [BRAND_ID], runSteps: (page) => searchBrands(page, '') },
  { name: 'hot-fluid-search', favouriteIds: [BRAND_ID], runSteps: (page) => searchBrands(page, 'safewing') },
  { name: 'hot-fluid-search-no-match', runSteps: (page) => searchBrands(page, 'polar ice') },
  { name: 'hot-notes', conditions: LIGHT_SNOW, runSteps: (page) => pressControl(page, 'button', /^Notes/) },
];
