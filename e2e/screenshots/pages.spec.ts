import { addInvoice } from '@/tests/patient-data';
import { test } from './fixtures';
import { failRequests, overrideInvoice } from './requests';

test('page viewer', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id } = await addInvoice(account);
  await app.open(`/invoice/${id}/pages`, { account });
  await page.getByText(texts.pages.zoomHint).waitFor();
  await app.capture('viewer');
  await page.mouse.dblclick(160, 380, { delay: 30 });
  // Only the first variant shows the zoom, because switching to the next one resets it.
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
