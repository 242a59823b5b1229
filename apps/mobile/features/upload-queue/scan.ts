import type { Schemas } from '@/lib/api/schemas';

export const MAX_PAGE_COUNT = 5;
export const PDF_CONTENT_TYPE = 'application/pdf';

export interface PageFile {
  contentType: 'image/jpeg' | typeof PDF_CONTENT_TYPE;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ScanPage {
  uploadId: string;
  contentType: PageFile['contentType'];
  sizeBytes: number;
  sha256: string;
  /** The server has confirmed the size and the hash. */
  isUploaded: boolean;
}

/** An answer of the server that a retry would not change. */
export interface Refusal {
  code: Schemas['ErrorCode'];
  /** Null when the refusal concerns the invoice and not one page. */
  uploadId: string | null;
}

/** A discarded scan has no pages, and stays only until its draft is deleted on the server. */
export type ScanStatus = 'capturing' | 'queued' | 'refused' | 'discarded';

export interface ScanTarget {
  /** Also the id of the scan's invoice. */
  id: string;
  /** The pages replace those of an existing invoice. */
  isReplacement: boolean;
}

/** Pages that exist only on this device until the server has confirmed all of them. */
export interface Scan extends ScanTarget {
  status: ScanStatus;
  pages: ScanPage[];
  refusal: Refusal | null;
  /** It was queued at least once, so a page may have reached the server, even without a reply. */
  wasQueued: boolean;
  /** This scan opened the gallery last, so a pending picker result belongs to it. */
  isPickerTarget: boolean;
  /** The page that such a result replaces. */
  pickerReplacedUploadId: string | undefined;
}

export function isPdf(page: ScanPage): boolean {
  return page.contentType === PDF_CONTENT_TYPE;
}
