import { expect, test as baseTest } from '@playwright/test';

/** Fails a test that logs a console error, throws, or sends a request outside the preview server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Outside request: ${request.url()}`);
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
