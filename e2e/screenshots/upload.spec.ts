import { addContract } from '@/tests/patient-data';
import { test } from './fixtures';
import { failRequests, holdRequests } from './requests';
import { capturePages, getButton, PDF_PATH, PHOTO_PATH, pickFile } from './scan-actions';

const UPLOAD_URL_PATTERN = /\/images\//;
const EXTRACTION_URL_PATTERN = /\/extract$/;
// Twice the server's deadline for an extraction.
const EXTRACTION_TIMEOUT_MS = 40_000;

test.beforeEach(async ({ app, server }) => {
  const account = await server.createAccount();
  await addContract(account);
  await app.open('/scan', { account });
});

test('photos', async ({ app, context, page, texts }) => {
  await capturePages(page, texts, 1);
  await pickFile(page, texts.scan.gallery, PHOTO_PATH);
  const releaseUpload = await holdRequests(page, /\/images\/2/);
  const releaseExtraction = await holdRequests(page, EXTRACTION_URL_PATTERN);
  await context.setOffline(true);
  await getButton(page, texts.scan.finish, 2).click();
  await page.getByText(texts.uploads.summary.waiting.message).waitFor();
  await app.capture('waiting');

  await context.setOffline(false);
  await page.getByText(texts.uploads.pageStatus.done, { exact: true }).waitFor();
  await app.capture('running');
  releaseUpload();
  await page.getByText(texts.uploads.summary.extracting.title).waitFor();
  await app.capture('extracting');

  await getButton(page, texts.uploads.reviewLater).click();
  await app.capture('home-row');
  releaseExtraction();
  await page.getByText(texts.uploads.completed.message).waitFor({ timeout: EXTRACTION_TIMEOUT_MS });
  await app.capture('completed');
});

test('a PDF', async ({ app, page, texts }) => {
  const releaseExtraction = await holdRequests(page, EXTRACTION_URL_PATTERN);
  await pickFile(page, texts.scan.pdf, PDF_PATH);
  await page.getByText(texts.uploads.summary.extracting.title).waitFor();
  await app.capture('pdf-extracting');

  const preview = page.waitForResponse(/\/previews\//, { timeout: EXTRACTION_TIMEOUT_MS });
  releaseExtraction();
  await preview;
  await app.capture('pdf-review');

  await getButton(page, texts.pages.openPage).click();
  await page.getByAltText(texts.pages.pageImage.replace('{{pageNumber}}', '1')).waitFor();
  await app.capture('pdf-viewer');
});

test('a damaged PDF', async ({ app, page, texts }) => {
  await pickFile(page, texts.scan.pdf, {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await page.getByText(texts.errors.codes.pdf_damaged).waitFor();
  await app.capture('refused-damaged-pdf');
  await getButton(page, texts.uploads.discard.action).click();
  await app.capture('discard');
  await app.open('/invoices');
  await app.capture('refused-row');
});

for (const [name, code] of [
  ['locked', 'pdf_locked'],
  ['six-page', 'pdf_too_many_pages'],
] as const) {
  test(`a ${name} PDF`, async ({ app, page, texts }) => {
    await failRequests(page, UPLOAD_URL_PATTERN, 422, code);
    await pickFile(page, texts.scan.pdf, PDF_PATH);
    await page.getByText(texts.errors.codes[code]).waitFor();
    await app.capture(`refused-${name}-pdf`);
  });
}

test('a HEIF photo', async ({ app, page, texts }) => {
  await failRequests(page, UPLOAD_URL_PATTERN, 415, 'heif_not_supported');
  await capturePages(page, texts, 1);
  await getButton(page, texts.scan.finish).click();
  await page.getByText(texts.errors.codes.heif_not_supported).waitFor();
  await app.capture('refused-heif');
});

test('pages that another phone replaced', async ({ app, page, texts }) => {
  await failRequests(page, UPLOAD_URL_PATTERN, 422, 'pages_missing');
  await capturePages(page, texts, 1);
  await getButton(page, texts.scan.finish).click();
  await page.getByText(texts.uploads.pagesReplaced).waitFor();
  await app.capture('refused-pages-replaced');
});
