import type { AxiosRequestConfig } from 'axios';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { encodeHex } from '@/lib/hex';
import type { FakeServer } from '.';
import { findInvoice } from './invoices';
import { buildProblemReply } from './replies';

export const UPLOAD_URL_PATTERN = /^\/invoices\/[^/]+\/images\/\d+$/;
export const PREVIEW_URL_PATTERN = /^\/invoices\/[^/]+\/previews\/\d+$/;

export interface FakeUpload {
  invoiceId: string;
  page: number;
  uploadId: string;
  bytes: Uint8Array;
}

function getPageNumber({ url = '' }: AxiosRequestConfig): number {
  return Number(url.split('/').at(-1));
}

export function addUploadRoutes({ mock, records }: FakeServer): void {
  mock.onPut(UPLOAD_URL_PATTERN).reply(async (request) => {
    const bytes = new Uint8Array(request.data);
    const sha256 = encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
    const invoice = findInvoice(records, request.url);
    if (!invoice) {
      return buildProblemReply(404, 'not_found');
    }

    const page = getPageNumber(request);
    const uploadId: string = request.params.upload_id;
    if (!records.uploads.some((upload) => upload.uploadId === uploadId)) {
      if (page > 1 && request.params.first_upload_id !== invoice.images[0]?.upload_id) {
        return buildProblemReply(422, 'pages_missing');
      }
      if (request.params.page_count) {
        Object.assign(invoice, { page_count: request.params.page_count, images: [] });
      }
      records.uploads.push({ invoiceId: invoice.id, page, uploadId, bytes });
      invoice.images[page - 1] = {
        page,
        upload_id: uploadId,
        content_type: String(request.headers?.['Content-Type']),
        size_bytes: bytes.length,
        preview_count: 1,
      };
    }
    return [200, { size_bytes: bytes.length, sha256 }];
  });

  mock.onGet(PREVIEW_URL_PATTERN).reply((request) => {
    const bytes = new TextEncoder().encode(`preview ${getPageNumber(request)}`);
    return [200, Uint8Array.from(bytes).buffer, { 'content-type': 'image/jpeg' }];
  });

  mock.onPost(/^\/invoices\/[^/]+\/extract$/).reply((request) => {
    const invoice = findInvoice(records, request.url);
    return invoice
      ? [200, Object.assign(invoice, { status: 'review' })]
      : buildProblemReply(404, 'not_found');
  });
}
