import './test/support/testPorts';
import { defineConfig } from '@playwright/test';
import { getLocalUrl } from './dev/environment';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  outputDir: '.output/playwright',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: getLocalUrl('app'),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'screens', testDir: 'test/screens' },
    {
      name: 'screens-320',
      testDir: 'test/screens',
      testMatch: 'app.spec.ts',
      use: { viewport: { width: 320, height: 640 } },
    },
    { name: 'screens-large-text', testDir: 'test/screens', testMatch: 'app.spec.ts' },
    { name: 'journeys', testDir: 'test/journeys' },
  ],
});
