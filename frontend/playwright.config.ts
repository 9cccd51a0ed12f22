import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/support/chromium';
import { PREVIEW_URL } from './e2e/support/preview';

// A test ends before optimized code repays its compilation, which takes a tenth of the CPU time.
const NO_OPTIMIZER_ARGUMENT = '--js-flags=--max-lazy --no-opt --no-maglev --liftoff-only';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    screenshot: 'only-on-failure',
    launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, NO_OPTIMIZER_ARGUMENT] },
  },
});
