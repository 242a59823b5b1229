import { buildInvoice } from '@/dev/fake-server/invoices';
import type { FakeRecords } from '@/dev/fake-server/records';
import {
  advanceTime,
  answerWithError,
  applyToUrl,
  deliverRequest,
  dropRequest,
  listStoredPages,
  startUploadQueue,
  type Transport,
} from '@/tests/upload-queue-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the content of each page that the invoice has now. An earlier page is "earlier". */
function listCurrentPages({ invoices, uploads }: FakeRecords) {
  return invoices[0]!.images.map((image) => {
    const upload = uploads.find(({ uploadId }) => uploadId === image.upload_id);
    return upload ? Buffer.from(upload.bytes).toString() : 'earlier';
  });
}

describe('new pages for an invoice of three pages', () => {
  async function replacePages(contents: string[], transport?: Transport) {
    const harness = await startUploadQueue(transport);
    const invoice = buildInvoice({ page_count: 3 });
    invoice.images = [1, 2, 3].map((page) => ({ ...invoice.images[0]!, page }));
    harness.records.invoices.push(invoice);
    await harness.enqueueScan(contents, { id: invoice.id, isReplacement: true });
    await advanceTime();
    return { ...harness, id: invoice.id };
  }

  test.each([2, 4])('%i pages set its page count', async (pageCount) => {
    const { records } = await replacePages(Array(pageCount).fill('page'));

    expect(records.invoices).toMatchObject([{ page_count: pageCount }]);
  });

  test('a refused file leaves the earlier pages', async () => {
    const { records } = await replacePages(
      ['pdf'],
      applyToUrl('/images', answerWithError(422, 'pdf_locked')),
    );

    expect(records.invoices).toMatchObject([{ page_count: 3 }]);
  });

  test('an interrupted upload leaves none of the earlier pages', async () => {
    const { records } = await replacePages(['one', 'two'], applyToUrl('/images/2', dropRequest));

    expect(listCurrentPages(records)).toEqual(['one']);
  });

  test('a later page names the upload of page 1', async () => {
    const transport = jest.fn(deliverRequest);

    const { records } = await replacePages(['one', 'two'], applyToUrl('/images/2', transport));

    expect(transport.mock.lastCall?.[0].params.first_upload_id).toBe(records.uploads[0]!.uploadId);
  });

  test('the upload starts over when another device has replaced page 1', async () => {
    const transport = jest
      .fn(deliverRequest)
      .mockImplementationOnce(answerWithError(409, 'pages_missing'));
    const { records } = await replacePages(['one', 'two'], applyToUrl('/images/2', transport));

    await advanceTime(2000);

    expect(listStoredPages(records)).toEqual(['1: one', '1: one', '2: two']);
  });

  test('an uploaded page that is removed after a refusal leaves the invoice', async () => {
    const { records, store, network, id } = await replacePages(
      ['one', 'two', 'three'],
      applyToUrl('/images/3', answerWithError(403, 'consent_required')),
    );
    const scan = store.findScan(id)!;
    await store.removePage(scan, scan.pages[0]!.uploadId);
    network.transport = deliverRequest;

    await store.enqueueScan(id);
    await advanceTime();

    expect(listCurrentPages(records)).toEqual(['two', 'three']);
  });

  test('the scan completes when the invoice is rejected and cannot be extracted', async () => {
    const { store } = await replacePages(
      ['page'],
      applyToUrl('/extract', answerWithError(409, 'illegal_transition')),
    );

    expect(store.getScans()).toEqual([]);
  });

  test('the pages stay on the device when the invoice was sent meanwhile', async () => {
    const { store } = await replacePages(
      ['page'],
      applyToUrl('/images', answerWithError(409, 'invoice_not_editable')),
    );

    expect(store.getScans()).toMatchObject([
      { refusal: { code: 'invoice_not_editable' }, pages: [{}] },
    ]);
  });

  test('discarding them keeps the invoice', async () => {
    const { records, store, id } = await replacePages(['page'], applyToUrl('/images', dropRequest));

    await store.discardScan(id);
    await advanceTime(2000);

    expect(records.invoices).toHaveLength(1);
  });
});
