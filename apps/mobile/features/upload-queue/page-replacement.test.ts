import { buildInvoice } from '@/dev/fake-server/invoices';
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

describe('new pages for an invoice of three pages', () => {
  async function replacePages(contents: string[], transport?: Transport) {
    const harness = await startUploadQueue(transport);
    const invoice = buildInvoice({ page_count: 3 });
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

  test('a valid PDF is sent again after the other pages were dropped', async () => {
    const transport = jest
      .fn(deliverRequest)
      .mockImplementationOnce(answerWithError(422, 'pdf_with_other_pages'));

    const { records } = await replacePages(['pdf'], applyToUrl('/images', transport));

    expect(records.invoices).toMatchObject([{ page_count: 1 }]);
    expect(listStoredPages(records)).toEqual(['1: pdf']);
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
