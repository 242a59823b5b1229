import { test } from './fixtures';
import { capturePages, getButton, pickFile } from './scan-actions';

test('camera', async ({ app, page, server, texts }) => {
  await app.open('/scan', { account: await server.createAccount() });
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

test('a scan with five pages', async ({ app, page, server, texts }) => {
  await app.open('/scan', { account: await server.createAccount() });
  await capturePages(page, texts, 5);
  await app.capture('full');
  await getButton(page, texts.scan.pdf).click();
  await page.getByText(texts.scan.failures.pdfWithPhotos).waitFor();
  await app.capture('pdf-with-photos');

  await app.open('/settings');
  await getButton(page, texts.settings.signOut.action).click();
  await getButton(page, texts.settings.signOut.confirmWithLoss).waitFor();
  await app.capture('sign-out-warning');
});

test('denied permission', async ({ app, page, server, texts }) => {
  await app.open('/scan', { account: await server.createAccount(), isCameraDenied: true });
  await page.getByText(texts.scan.permissionDenied.title).waitFor();
  await app.capture('permission-denied');
});

test('camera failure', async ({ app, page, server, texts }) => {
  await app.open('/scan', { account: await server.createAccount(), isCameraUnavailable: true });
  await page.getByText(texts.scan.cameraFailed.title).waitFor();
  await app.capture('camera-failure');
});
