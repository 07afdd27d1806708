import type { Page } from '@playwright/test';

import type { OpenPreviewOptions } from '../preview/previewPage';

/** One state of the app: its stored records, and the steps that reach it from launch. */
export interface Scenario extends OpenPreviewOptions {
  name: string;
  runSteps?: (page: Page) => Promise<void>;
}
