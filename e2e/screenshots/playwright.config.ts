import { defineConfig } from '@playwright/test';
import { findChromium } from '../chromium';
import {
  desktopVariants,
  englishVariants,
  germanVariants,
  phoneViewport,
  type VariantOptions,
} from './variants';

// One above the bundler's port, so that `npm run dev` can keep running.
const previewPort = Number(process.env.RCT_METRO_PORT ?? 8081) + 1;

const BACK_OFFICE_SPEC = 'back-office.spec.ts';

const phone = {
  viewport: phoneViewport,
  deviceScaleFactor: 1.5,
  isMobile: true,
  hasTouch: true,
  colorScheme: 'dark',
} as const;

export default defineConfig<VariantOptions>({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/screenshots',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${previewPort}`,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'de',
      testIgnore: BACK_OFFICE_SPEC,
      use: { ...phone, locale: 'de-DE', variants: germanVariants },
    },
    {
      name: 'en',
      testIgnore: BACK_OFFICE_SPEC,
      use: { ...phone, locale: 'en-GB', variants: englishVariants },
    },
    {
      name: 'back-office',
      testMatch: BACK_OFFICE_SPEC,
      use: { locale: 'de-DE', variants: desktopVariants },
    },
  ],
  webServer: {
    command: `npm run preview -- --port ${previewPort}`,
    cwd: '../..',
    port: previewPort,
    // A running `npm run preview` saves the export while only scenarios change.
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
