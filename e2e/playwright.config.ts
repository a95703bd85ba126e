import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 150_000,
  expect: { timeout: 15_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 1280, height: 800 },
    // Requests that pass through a service worker cannot be intercepted. The offline tests turn it back on.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.PORTAL_CHROMIUM || undefined,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
