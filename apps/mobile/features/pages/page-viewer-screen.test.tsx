import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServer } from '@/dev/fake-server';
import { buildInvoice } from '@/dev/fake-server/invoices';
import { addUploadRoutes, PREVIEW_URL_PATTERN } from '@/dev/fake-server/uploads';
import { openAccountDatabase } from '@/lib/database/account-database';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';

const threePagePdf = {
  page: 1,
  upload_id: 'upload',
  content_type: 'application/pdf',
  size_bytes: 1000,
  preview_count: 3,
};
const invoice = buildInvoice({ status: 'review', images: [threePagePdf] });

function renderInvoiceScreen(path: string, prepare?: (context: { server: FakeServer }) => unknown) {
  return renderScreen(`/invoice/${invoice.id}/${path}`, {
    records: { invoices: [invoice] },
    prepare,
  });
}

async function findPageContent(pageNumber: number) {
  const image = await screen.findByLabelText(`Picture of page ${pageNumber}`);
  return atob(image.props.source[0].uri.replace('data:image/jpeg;base64,', ''));
}

test('opens at the requested page of a PDF', async () => {
  await renderInvoiceScreen('pages?page=3');

  expect(await screen.findByRole('heading', { name: 'Page 3 of 3' })).toBeOnTheScreen();
  expect(await findPageContent(3)).toBe('preview 3');
});

test('a button turns to the next page', async () => {
  await renderInvoiceScreen('pages');

  await pressButton('Next page');

  expect(await screen.findByRole('heading', { name: 'Page 2 of 3' })).toBeOnTheScreen();
});

test('a thumbnail opens the viewer', async () => {
  await renderInvoiceScreen('review');

  await pressButton('Enlarge page 1');

  expect(await findPageContent(1)).toBe('preview 1');
});

test.each([
  ['review', 'thumbnail'],
  ['pages', 'full'],
])('the %s screen downloads pages in the size %s', async (path, size) => {
  const { server } = await renderInvoiceScreen(path);

  const findDownload = () =>
    server.mock.history.get.find(({ url }) => url?.endsWith('/previews/1'));

  await waitFor(() => expect(findDownload()?.params).toEqual({ size }));
});

test("a page bypasses expo-image's disk cache", async () => {
  await renderInvoiceScreen('pages');

  expect(await screen.findByLabelText('Picture of page 1')).toHaveProp('cachePolicy', 'none');
});

test('a page is not written to the offline cache', async () => {
  const { server, services } = await renderInvoiceScreen('pages');
  await findPageContent(1);

  await screen.unmountAsync();

  const database = await openAccountDatabase(services, server.records.profile.id);
  const cache = JSON.stringify(await database.getAll('SELECT value FROM query_cache'));
  expect(cache).toContain(invoice.reference);
  expect(cache).not.toContain('data:image');
});

test('a page that failed to load can be loaded again', async () => {
  const { server } = await renderInvoiceScreen('pages', (context) =>
    context.server.mock.onGet(PREVIEW_URL_PATTERN).reply(500),
  );
  await screen.findByText('That didn’t load');
  addUploadRoutes(server);

  await pressButton('Try again');

  expect(await findPageContent(1)).toBe('preview 1');
});

test('says that the pages were deleted after the reimbursement', async () => {
  const paidInvoice = buildInvoice({ images: [], images_deleted_at: '2026-03-01T09:00:00Z' });

  await renderScreen(`/invoice/${paidInvoice.id}/pages`, { records: { invoices: [paidInvoice] } });

  expect(await screen.findByText('Deleted after reimbursement')).toBeOnTheScreen();
});
