import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/support/browser.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'release', testDir: 'test/release', timeout: 300_000 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
