import { defineConfig } from '@playwright/test';

import { DEVICE_SIZES } from '../../dev/preview/previewOptions';
import { findChromium } from '../../scripts/preview/findChromium';

const HOST = '127.0.0.1';
const PORT = 5183;
const BASE_URL = `http://${HOST}:${PORT}`;

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../../build/e2e',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: BASE_URL,
    viewport: DEVICE_SIZES.phone,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      // Blocks outside requests. `page.route` would delay each of the several hundred module requests.
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`],
    },
  },
  // The development server, because React reports its warnings only in a development build.
  webServer: {
    command: `npm run dev -- --host ${HOST} --port ${PORT} --strictPort`,
    url: BASE_URL,
    cwd: '../..',
  },
});
