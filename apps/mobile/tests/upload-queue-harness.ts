import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { createFakeServer } from '@/dev/fake-server';
import type { FakeRecords } from '@/dev/fake-server/records';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { createFakeServices } from '@/dev/fake-services';
import type { ScanTarget } from '@/features/upload-queue/scan';
import { ScanStore } from '@/features/upload-queue/scan-store';
import { UploadQueue } from '@/features/upload-queue/upload-queue';
import type { Schemas } from '@/lib/api/schemas';
import { openAccountDatabase } from '@/lib/database/account-database';

type Request = InternalAxiosRequestConfig;

/** Stands between the queue and the in-memory server, which `forward` reaches. */
export type Transport = (
  request: Request,
  forward: (request: Request) => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const deliverRequest: Transport = (request, forward) => forward(request);

export const dropRequest = (request: Request): Promise<never> =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const loseReply: Transport = (request, forward) =>
  forward(request).then(() => dropRequest(request));

/** Answers without reaching the server. Without `code`, the answer is a proxy's HTML page. */
export function answerWithError(status: number, code?: Schemas['ErrorCode']): Transport {
  return (config) => {
    const data = code ? buildProblemReply(status, code)[1] : '<html>';
    const response = { status, statusText: '', data, headers: {}, config };
    return Promise.reject(new AxiosError(`Status ${status}`, undefined, config, null, response));
  };
}

/** Uses `transport` for the requests whose URL contains `urlPart`, and delivers the others. */
export function applyToUrl(urlPart: string, transport: Transport): Transport {
  return (request, forward) =>
    (request.url?.includes(urlPart) ? transport : deliverRequest)(request, forward);
}

/** Returns each file that the server stored as "page: content", in the order of arrival. */
export function listStoredPages({ uploads }: FakeRecords, invoiceId?: string) {
  return uploads
    .filter((upload) => !invoiceId || upload.invoiceId === invoiceId)
    .map(({ page, bytes }) => `${page}: ${Buffer.from(bytes)}`);
}

/** Returns the content of each page that the invoice has now, or "other scan" for an unknown one. */
export function listCurrentPages({ invoices, uploads }: FakeRecords, invoiceId: string) {
  const { images } = invoices.find(({ id }) => id === invoiceId)!;
  return images.map((image) => {
    const upload = uploads.find(({ uploadId }) => uploadId === image.upload_id);
    return upload ? Buffer.from(upload.bytes).toString() : 'other scan';
  });
}

/** Moves the fake timers and lets the queue do everything that is due. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs an upload queue without screens, on SQLite and against the in-memory server. */
export async function startUploadQueue(initialTransport = deliverRequest) {
  const services = createFakeServices();
  const { records } = createFakeServer(services.httpClient);
  const forward = getAdapter(services.httpClient.defaults.adapter);
  const network = { transport: initialTransport, requests: [] as string[] };
  const apiClient = services.httpClient.create({
    adapter(request) {
      network.requests.push(`${request.method} ${request.url}`);
      return network.transport(request, forward);
    },
  });

  async function launchQueue() {
    const database = await openAccountDatabase(services, records.profile.id);
    const store = new ScanStore(database);
    const queue = new UploadQueue(store, apiClient);
    const stopQueue = queue.start();
    await store.loadScans();
    return { database, store, queue, stopQueue };
  }

  const harness = {
    ...(await launchQueue()),
    records,
    network,

    /** Queues a scan whose pages hold `contents`, and returns its id. */
    async enqueueScan(
      contents: string[],
      { id = randomUUID(), isReplacement = false }: Partial<ScanTarget> = {},
    ) {
      for (const content of contents) {
        const bytes = Uint8Array.from(Buffer.from(content));
        await harness.store.savePage({ id, isReplacement }, { contentType: 'image/jpeg', bytes });
      }
      await harness.store.enqueueScan(id);
      return id;
    },

    /** Keeps only what the database has committed. */
    async restartApp() {
      harness.stopQueue();
      await harness.database.close();
      Object.assign(harness, await launchQueue());
    },
  };
  return harness;
}
