import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium.js';

export default defineConfig({
  globalSetup: '../server/test/support/createTemplateDatabase.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A phone's HTTP client has no same-origin policy, so the production server sends no CORS headers.
      args: ['--disable-web-security', '--disable-quic'],
    },
  },
  projects: [
    { name: 'app', testIgnore: ['interop/**', 'screenshots/**', 'bench/**'] },
    { name: 'interop', testDir: 'interop' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', timeout: 600_000, workers: 1 },
  ],
});
