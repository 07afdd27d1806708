import type { Page } from '@playwright/test';

import { pressControl } from '../../scripts/preview/previewPage';

export function getResultCard(page: Page) {
  return page.getByRole('region', { name: 'Result' });
}

export async function typeTemperature(page: Page, text: string) {
  await pressControl(page, 'slider', 'Outside air temperature');
  await page.keyboard.type(`${text}\n`);
}

export async function startTimer(page: Page) {
  await pressControl(page, 'button', 'Start timer');
  await pressControl(page, 'button', /^Now,/);
}
