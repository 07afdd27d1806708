import { expect } from '@playwright/test';

import { pressControl } from '../../scripts/preview/previewPage';
import { test } from './fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressControl(page, 'button', 'Skip set-up');
  await page.frameLocator('iframe').getByRole('heading', { name: 'Holdover' }).waitFor();
});

test('a desktop window shows the app at phone size', async ({ page }) => {
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('a control keeps the outcome that is chosen for its fake', async ({ page }) => {
  await page.getByLabel('Network').selectOption('offline');

  await expect(page.getByLabel('Network')).toHaveValue('offline');
});
