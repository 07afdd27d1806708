import { chromium, type Browser } from '@playwright/test';

import { findChromium } from './findChromium';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;

/** Serves a production build of the preview and launches Chromium for the duration of `task`. */
export async function runWithPreview(
  task: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  const vite = await import('vite');
  // Without minification, stack traces and render counts keep the names of the components.
  await vite.build({ ...VITE_OPTIONS, build: { minify: false } });
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
  const server = await vite.preview({ ...VITE_OPTIONS, preview: { host: '127.0.0.1', port: 0 } });
  try {
    await task(browser, String(server.resolvedUrls?.local[0]));
  } finally {
    await browser.close();
    await server.close();
  }
}
