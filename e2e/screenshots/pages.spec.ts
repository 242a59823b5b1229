import { expect } from '@playwright/test';
import { addInvoice } from '@/tests/patient-data';
import { test } from './fixtures';
import { failRequests, overrideInvoice } from './requests';
import { phoneViewport } from './variants';

test('page viewer', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id } = await addInvoice(account);
  await app.open(`/invoice/${id}/pages`, { account });
  const image = page.getByAltText(texts.pages.pageImage.replace('{{pageNumber}}', '1'));
  await image.waitFor();
  await app.capture('viewer');

  // On a busy machine, the two clicks can be too far apart to count as a double tap.
  await expect(async () => {
    await page.mouse.dblclick(160, 380, { delay: 30 });
    await expect
      .poll(async () => (await image.boundingBox())?.width, { timeout: 2000 })
      .toBeGreaterThan(phoneViewport.width);
  }).toPass();
  await app.capture('zoomed');
});

test('a page that does not load', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id } = await addInvoice(account);
  await failRequests(page, /\/previews\//);
  await app.open(`/invoice/${id}/pages`, { account });
  await page.getByRole('button', { name: texts.common.retry }).waitFor();
  await app.capture('error');
});

test('deleted pages', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id, created_at } = await addInvoice(account);
  await overrideInvoice(page, id, { images: [], images_deleted_at: created_at });
  await app.open(`/invoice/${id}/pages`, { account });
  await page.getByText(texts.pages.deleted.title).waitFor();
  await app.capture('deleted');
});
