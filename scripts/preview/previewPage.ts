import type { Page } from '@playwright/test';

import { createSampleRecords, SAMPLE_NOW_MS, type SampleOptions } from '../../dev/fakes/sampleRecords';
import type { PreviewOptions } from '../../dev/preview/previewOptions';

export interface OpenPreviewOptions extends SampleOptions, PreviewOptions {
  /** Replaces the sample records; `{}` is a fresh install. */
  textsByKey?: Record<string, string>;
  textScale?: number;
}

/** Opens the app with a frozen clock. The storage is seeded once, so `page.reload()` is an app restart. */
export async function openPreview(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
  const { nowMs = SAMPLE_NOW_MS, switches, textScale = 1 } = options;
  await page.addInitScript(
    ({ previewOptions, textsByKey }) => {
      window.previewOptions = previewOptions;
      if (localStorage.length === 0) Object.assign(localStorage, textsByKey);
    },
    {
      previewOptions: { nowMs, switches },
      textsByKey: options.textsByKey ?? createSampleRecords(options, nowMs),
    },
  );
  await page.goto(`/?textScale=${textScale}`);
  await page.getByRole('heading').first().waitFor();
}

/** A string `name` must equal the whole accessibility label. */
export async function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((shiftMs) => window.fakeServices.clock.advanceTime(shiftMs), durationMs);
}
