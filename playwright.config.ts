import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './tests/browser/support/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  globalSetup: './tests/browser/support/bundleServer.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    // A service worker hides requests from `page.route`. The offline tests turn it on.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
