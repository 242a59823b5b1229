import { randomUUID } from 'node:crypto';
import { buildInvoice } from '@/dev/fake-server/invoices';
import {
  advanceTime,
  answerWithError,
  applyToUrl,
  deliverRequest,
  dropRequest,
  listCurrentPages,
  startUploadQueue,
  type Transport,
} from '@/tests/upload-queue-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
    const { records, id } = await replacePages(
      ['one', 'two'],
      applyToUrl('/images/2', dropRequest),
    );

    expect(listCurrentPages(records, id)).toEqual(['one']);
  });

  test('a later page names the upload of page 1', async () => {
    const transport = jest.fn(deliverRequest);

    const { records } = await replacePages(['one', 'two'], applyToUrl('/images/2', transport));

    expect(transport.mock.lastCall?.[0].params.first_upload_id).toBe(records.uploads[0]!.uploadId);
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

    expect(listCurrentPages(records, id)).toEqual(['two', 'three']);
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

describe.each([
  ['before page 2', '/images/2', deliverRequest],
  ['after the last page', '/extract', deliverRequest],
  [
    'after the last page of a rejected invoice',
    '/extract',
    applyToUrl('/extract', answerWithError(409, 'illegal_transition')),
  ],
])('another device replaces the pages %s', (_name, interruptedUrl, transport) => {
  async function resumeAfterReplacement() {
    const harness = await startUploadQueue(applyToUrl(interruptedUrl, dropRequest));
    const id = await harness.enqueueScan(['one', 'two']);
    await advanceTime();
    const invoice = harness.records.invoices[0]!;
    invoice.images = [1, 2].map((page) => ({
      ...invoice.images[0]!,
      page,
      upload_id: randomUUID(),
    }));
    harness.network.transport = transport;
    await advanceTime(60_000);
    return { ...harness, id };
  }

  test("the invoice keeps the other device's pages", async () => {
    const { records, id } = await resumeAfterReplacement();

    expect(listCurrentPages(records, id)).toEqual(['other scan', 'other scan']);
  });

  test('the scan stays on this device as refused', async () => {
    const { store } = await resumeAfterReplacement();

    expect(store.getScans()).toMatchObject([
      { refusal: { code: 'pages_missing', uploadId: null }, pages: [{}, {}] },
    ]);
  });

  test("queueing the scan again replaces the other device's pages", async () => {
    const { records, store, id } = await resumeAfterReplacement();

    await store.enqueueScan(id);
    await advanceTime();

    expect(listCurrentPages(records, id)).toEqual(['one', 'two']);
  });
});
