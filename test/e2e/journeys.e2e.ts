import { expect, type Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { advanceClock, openPreview, pressControl } from '../../scripts/preview/previewPage';
import { MINUTE_MS } from '../../src/services/clock/Clock';
import { test } from './fixtures';
import { getResultCard, startTimer, typeTemperature } from './pageActions';

async function enterLightSnow(page: Page) {
  await typeTemperature(page, '-3');
  await pressControl(page, 'radio', 'Snow');
  await pressControl(page, 'radio', 'Night');
  await pressControl(page, 'radio', /^Light,/);
}

async function emailReport(page: Page) {
  await pressControl(page, 'button', 'E-mail ops');
  return page.evaluate(() => window.fakeServices.mail.composedMessages[0]);
}

test('a captain goes from first launch to an expired timer and its report', async ({ page }) => {
  const timerRing = page.getByRole('timer');

  await test.step('set up the aircraft', async () => {
    await openPreview(page, { textsByKey: {}, switches: { alertPermission: 'grantedOnRequest' } });
    await pressControl(page, 'button', 'Accept and continue');
    await page.getByLabel('Aircraft name').fill('A320');
    for (const name of [/^≥\s115\skt/, /^Aluminium/, /^Flaps\sup/]) await pressControl(page, 'radio', name);
    await pressControl(page, 'button', 'Save aircraft');
  });

  await test.step('subscribe to read the holdover time', async () => {
    await enterLightSnow(page);
    await pressControl(page, 'radio', 'Type IV');
    await expect(getResultCard(page)).not.toContainText(/\d:\d\d/);
    await pressControl(page, 'button', 'Subscribe');
    await pressControl(page, 'button', /^Subscribe for/);
    await expect(getResultCard(page)).toContainText('0:55–1:50');
  });

  await test.step('start the timer', async () => {
    await startTimer(page);
    await advanceClock(page, 10 * MINUTE_MS);
    await expect(timerRing).toContainText('45:00');
  });

  await test.step('enter heavier snow', async () => {
    await pressControl(page, 'button', 'Weather changed');
    await pressControl(page, 'radio', /^Moderate/);
    await pressControl(page, 'button', 'Confirm weather');
    await expect(timerRing).toContainText('15:00');
  });

  await test.step('receive both warnings and the expiry', async () => {
    await advanceClock(page, 16 * MINUTE_MS);
    await expect(timerRing).toContainText('HOT EXPIRED');
    await expect(page.getByText(/^Do a contamination check/)).toBeVisible();
    const deliveredAlerts = await page.evaluate(() => window.fakeServices.alerts.deliveredAlerts);
    expect(deliveredAlerts.map(({ level }) => level)).toEqual(['initial', 'last', 'expiry']);
  });

  await test.step('e-mail the report', async () => {
    await pressControl(page, 'button', /^Report details/);
    await page.getByLabel('Flight number', { exact: true }).fill('WCK401');
    await pressControl(page, 'button', 'Done');
    const { body } = await emailReport(page);
    expect(body).toContain('Flight number: WCK401');
    expect(body).toContain('Minimum end: 9 Jan 05:37 UTC');
    expect(body).toContain('Status: Expired');
    expect(body).toContain('Intensity: Moderate');
  });
});

test('a de-icing operator goes from a required time to a fluid and its application guideline', async ({
  page,
}) => {
  await test.step('enter the weather and the required time', async () => {
    await openPreview(page);
    await enterLightSnow(page);
    await page.getByLabel('Need at least').fill('100');
    await expect(page.getByText(/^\d+ brands give at least 100\smin/)).toBeVisible();
  });

  await test.step('choose a fluid that lasts long enough', async () => {
    const fluidRow = page.getByRole('radio', { name: /^Safewing MP IV LAUNCH, 100\/0.*enough$/ });
    await page.getByLabel('Need at least').hover();
    // The list mounts a row only when it nears the viewport.
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(fluidRow).toBeAttached({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await fluidRow.click();
    await expect(getResultCard(page)).toContainText('1:45–2:50');
  });

  await test.step('open its application guideline', async () => {
    await pressControl(page, 'tab', 'Reference');
    await page.getByRole('searchbox').fill('Safewing MP IV LAUNCH');
    await pressControl(page, 'button', /LAUNCH, Type IV/);
    await pressControl(page, 'button', /^How to apply it/);
    await expect(page.getByRole('radio', { name: 'Type IV', exact: true })).toBeChecked();
    await pressControl(page, 'button', /^Two-step, below 0 to −3/);
    await expect(page.getByText('FAA Table 64, p. 90')).toBeVisible();
    await expect(page.getByLabel('Fluid/water: 100/0, 75/25, 50/50')).toBeVisible();
  });
});

test('an administrator sets the operator rules that the crew then works with', async ({ page }) => {
  await test.step('set the operator rules', async () => {
    await openPreview(page, { conditions: LIGHT_SNOW, switches: { updateFile: 'newer' } });
    await pressControl(page, 'tab', 'Settings');
    await pressControl(page, 'button', /^Operator rules,/);
    await pressControl(page, 'radio', 'EASA');
    await pressControl(page, 'switch', 'Degree-specific times');
    await pressControl(page, 'button', /^Warning lead times/);
    await page.getByRole('textbox', { name: 'Initial warning' }).fill('10');
    await page.getByRole('textbox', { name: 'Last warning' }).fill('3');
    await pressControl(page, 'button', 'Save');
    await pressControl(page, 'button', /^Ops e-mail/);
    await page.getByLabel('E-mail address').fill('ops@example.com');
    await pressControl(page, 'button', 'Save');
  });

  await test.step('install newer guidelines', async () => {
    await pressControl(page, 'button', 'Back');
    await pressControl(page, 'button', /^Guidelines,/);
    await pressControl(page, 'button', 'Check for update');
    await expect(page.getByText('Revision 1.0', { exact: true })).toHaveCount(2);
  });

  await test.step('the calculator follows the rules after a restart', async () => {
    await page.reload();
    await expect(page.getByRole('radio', { name: 'EASA' })).toBeChecked();
    await expect(getResultCard(page)).toContainText('Degree-specific');
  });

  await test.step('the alerts follow the lead times', async () => {
    await startTimer(page);
    await page.waitForFunction(() => window.fakeServices.alerts.pendingAlerts.length === 3);
    const [initial, last, expiry] = await page.evaluate(() => window.fakeServices.alerts.pendingAlerts);
    expect([initial, last].map(({ fireAt }) => (expiry.fireAt - fireAt) / MINUTE_MS)).toEqual([10, 3]);
  });

  await test.step('the report goes to operations', async () => {
    const { recipient, body } = await emailReport(page);
    expect(recipient).toBe('ops@example.com');
    expect(body).toContain('Version: Revision 1.0');
  });
});
