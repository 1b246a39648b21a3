const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Far from the stores' default zone, so a figure that depends on the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 1280, height: 800 },
  },
});
