import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  // Each worker has a browser, a server and a database of its own.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  // These only bound a failure, and leave room for a busy machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    contextOptions: { reducedMotion: 'reduce' },
    // Each new device would download the whole Quran. The offline journeys allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
