import { defineConfig } from '@playwright/test';

import { chromiumPath, PAGE_URL, SERVE_COMMAND } from './tests/helpers/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PAGE_URL,
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    viewport: { width: 1320, height: 860 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: SERVE_COMMAND,
    url: PAGE_URL,
    cwd: __dirname,
    reuseExistingServer: process.env.TEST_PORT !== undefined,
    timeout: 300_000,
  },
});
