import { expect, type Page } from '@playwright/test';

import { createHistoryRecords, SAMPLE_REPORTS } from '../../dev/fakes/sampleRunwayReports';
import { openPreview, pressControl } from '../../scripts/preview/previewPage';
import { test } from './fixtures';
import { getResultCard } from './pageActions';

async function pasteText(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressControl(page, 'button', 'Paste');
}

async function reloadSnowtamTab(page: Page) {
  await page.reload();
  await pressControl(page, 'tab', 'SNOWTAM');
}

test('a decoded SNOWTAM opens from the history after a reload', async ({ page }) => {
  const codeButtons = page.getByRole('button', { name: /third, code/ });
  await openPreview(page);
  await pressControl(page, 'tab', 'SNOWTAM');
  await pasteText(page, SAMPLE_REPORTS.oneRunway);
  await pressControl(page, 'button', 'Decode');
  await expect(codeButtons).toContainText(['5', '3', '2']);

  await reloadSnowtamTab(page);
  await pressControl(page, 'button', /^ENGM, SNOWTAM 0149/);

  await expect(codeButtons).toContainText(['5', '3', '2']);
});

test('a deleted SNOWTAM stays deleted after a reload', async ({ page }) => {
  const { oneRunway, twoRunways } = SAMPLE_REPORTS;
  await openPreview(page, { records: createHistoryRecords([oneRunway, twoRunways]) });
  await pressControl(page, 'tab', 'SNOWTAM');
  await pressControl(page, 'button', /^Delete ENGM/);

  await reloadSnowtamTab(page);

  await expect(page.getByRole('button', { name: /^[A-Z]{4}, SNOWTAM/ })).toHaveText([/EFHK/]);
});

test('a pasted METAR fills in the calculator', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'button', 'Use METAR');
  await pasteText(page, 'METAR CYUL 090500Z 04014KT 1SM -SN OVC009 M06/M08 A2968');
  await pressControl(page, 'radio', 'Night');

  await pressControl(page, 'button', 'Apply');

  await expect(page.getByRole('slider', { name: 'Outside air temperature' })).toContainText('−6 °C');
  await expect(getResultCard(page)).toContainText('0:25–0:45');
});
