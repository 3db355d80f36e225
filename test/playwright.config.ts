import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@/dev/chromium';

export default defineConfig({
  testDir: 'browser',
  globalSetup: require.resolve('./browser/support/serveApp.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jerusalem',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
