import { defineConfig } from '@playwright/test';
import { findChromium } from '../chromium';

// One above the bundler's port, so that `npm run dev` can keep running.
const previewPort = Number(process.env.RCT_METRO_PORT ?? 8081) + 1;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/screenshots',
  reporter: 'list',
  workers: 1,
  // The first page load waits for the bundler.
  timeout: 600_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${previewPort}`,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'dark-de', use: { colorScheme: 'dark', locale: 'de-DE' } },
    { name: 'dark-en', use: { colorScheme: 'dark', locale: 'en-GB' } },
    { name: 'light-de', use: { colorScheme: 'light', locale: 'de-DE' } },
    { name: 'light-en', use: { colorScheme: 'light', locale: 'en-GB' } },
    {
      name: 'narrow-de',
      use: { colorScheme: 'dark', locale: 'de-DE', viewport: { width: 320, height: 693 } },
    },
  ],
  webServer: {
    command: `npx expo start --no-dev --localhost --port ${previewPort}`,
    cwd: '../../apps/mobile/dev',
    port: previewPort,
    // CI turns off the bundler's file watcher and prompts.
    env: { CI: '1' },
    timeout: 120_000,
  },
});
