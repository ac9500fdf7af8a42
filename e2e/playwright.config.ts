import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '../dev/testing/chromium';

export default defineConfig({
  testDir: 'specs',
  outputDir: '../test-results',
  globalSetup: './support/build.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
