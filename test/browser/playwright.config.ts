import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../../dev/tools/chromium';

export default defineConfig({
  outputDir: '../../.cache/playwright',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
  },
});
