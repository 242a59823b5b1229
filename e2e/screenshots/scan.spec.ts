import type { Page } from '@playwright/test';
import path from 'node:path';
import { previewSettingKeys } from '@/dev/preview-settings';
import type { en } from '@/lib/i18n/locales/en';
import { test } from './fixtures';

type Texts = typeof en;

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../server/extractor/tests/fixtures');

/** `value` replaces each placeholder in `text`. */
function getButton(page: Page, text: string, value = 1) {
  return page.getByRole('button', { name: text.replace(/{{\w+}}/g, String(value)), exact: true });
}

async function capturePages(page: Page, texts: Texts, pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await getButton(page, texts.scan.shutter).click();
    await getButton(page, texts.scan.finish, pageNumber).waitFor();
  }
}

async function pickFile(
  page: Page,
  buttonText: string,
  file: Parameters<Page['setInputFiles']>[1],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonText).click();
  await (await fileChooser).setFiles(file);
}

/** Holds back the matching requests. Returns the function that releases them. */
async function holdRequests(page: Page, urlPattern: RegExp) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test.beforeEach(async ({ app, server }) => {
  await app.open('/scan', { account: await server.createAccount() });
});

test('camera', async ({ app, page, texts }) => {
  await app.capture('camera-empty');
  await capturePages(page, texts, 2);
  await app.capture('camera');
  await getButton(page, texts.scan.openPages_other, 2).click();
  await app.capture('captured-pages');
  await getButton(page, texts.scan.retake).click();
  await app.capture('retake');
  await getButton(page, texts.scan.cancelRetake).click();
  await pickFile(page, texts.scan.gallery, {
    name: 'photo.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('heic'),
  });
  await page.getByRole('alert').waitFor();
  await app.capture('unreadable-photo');
  await getButton(page, texts.common.close).click();
  await app.capture('leave');
  await app.open('/scan');
  await app.capture('interrupted');
});

test('denied permission', async ({ app, page }) => {
  await page.evaluate(
    (key) => localStorage.setItem(key, 'true'),
    previewSettingKeys.isCameraDenied,
  );
  await app.open('/scan');
  await app.capture('permission-denied');
});

test('upload and page viewer', async ({ app, context, page, texts }) => {
  await capturePages(page, texts, 1);
  await pickFile(page, texts.scan.gallery, path.join(FIXTURE_DIRECTORY, 'osteopath-120.jpg'));
  const releaseUpload = await holdRequests(page, /\/images\/2/);
  const releaseExtraction = await holdRequests(page, /\/extract$/);
  await context.setOffline(true);
  await getButton(page, texts.scan.finish, 2).click();
  await page.getByText(texts.uploads.summary.waiting.message).waitFor();
  await app.capture('upload-waiting');

  await context.setOffline(false);
  await page.getByText(texts.uploads.pageStatus.done, { exact: true }).waitFor();
  await app.capture('upload-running');
  releaseUpload();
  await page.getByText(texts.uploads.summary.extracting.title).waitFor();
  await app.capture('upload-extracting');
  releaseExtraction();

  await getButton(page, texts.pages.openPage).click({ timeout: 40_000 });
  await page.getByText(texts.pages.zoomHint).waitFor();
  await app.capture('page-viewer');
  await page.mouse.dblclick(160, 380, { delay: 30 });
  await app.capture('page-viewer-zoomed');
});

test('refused PDF', async ({ app, page, texts }) => {
  await pickFile(page, texts.scan.pdf, {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await page.getByText(texts.errors.codes.pdf_damaged).waitFor();
  await app.capture('upload-refused');
  await getButton(page, texts.uploads.discard.action).click();
  await app.capture('upload-discard');
  await app.open('/invoices');
  await app.capture('refused-row');
});
