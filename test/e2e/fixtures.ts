import { expect, test as baseTest } from '@playwright/test';

/** Fails a test that logs a console error, throws, or sends a request outside the preview server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
