import { expect, type Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { SAMPLE_REPORTS } from '../../dev/fakes/sampleRunwayReports';
import { DEVICE_SIZES } from '../../dev/preview/previewOptions';
import { openPreview, pressControl } from '../../scripts/preview/previewPage';
import { test } from './fixtures';
import { getResultCard, startTimer } from './pageActions';

const { tabletPortrait, tabletLandscape } = DEVICE_SIZES;
const SPLIT_VIEW = { ...tabletLandscape, width: 375 };

/** Rotates to landscape, enters a narrow split view and returns to portrait. */
async function checkEachLayout(page: Page, checkInput: () => Promise<void>) {
  for (const size of [tabletLandscape, SPLIT_VIEW, tabletPortrait]) {
    await page.setViewportSize(size);
    // The resize event precedes the next frame, and React renders the new layout before the browser is idle.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );
    await checkInput();
  }
}

test.use({ viewport: tabletPortrait });

test.beforeEach(({ page }) => openPreview(page, { conditions: LIGHT_SNOW }));

test('the HOT tab keeps its fluid and required time', async ({ page }) => {
  const input = page.getByRole('textbox', { name: 'Need at least' });
  await pressControl(page, 'radio', 'Type II');
  await input.fill('45');

  await checkEachLayout(page, async () => {
    await expect(input).toHaveValue('45');
    await expect(getResultCard(page)).toContainText('Table 4');
  });
});

test('the Timer tab keeps an unconfirmed weather change', async ({ page }) => {
  const option = page.getByRole('radio', { name: /^Moderate/ });
  await startTimer(page);
  await pressControl(page, 'button', 'Weather changed');
  await option.click();

  await checkEachLayout(page, () => expect(option).toBeChecked());
});

test('the SNOWTAM tab keeps text that is not yet decoded', async ({ page }) => {
  const input = page.getByRole('textbox', { name: 'Report text' });
  await pressControl(page, 'tab', 'SNOWTAM');
  await input.fill(SAMPLE_REPORTS.oneRunway);

  await checkEachLayout(page, () => expect(input).toHaveValue(SAMPLE_REPORTS.oneRunway));
});

test('the Reference tab keeps its search query', async ({ page }) => {
  const input = page.getByRole('searchbox');
  await pressControl(page, 'tab', 'Reference');
  await input.fill('hoar frost');

  await checkEachLayout(page, () => expect(input).toHaveValue('hoar frost'));
});

test('the Settings tab keeps an unsaved address', async ({ page }) => {
  const input = page.getByRole('textbox', { name: 'E-mail address' });
  await pressControl(page, 'tab', 'Settings');
  await pressControl(page, 'button', /^Operator rules,/);
  await pressControl(page, 'button', /^Ops e-mail/);
  await input.fill('ops@exa');

  await checkEachLayout(page, () => expect(input).toHaveValue('ops@exa'));
});
