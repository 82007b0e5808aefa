import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.ts',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 1280, height: 800},
    // Differs from every location's zone, so that any use of the device's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
