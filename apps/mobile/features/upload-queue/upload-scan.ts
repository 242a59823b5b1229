import type { AxiosInstance } from 'axios';
import type { operations } from '@/lib/api/generated';
import { getProblem } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import { PagesReplacedError } from './refusals';
import type { Scan, ScanPage } from './scan';
import type { ScanStore } from './scan-store';

type Invoice = Schemas['Invoice'];
type UploadParameters = operations['upload_page']['parameters']['query'];

export type UploadProgress =
  | { step: 'connecting' }
  | { step: 'uploading'; pageNumber: number; fraction: number }
  | { step: 'extracting' };

export interface UploadContext {
  apiClient: AxiosInstance;
  store: ScanStore;
  scan: Scan;
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

const BASE_UPLOAD_TIMEOUT_MS = 30_000;
// 64 kbit/s, the speed of a mobile plan whose data volume is used up.
const MIN_UPLOAD_BYTES_PER_MS = 8;

/** Returns the invoice once it has all pages. Every request may be repeated after a lost reply. */
export async function uploadScan(context: UploadContext): Promise<Invoice> {
  context.onProgress({ step: 'connecting' });
  await uploadMissingPages(context, await createInvoice(context));
  const invoice = await extractFields(context);
  // The server also confirms a repeated upload id whose page has been replaced since.
  if (!hasScanPages(invoice, context.scan)) {
    throw new PagesReplacedError(`Invoice ${invoice.id} does not list the upload ids of its scan`);
  }
  return invoice;
}

/** Deletes the draft that an upload may have created. An invoice that existed before stays. */
export async function deleteDraft({ apiClient, scan, signal }: UploadContext): Promise<void> {
  if (!scan.isReplacement) {
    await apiClient
      .delete(`/invoices/${scan.id}`, { signal })
      .catch((error) => rethrowUnless(error, ['not_found', 'invoice_not_editable']));
  }
}

/** For an invoice that exists, the server answers with its current state. */
async function createInvoice({ apiClient, scan, signal }: UploadContext): Promise<Invoice> {
  const request = { id: scan.id, page_count: scan.pages.length };
  return (await apiClient.post<Invoice>('/invoices', request, { signal })).data;
}

async function uploadMissingPages(context: UploadContext, invoice: Invoice): Promise<void> {
  for (const [index, page] of context.scan.pages.entries()) {
    const pageNumber = index + 1;
    const storedImage = invoice.images.find((image) => image.page === pageNumber);
    if (!page.isUploaded || storedImage?.upload_id !== page.uploadId) {
      await uploadPage(context, page, pageNumber);
    }
  }
}

async function uploadPage(
  { apiClient, store, scan, signal, onProgress }: UploadContext,
  page: ScanPage,
  pageNumber: number,
): Promise<void> {
  const reportFraction = (fraction = 0): void =>
    onProgress({ step: 'uploading', pageNumber, fraction });
  reportFraction();

  // axios sends a typed array's whole backing buffer, which can be larger than the array.
  const body = (await store.readPageBytes(page.uploadId)).slice().buffer;
  const { data: receipt } = await apiClient.put<Schemas['UploadReceipt']>(
    `/invoices/${scan.id}/images/${pageNumber}`,
    body,
    {
      params: buildUploadParameters(scan, page),
      headers: { 'Content-Type': page.contentType },
      timeout: BASE_UPLOAD_TIMEOUT_MS + Math.ceil(page.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
      onUploadProgress: (event) => reportFraction(event.progress),
      signal,
    },
  );
  if (receipt.size_bytes !== page.sizeBytes || receipt.sha256 !== page.sha256) {
    throw new Error(`The receipt of upload ${page.uploadId} has another size_bytes or sha256`);
  }
  await store.markPageUploaded(page.uploadId);
}

/**
 * Page 1 carries `page_count`, which makes the server delete all earlier pages with it. The other
 * pages are stored only beside that page 1, so an invoice never holds pages of two scans.
 */
function buildUploadParameters({ pages }: Scan, page: ScanPage): UploadParameters {
  const [firstPage] = pages;
  return {
    upload_id: page.uploadId,
    size_bytes: page.sizeBytes,
    sha256: page.sha256,
    ...(page === firstPage
      ? { page_count: pages.length }
      : { first_upload_id: firstPage?.uploadId }),
  };
}

async function extractFields(context: UploadContext): Promise<Invoice> {
  const { apiClient, scan, signal, onProgress } = context;
  onProgress({ step: 'extracting' });
  try {
    return (await apiClient.post(`/invoices/${scan.id}/extract`, undefined, { signal })).data;
  } catch (error) {
    // An invoice that was sent before keeps its fields.
    rethrowUnless(error, ['illegal_transition', 'invoice_not_editable']);
    return (await apiClient.get(`/invoices/${scan.id}`, { signal })).data;
  }
}

function hasScanPages({ images }: Invoice, { pages }: Scan): boolean {
  return (
    images.length === pages.length &&
    pages.every((page, index) => page.uploadId === images[index]?.upload_id)
  );
}

function rethrowUnless(error: unknown, expectedCodes: Schemas['ErrorCode'][]): void {
  const problem = getProblem(error);
  if (!problem || !expectedCodes.includes(problem.code)) {
    throw error;
  }
}
