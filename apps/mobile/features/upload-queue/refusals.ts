import { isAxiosError } from 'axios';
import { getProblem } from '@/lib/api/problem';
import type { Refusal } from './scan';

// The code applies when a proxy answers with the status but without a problem body.
const defaultCodesByStatus: Partial<Record<number, Refusal['code']>> = {
  413: 'file_too_large',
  415: 'unsupported_file_type',
  422: 'validation_failed',
};

const invoiceRefusalCodes: readonly Refusal['code'][] = [
  'consent_required',
  'forbidden',
  'invoice_not_editable',
  'malformed_request',
  // Another scan has replaced this one's pages. Only the user may decide to overwrite it.
  'pages_missing',
];

/** Every page was confirmed, but the invoice holds other pages by now. */
export class PagesReplacedError extends Error {}

/** Returns null for an error after which a retry can succeed. */
export function getRefusal(error: unknown): Refusal | null {
  if (error instanceof PagesReplacedError) {
    return { code: 'pages_missing', uploadId: null };
  }
  if (!isAxiosError(error) || !error.response) {
    return null;
  }
  const code = getProblem(error)?.code;
  if (code && invoiceRefusalCodes.includes(code)) {
    return { code, uploadId: null };
  }
  const defaultCode = defaultCodesByStatus[error.response.status];
  return defaultCode
    ? { code: code ?? defaultCode, uploadId: error.config?.params?.upload_id ?? null }
    : null;
}
