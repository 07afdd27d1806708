import { expect } from '@playwright/test';

import { LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { openPreview, pressControl } from '../../scripts/preview/previewPage';
import { test } from './fixtures';
import { getResultCard, typeTemperature } from './pageActions';

test('a snow result needs no scrolling on a phone', async ({ page }) => {
  await openPreview(page);
  await typeTemperature(page, '-3');

  for (const name of [/^Snow$/, /^Night$/, /^Light,/]) {
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
    await pressControl(page, 'radio', name);
  }

  await expect(getResultCard(page).getByText('0:55–1:50')).toBeInViewport({
    ratio: 1,
  });
});

test('dragging the slider to its end sets -40 °C', async ({ page }) => {
  await openPreview(page);
  const slider = page.getByTestId('temperature-slider');

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 20 } });

  await expect(page.getByRole('slider', { name: 'Outside air temperature' })).toContainText('−40 °C');
});

test('the overview scrolls to its last brand', async ({ page }) => {
  await openPreview(page, { conditions: LIGHT_SNOW });
  await page.getByRole('radio', { name: 'Snow', exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByRole('radio', { name: /Type I · Xinjiang/ }).last()).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});

test('a brand search starts at its first match', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'button', /^Brand/);
  const firstRow = page.getByRole('dialog').getByRole('radio').first();
  await firstRow.hover();
  await page.mouse.wheel(0, 300);
  await expect(firstRow).not.toBeInViewport({ ratio: 1 });

  await page.getByRole('searchbox').fill('a');

  await expect(firstRow).toBeInViewport({ ratio: 1 });
});
