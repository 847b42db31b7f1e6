import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS } from './test/support/browser/chromium-args.ts';
import { findChromium } from './test/support/browser/find-chromium.ts';
import { PHONE_VIEWPORT } from './test/support/browser/phone.ts';
import { WORKER_COUNT } from './test/support/worker-count.js';

// The server runs in the test's process, and shares the browser's time zone.
process.env.TZ = 'UTC';

export default defineConfig({
  globalSetup: './test/support/browser/global-setup.ts',
  workers: WORKER_COUNT,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
});
