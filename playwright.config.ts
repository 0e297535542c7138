import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './e2e/support/chromium';
import { PHONE } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/chromium.ts',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    actionTimeout: 15_000,
    // Far from India, so that a date read in the device's own zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumOnPath() },
  },
});
