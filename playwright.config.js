import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium.js';

const TOUR = 'every-screen.spec.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-web.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A journey often waits, so it takes three to keep two cores busy.
  workers: 3,
  // The longest test starts first.
  projects: [
    { name: 'tour', testMatch: TOUR },
    { name: 'journeys', testIgnore: TOUR },
  ],
  // Node runs every file as it is, so Babel need not read them.
  build: { external: ['**/*.js'] },
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Bucharest',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
