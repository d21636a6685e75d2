import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
  // A service worker would hide requests from `page.route`.
  use: { serviceWorkers: 'block', timezoneId: 'Europe/London' },
});
