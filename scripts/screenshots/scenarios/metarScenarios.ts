import type { Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

const SNOW_REPORT = 'METAR CYUL 090500Z 04014G22KT 1SM -SN DRSN OVC009 M06/M08 A2968';

function createMetarScenario(name: string, reportText: string, ...answers: string[]): Scenario {
  return {
    name: `metar-${name}`,
    runSteps: async (page) => {
      await pressControl(page, 'button', 'Use METAR');
      await enterText(page, 'METAR or SPECI', reportText);
      for (const answer of answers) await pressControl(page, 'radio', answer);
    },
  };
}

async function enterText(page: Page, label: string, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.fill(text);
  await input.blur();
}

async function enterVisibility(page: Page, visibilityText: string): Promise<void> {
  await pressControl(page, 'button', 'Enter visibility');
  await enterText(page, 'Visibility', visibilityText);
}

export const METAR_SCENARIOS: Scenario[] = [
  createMetarScenario('empty', ''),
  createMetarScenario('day-or-night', SNOW_REPORT),
  createMetarScenario('read', SNOW_REPORT, 'Night'),
  createMetarScenario('old', 'ENGM 090250Z 01008KT 2500 -SHSNGS BKN008 M03/M04 Q0998', 'Night'),
  createMetarScenario('unreadable', 'EFHK 090450Z 18009KT 3000 -SN FZDX OVC004 M02/M03 Q1004'),
  createMetarScenario('question', 'KBUF 090454Z AUTO 24011KT 3SM -UP BR OVC007 M01/M02 A2981'),
  createMetarScenario('no-weather', 'ESSA 090450Z 00000KT 4000 BR NSC M08/M09 Q1031', 'Neither'),
  createMetarScenario('take-off-not-approved', 'EPWA 090500Z 12007KT 2000 FZRASN OVC003 M01/M01 Q1009'),
  createMetarScenario(
    'several-stations',
    `${SNOW_REPORT}\nCYOW 090500Z 05010KT 3SM -SN OVC012 M09/M11 A2970`,
  ),
  createMetarScenario('forecast', 'TAF CYUL 090440Z 0906/1006 04015KT 1SM -SN OVC008'),
  {
    name: 'snow-intensity-empty',
    conditions: { weather: 'snow' },
    runSteps: (page) => enterVisibility(page, ''),
  },
  {
    name: 'snow-intensity-result',
    conditions: LIGHT_SNOW,
    runSteps: (page) => enterVisibility(page, '1 1/2'),
  },
  {
    name: 'snow-intensity-invalid',
    conditions: LIGHT_SNOW,
    runSteps: (page) => enterVisibility(page, '800'),
  },
  {
    name: 'snow-intensity-other-band',
    conditions: { ...LIGHT_SNOW, authority: 'TC' },
    runSteps: async (page) => {
      await enterVisibility(page, '1600 m');
      await pressControl(page, 'radio', /^above/);
    },
  },
  {
    name: 'snow-intensity-notes',
    conditions: LIGHT_SNOW,
    runSteps: async (page) => {
      await enterVisibility(page, '9999 m');
      await page
        .getByRole('heading', { name: 'Notes' })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    },
  },
];
