import {
  advanceTime,
  answerWithError,
  applyToUrl,
  deliverRequest,
  dropRequest,
  listStoredPages,
  loseReply,
  startUploadQueue,
  type Transport,
} from '@/tests/upload-queue-harness';
import { countUnsentScans } from './scan-queries';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns once the first attempt for a scan of two pages has ended. */
async function attemptUpload(transport?: Transport) {
  const harness = await startUploadQueue(transport);
  const id = await harness.enqueueScan(['first', 'second']);
  await advanceTime();
  return Object.assign(harness, { id });
}

describe('with a connection', () => {
  test('uploads the pages in order and then extracts', async () => {
    const { records } = await attemptUpload();

    expect(listStoredPages(records)).toEqual(['1: first', '2: second']);
    expect(records.invoices).toMatchObject([{ page_count: 2, status: 'review' }]);
  });

  test('deletes the local pages once the server has them', async () => {
    const { database } = await attemptUpload();

    expect(await database.getAll('SELECT upload_id FROM scan_pages')).toEqual([]);
  });

  test('reports the progress of the page that is being sent', async () => {
    const { queue, id } = await attemptUpload(
      applyToUrl('/images/2', (request) => {
        request.onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
        return new Promise(() => undefined);
      }),
    );

    expect(queue.getProgress()[id]).toEqual({ step: 'uploading', pageNumber: 2, fraction: 0.4 });
  });
});

describe('retries', () => {
  test('the delay starts at 2 s and doubles up to 5 min', async () => {
    const attemptTimes: number[] = [];
    await attemptUpload((request) => {
      attemptTimes.push(Date.now());
      return dropRequest(request);
    });

    await advanceTime(HOUR_MS);

    const delays = attemptTimes.slice(1, 11).map((time, index) => time - attemptTimes[index]!);
    expect(delays.map((delayMs) => delayMs / 1000)).toEqual([
      2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
    ]);
  });

  test('a retry skips the pages that the server has confirmed', async () => {
    const { network, id } = await attemptUpload(applyToUrl('/images/2', dropRequest));

    await advanceTime(HOUR_MS);

    expect(network.requests.filter((request) => request.endsWith(`${id}/images/1`))).toHaveLength(
      1,
    );
  });

  test('a confirmed page is sent again if the server no longer has it', async () => {
    const { network, records } = await attemptUpload(applyToUrl('/images/2', dropRequest));
    Object.assign(records, { invoices: [], uploads: [] });

    network.transport = deliverRequest;
    await advanceTime(2000);

    expect(listStoredPages(records)).toEqual(['1: first', '2: second']);
  });

  test.each(['/invoices', '/images/1', '/extract'])(
    'a lost reply from %s gives one invoice and one copy of each page',
    async (urlPart) => {
      const { network, records, store } = await attemptUpload(applyToUrl(urlPart, loseReply));

      network.transport = deliverRequest;
      await advanceTime(2000);

      expect(records.invoices).toHaveLength(1);
      expect(listStoredPages(records)).toEqual(['1: first', '2: second']);
      expect(store.getScans()).toEqual([]);
    },
  );

  test.each([{ size_bytes: 0 }, { sha256: '0'.repeat(64) }])(
    'a page stays on the device while the receipt says %j',
    async (mismatch) => {
      const { store, id } = await attemptUpload(
        applyToUrl('/images/2', async (request, forward) => {
          const response = await forward(request);
          return { ...response, data: { ...response.data, ...mismatch } };
        }),
      );

      await advanceTime(HOUR_MS);

      expect(store.findScan(id)?.pages).toMatchObject([
        { isUploaded: true },
        { isUploaded: false },
      ]);
    },
  );

  test.each([
    [400, 'upload_incomplete'],
    [401, 'unauthenticated'],
    [409, 'extraction_in_progress'],
    [503, 'service_unavailable'],
  ] as const)('a %i %s is retried', async (status, code) => {
    const { network, records } = await attemptUpload(answerWithError(status, code));

    network.transport = deliverRequest;
    await advanceTime(2000);

    expect(listStoredPages(records)).toHaveLength(2);
  });

  test('a server that is reachable again ends the backoff', async () => {
    const { network, queue, records } = await attemptUpload(dropRequest);

    network.transport = deliverRequest;
    queue.retryOfflineScans();
    await advanceTime();

    expect(listStoredPages(records)).toHaveLength(2);
  });

  test('a reachable server does not end the backoff of a failing upload', async () => {
    const { network, queue, records } = await attemptUpload(applyToUrl('/images', dropRequest));

    network.transport = deliverRequest;
    queue.retryOfflineScans();
    await advanceTime();

    expect(listStoredPages(records)).toEqual([]);
  });
});

describe('refusals', () => {
  test.each([
    [413, 'file_too_large', 'file_too_large'],
    [413, undefined, 'file_too_large'],
    [415, 'heif_not_supported', 'heif_not_supported'],
    [422, 'image_undecodable', 'image_undecodable'],
  ] as const)(
    'a %i with code %s records its page and reason',
    async (status, code, expectedCode) => {
      const { store, id } = await attemptUpload(
        applyToUrl('/images/2', answerWithError(status, code)),
      );

      const { pages, refusal } = store.findScan(id)!;
      expect(refusal).toEqual({ code: expectedCode, uploadId: pages[1]!.uploadId });
    },
  );

  test('a refused scan is not retried, even after a restart', async () => {
    const harness = await attemptUpload(applyToUrl('/images', answerWithError(422, 'file_empty')));
    harness.network.requests = [];

    await harness.restartApp();
    await advanceTime(HOUR_MS);

    expect(harness.network.requests).toEqual([]);
  });

  test.each<[string, Transport]>([
    ['refused', answerWithError(422, 'image_undecodable')],
    ['failing', answerWithError(500, 'internal_error')],
    ['stalled', () => new Promise(() => undefined)],
  ])('a %s scan blocks no other', async (_, transport) => {
    const { enqueueScan, records } = await startUploadQueue(applyToUrl('bad-scan/', transport));
    await enqueueScan(['bad'], { id: 'bad-scan' });

    await enqueueScan(['first']);
    await enqueueScan(['second']);
    await advanceTime();

    expect(listStoredPages(records)).toEqual(['1: first', '1: second']);
  });
});

describe('discarding', () => {
  test('deletes the draft on the server once it is reachable', async () => {
    const { network, records, store, id } = await attemptUpload(applyToUrl('/images', dropRequest));
    network.transport = dropRequest;
    await store.discardScan(id);
    await advanceTime(HOUR_MS);

    network.transport = deliverRequest;
    await advanceTime(HOUR_MS);

    expect(records.invoices).toEqual([]);
    expect(store.getScans()).toEqual([]);
  });

  test('stops an upload that is running', async () => {
    const { enqueueScan, network, store } = await startUploadQueue();
    network.transport = applyToUrl('/images/1', async (request, forward) => {
      await store.discardScan('scan');
      return forward(request);
    });

    await enqueueScan(['first', 'second'], { id: 'scan' });
    await advanceTime();

    expect(network.requests.slice(1)).toEqual([
      'put /invoices/scan/images/1',
      'delete /invoices/scan',
    ]);
  });

  test('a discarded scan no longer counts as unsent', async () => {
    const { database, enqueueScan, store, id } = await attemptUpload(dropRequest);
    await enqueueScan(['other']);

    await store.discardScan(id);

    expect(await countUnsentScans(database)).toBe(1);
  });
});
