import type { ViewportSize } from '@playwright/test';

/** One appearance of a captured state. All variants of a language share one scenario run. */
export interface Variant {
  /** The directory under screenshots/. */
  name: string;
  colorScheme: 'dark' | 'light';
  viewport: ViewportSize;
}

export interface VariantOptions {
  variants: Variant[];
}

export const phoneViewport = { width: 390, height: 844 };
const narrowViewport = { width: 320, height: 693 };

export const germanVariants: Variant[] = [
  { name: 'dark-de', colorScheme: 'dark', viewport: phoneViewport },
  { name: 'light-de', colorScheme: 'light', viewport: phoneViewport },
  { name: 'narrow-de', colorScheme: 'dark', viewport: narrowViewport },
];

export const englishVariants: Variant[] = [
  { name: 'dark-en', colorScheme: 'dark', viewport: phoneViewport },
  { name: 'light-en', colorScheme: 'light', viewport: phoneViewport },
  { name: 'narrow-en', colorScheme: 'light', viewport: narrowViewport },
];

export const desktopVariants: Variant[] = [
  { name: 'desktop-de', colorScheme: 'light', viewport: { width: 1280, height: 800 } },
];
