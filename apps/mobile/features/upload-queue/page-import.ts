import type { Services } from '@/services/context';
import { MAX_PAGE_COUNT, PDF_CONTENT_TYPE, type PageFile, type ScanTarget } from './scan';
import type { ScanStore } from './scan-store';

// The server's limit, checked here too because a far larger file would not fit into memory.
const MAX_PDF_BYTES = 7_000_000;

export type ImportFailure =
  'photoUnreadable' | 'pdfUnreadable' | 'pdfTooLarge' | 'tooManyPages' | 'saveFailed';

export interface ImportContext {
  services: Pick<Services, 'imageCompressor' | 'temporaryFiles'>;
  store: ScanStore;
  target: ScanTarget;
  /** The page that the imported file replaces. Without it, files are appended. */
  replacedUploadId?: string;
}

export function countAcceptedFiles({ store, target, replacedUploadId }: ImportContext): number {
  return replacedUploadId ? 1 : MAX_PAGE_COUNT - (store.findScan(target.id)?.pages.length ?? 0);
}

/**
 * Compresses and stores the photos one at a time, and deletes their temporary files.
 * A photo that fails does not stop the others. Returns the first failure.
 */
export async function importPhotos(
  context: ImportContext,
  uris: string[],
): Promise<ImportFailure | null> {
  const acceptedCount = countAcceptedFiles(context);
  let firstFailure: ImportFailure | null = null;
  for (const [index, uri] of uris.entries()) {
    const failure = index < acceptedCount ? await importPhoto(context, uri) : 'tooManyPages';
    firstFailure ??= failure;
    context.services.temporaryFiles.deleteFile(uri);
  }
  return firstFailure;
}

/** Stores the PDF unchanged and deletes its temporary file. */
export async function importPdf(
  context: ImportContext,
  uri: string,
): Promise<ImportFailure | null> {
  const { temporaryFiles } = context.services;
  try {
    if ((await temporaryFiles.getSizeBytes(uri)) > MAX_PDF_BYTES) {
      return 'pdfTooLarge';
    }
    const bytes = await temporaryFiles.readFile(uri);
    return await savePage(context, { contentType: PDF_CONTENT_TYPE, bytes });
  } catch {
    return 'pdfUnreadable';
  } finally {
    temporaryFiles.deleteFile(uri);
  }
}

// The original is never a fallback: it may be HEIC, and its metadata may hold a location.
async function importPhoto(context: ImportContext, uri: string): Promise<ImportFailure | null> {
  const { imageCompressor, temporaryFiles } = context.services;
  try {
    const jpegUri = await imageCompressor.compressPhoto(uri);
    const bytes = await temporaryFiles
      .readFile(jpegUri)
      .finally(() => temporaryFiles.deleteFile(jpegUri));
    return await savePage(context, { contentType: 'image/jpeg', bytes });
  } catch {
    return 'photoUnreadable';
  }
}

async function savePage(context: ImportContext, file: PageFile): Promise<ImportFailure | null> {
  try {
    await context.store.savePage(context.target, file, context.replacedUploadId);
    return null;
  } catch {
    return 'saveFailed';
  }
}
