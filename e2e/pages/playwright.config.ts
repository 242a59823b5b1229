import { defineConfig } from '@playwright/test';
import { findChromium } from '../chromium';

export default defineConfig({
  outputDir: '../../test-results/pages',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: { executablePath: findChromium() }, locale: 'de-DE' },
});
