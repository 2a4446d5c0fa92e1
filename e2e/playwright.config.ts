import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/node/support/paths.ts';
import { findChromiumPath } from './support/chromium.ts';
import { findAfternoonTimeZone } from './support/timeZone.ts';

// Workers load this file again and inherit the variable, so the whole run has one zone.
process.env.E2E_TIME_ZONE ??= findAfternoonTimeZone(new Date());
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig({
  testDir: __dirname,
  testMatch: ['*.spec.ts', '*.screens.ts'],
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: path.join(__dirname, 'support/globalSetup.ts'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.E2E_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
});
