import path from 'node:path';

import type { Browser } from '@playwright/test';

import { DEVICE_SIZES, type DeviceName } from '../../dev/preview/previewOptions';
import { openPreview } from '../preview/previewPage';
import { runWithPreview } from '../preview/runWithPreview';
import { runCommand } from '../runCommand';
import type { Scenario } from './Scenario';
import { FAULT_SCENARIOS } from './scenarios/faultScenarios';
import { HOLDOVER_SCENARIOS } from './scenarios/holdoverScenarios';
import { METAR_SCENARIOS } from './scenarios/metarScenarios';
import { REFERENCE_SCENARIOS } from './scenarios/referenceScenarios';
import { SETTINGS_SCENARIOS } from './scenarios/settingsScenarios';
import { SNOWTAM_SCENARIOS } from './scenarios/snowtamScenarios';
import { TIMER_SCENARIOS } from './scenarios/timerScenarios';

const SCENARIOS = [
  ...HOLDOVER_SCENARIOS,
  ...METAR_SCENARIOS,
  ...TIMER_SCENARIOS,
  ...SNOWTAM_SCENARIOS,
  ...REFERENCE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FAULT_SCENARIOS,
];

const SAFE_AREA_INSETS: Record<DeviceName, { top: number; bottom: number }> = {
  smallPhone: { top: 24, bottom: 0 },
  phone: { top: 47, bottom: 34 },
  tabletPortrait: { top: 24, bottom: 20 },
  tabletLandscape: { top: 24, bottom: 20 },
};

/** Long enough for a list to mount its visible rows and for a toast to fade in. */
const SETTLE_DELAY_MS = 400;

interface CaptureOptions {
  baseURL: string;
  deviceName: DeviceName;
  textScale: number;
  outputDirectory: string;
}

async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  { baseURL, deviceName, textScale, outputDirectory }: CaptureOptions,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: DEVICE_SIZES[deviceName],
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[deviceName] });

  await openPreview(page, { ...scenario, textScale });
  await scenario.runSteps?.(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${deviceName}-${colorScheme}`, `${scenario.name}.png`),
    });
  }
  await page.close();
}

/** The environment variables SCENARIO and DEVICE are regular expressions that select by name. */
function isSelected(name: string, variableName: 'SCENARIO' | 'DEVICE'): boolean {
  return new RegExp(process.env[variableName] ?? '').test(name);
}

runCommand(
  { script: 'screenshots', positionals: ['output directory'], flags: ['large-text'] },
  (positionals, flags) =>
    runWithPreview(async (browser, baseURL) => {
      const outputDirectory = positionals['output directory'];
      const textScale = flags.has('large-text') ? 1.5 : 1;
      const deviceNames = (Object.keys(DEVICE_SIZES) as DeviceName[]).filter((name) =>
        isSelected(name, 'DEVICE'),
      );
      for (const scenario of SCENARIOS.filter(({ name }) => isSelected(name, 'SCENARIO'))) {
        console.log(scenario.name);
        await Promise.all(
          deviceNames.map((deviceName) =>
            captureScenario(browser, scenario, { baseURL, deviceName, textScale, outputDirectory }),
          ),
        );
      }
    }),
);
