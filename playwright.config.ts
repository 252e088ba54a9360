import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/databases.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
