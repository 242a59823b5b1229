import { expect, type Page, type Request, type TestInfo } from '@playwright/test';
import path from 'node:path';
import { previewSettingKeys } from '@/dev/preview-settings';
import { de } from '@/lib/i18n/locales/de';
import { en } from '@/lib/i18n/locales/en';
import { PINNED_TIME, type DevServer, type TestAccount } from '@/tests/dev-server';
import { test as baseTest } from '../fixtures';
import type { Variant, VariantOptions } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
// Sheets and screens still fade in under reduced motion.
const TRANSITION_DURATION_MS = 400;
// A resize renders in steps: the event, the `onLayout` callbacks, then their state updates.
const LAYOUT_FRAME_COUNT = 4;

interface OpenOptions {
  account?: TestAccount;
  /** The app then locks. Its prompt is a dialog, which Playwright dismisses by default. */
  hasPasscode?: boolean;
  isCameraDenied?: boolean;
  isCameraUnavailable?: boolean;
}

/** The app's browser preview, laid out as on a phone. */
class AppPreview {
  private readonly pendingImageRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly server: DevServer,
    private readonly variants: Variant[],
    private readonly testInfo: TestInfo,
  ) {
    page.on('request', (request) => {
      if (request.url().includes('/previews/')) this.pendingImageRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingImageRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingImageRequests.delete(request));
  }

  /** Launches the app at `location`. Without `account`, the device keeps its earlier session. */
  async open(location: string, options: OpenOptions = {}) {
    const { account, hasPasscode, isCameraDenied, isCameraUnavailable } = options;
    const settings = {
      [previewSettingKeys.apiUrl]: this.server.url,
      [previewSettingKeys.clockOffsetMs]: Date.parse(PINNED_TIME) - Date.now(),
      ...(hasPasscode && { [previewSettingKeys.hasPasscode]: true }),
      ...(isCameraDenied && { [previewSettingKeys.isCameraDenied]: true }),
      ...(isCameraUnavailable && { [previewSettingKeys.isCameraUnavailable]: true }),
      ...(account && {
        [previewSettingKeys.signInResult]: JSON.stringify({
          token: account.token,
          profile: account.profile,
        }),
      }),
    };
    // The export's metadata file has the preview's origin but does not start the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), settings);
    await this.page.goto(location);
    await this.page.locator('#root [role]').first().waitFor({ state: 'attached' });
    await this.page.waitForLoadState('networkidle');
  }

  /** Writes screenshots/<variant>/<feature>-<name>.png. `fullHeight` includes what scrolls. */
  async capture(name: string, { fullHeight = false } = {}) {
    const fileName = `${path.basename(this.testInfo.file, '.spec.ts')}-${name}.png`;
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect.poll(() => this.pendingImageRequests.size).toBe(0);

    for (const variant of this.variants) {
      await this.applyVariant(variant);
      if (fullHeight) {
        const height = variant.viewport.height + (await this.measureScrollOverflow());
        await this.applyVariant({ ...variant, viewport: { ...variant.viewport, height } });
      }
      await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, fileName) });
    }
    await this.applyVariant(this.variants[0]!);
  }

  private async applyVariant({ colorScheme, viewport }: Variant) {
    await this.page.emulateMedia({ colorScheme });
    await this.page.setViewportSize(viewport);
    await this.page.evaluate(async (frameCount) => {
      for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    }, LAYOUT_FRAME_COUNT);
  }

  private measureScrollOverflow() {
    return this.page.evaluate(() => {
      const scrollViews = [...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'));
      const overflows = [document.documentElement, ...scrollViews].map(
        (element) => element.scrollHeight - element.clientHeight,
      );
      return Math.max(0, ...overflows);
    });
  }
}

export type Texts = typeof en;

interface Fixtures {
  app: AppPreview;
  /** The app's texts in the variant's language, for finding controls. */
  texts: Texts;
}

export const test = baseTest.extend<Fixtures & VariantOptions>({
  variants: [[], { option: true }],
  app: ({ page, server, variants }, provide, testInfo) =>
    provide(new AppPreview(page, server, variants, testInfo)),
  async page({ page }, provide) {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
  texts: ({ locale }, provide) => provide(locale?.startsWith('de') ? de : en),
});
