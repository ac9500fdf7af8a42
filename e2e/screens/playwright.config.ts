import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/build.ts',
  timeout: 480_000,
});
