import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/browser.ts';

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT ?? '../test-results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: launchOptions() },
});
