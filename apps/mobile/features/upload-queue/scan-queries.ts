import type { SqlExecutor } from '@/lib/database/account-database';
import type { Refusal, Scan, ScanPage, ScanStatus } from './scan';

interface ScanRow {
  id: string;
  status: ScanStatus;
  is_replacement: number;
  was_queued: number;
  is_picker_target: number;
  picker_replaced_upload_id: string | null;
  refusal_code: Refusal['code'] | null;
  refused_upload_id: string | null;
}

interface PageRow {
  upload_id: string;
  scan_id: string;
  content_type: ScanPage['contentType'];
  size_bytes: number;
  sha256: string;
  is_uploaded: number;
}

/** Returns every scan, newest first, without the bytes of its pages. */
export async function listScans(executor: SqlExecutor): Promise<Scan[]> {
  const scanRows = await executor.getAll<ScanRow>('SELECT * FROM scans ORDER BY position DESC');
  const pageRows = await executor.getAll<PageRow>(
    `SELECT upload_id, scan_id, content_type, length(bytes) AS size_bytes, sha256, is_uploaded
     FROM scan_pages ORDER BY position`,
  );
  return scanRows.map((row) => ({
    id: row.id,
    status: row.status,
    isReplacement: row.is_replacement === 1,
    wasQueued: row.was_queued === 1,
    isPickerTarget: row.is_picker_target === 1,
    pickerReplacedUploadId: row.picker_replaced_upload_id ?? undefined,
    refusal: row.refusal_code && { code: row.refusal_code, uploadId: row.refused_upload_id },
    pages: pageRows.filter((pageRow) => pageRow.scan_id === row.id).map(convertPageRow),
  }));
}

/** Counts the scans that deleting the database would lose. */
export async function countUnsentScans(executor: SqlExecutor): Promise<number> {
  return (await listScans(executor)).filter((scan) => scan.pages.length > 0).length;
}

function convertPageRow(row: PageRow): ScanPage {
  return {
    uploadId: row.upload_id,
    contentType: row.content_type,
    sizeBytes: row.size_bytes,
    sha256: row.sha256,
    isUploaded: row.is_uploaded === 1,
  };
}
