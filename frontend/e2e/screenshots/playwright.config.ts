import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  use: { deviceScaleFactor: 2 },
  testMatch: 'capture.ts',
  outputDir: '../../test-results/screenshots',
});
