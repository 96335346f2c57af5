import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, actionTimeout: 15_000, launchOptions: launchOptions() },
});
