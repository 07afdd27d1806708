import { defineConfig } from '@playwright/test';

import { DEVICE_SIZES } from '../../dev/preview/previewOptions';
import { findChromium } from '../../scripts/preview/findChromium';

const PORT = 5183;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../../build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: DEVICE_SIZES.phone,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  // The development server, because React reports its warnings only in a development build.
  webServer: {
    command: `npm run dev -- --host 127.0.0.1 --port ${PORT} --strictPort`,
    url: BASE_URL,
    cwd: '../..',
  },
});
