import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { AccountDatabase, SqlExecutor } from '@/lib/database/account-database';
import { Emitter } from '@/lib/emitter';
import { encodeHex } from '@/lib/hex';
import type { PageFile, Refusal, Scan, ScanStatus, ScanTarget } from './scan';
import { listScans } from './scan-queries';

/** The scans in one account's encrypted database. A change is committed before it is announced. */
export class ScanStore {
  private scans: readonly Scan[] | null = null;
  private readonly changes = new Emitter();

  constructor(private readonly database: AccountDatabase) {}

  readonly subscribe = this.changes.subscribe;

  /** Returns the scans, newest first, or null before `loadScans` has finished. */
  readonly getScans = (): readonly Scan[] | null => this.scans;

  findScan(id: string): Scan | undefined {
    return this.scans?.find((scan) => scan.id === id);
  }

  loadScans(): Promise<void> {
    return this.commitChange(async () => undefined);
  }

  async readPageBytes(uploadId: string): Promise<Uint8Array> {
    const sql = 'SELECT bytes FROM scan_pages WHERE upload_id = ?';
    const row = await this.database.getFirst<{ bytes: Uint8Array }>(sql, [uploadId]);
    if (!row) {
      throw new Error(`No page has upload id ${uploadId}`);
    }
    return row.bytes;
  }

  /** Appends `file`, or stores it at the position of the page `replacedUploadId`. */
  async savePage(target: ScanTarget, file: PageFile, replacedUploadId?: string): Promise<void> {
    const sha256 = encodeHex(
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, file.bytes)),
    );
    await this.commitChange(async (transaction) => {
      await beginCapture(transaction, target);
      // A null position makes SQLite assign the next one.
      await transaction.run(
        `INSERT OR REPLACE INTO scan_pages (position, upload_id, scan_id, content_type, sha256, bytes)
         VALUES ((SELECT position FROM scan_pages WHERE upload_id = ?), ?, ?, ?, ?, ?)`,
        [replacedUploadId ?? null, randomUUID(), target.id, file.contentType, sha256, file.bytes],
      );
    });
  }

  removePage(target: ScanTarget, uploadId: string): Promise<void> {
    return this.commitChange(async (transaction) => {
      await beginCapture(transaction, target);
      await transaction.run('DELETE FROM scan_pages WHERE upload_id = ?', [uploadId]);
    });
  }

  setPickerTarget(target: ScanTarget, replacedUploadId?: string): Promise<void> {
    return this.commitChange(async (transaction) => {
      await insertScan(transaction, target);
      await transaction.run(
        'UPDATE scans SET is_picker_target = (id = ?), picker_replaced_upload_id = ?',
        [target.id, replacedUploadId ?? null],
      );
    });
  }

  /** Starts with page 1 again, because pages may have moved since an earlier attempt. */
  enqueueScan(id: string): Promise<void> {
    return this.commitChange(async (transaction) => {
      await renewUploadIds(transaction, id);
      await setStatus(transaction, id, 'queued');
      await transaction.run('UPDATE scans SET was_queued = 1 WHERE id = ?', [id]);
    });
  }

  markPageUploaded(uploadId: string): Promise<void> {
    return this.commitChange((transaction) =>
      transaction.run('UPDATE scan_pages SET is_uploaded = 1 WHERE upload_id = ?', [uploadId]),
    );
  }

  /** Does nothing if the scan has left the queue meanwhile. */
  markScanRefused(id: string, { code, uploadId }: Refusal): Promise<void> {
    return this.commitChange((transaction) =>
      transaction.run(
        `UPDATE scans SET status = 'refused', refusal_code = ?, refused_upload_id = ?
         WHERE id = ? AND status = 'queued'`,
        [code, uploadId, id],
      ),
    );
  }

  discardScan(id: string): Promise<void> {
    return this.commitChange(async (transaction) => {
      await transaction.run('DELETE FROM scan_pages WHERE scan_id = ?', [id]);
      await setStatus(transaction, id, 'discarded');
    });
  }

  async discardEmptyScans(): Promise<void> {
    if (this.scans?.some((scan) => scan.pages.length === 0)) {
      await this.commitChange((transaction) =>
        transaction.run(
          "UPDATE scans SET status = 'discarded' WHERE id NOT IN (SELECT scan_id FROM scan_pages)",
        ),
      );
    }
  }

  /** Does nothing if the status differs from that of `scan`, so that newer pages are never lost. */
  deleteScan({ id, status }: Scan): Promise<void> {
    return this.commitChange((transaction) =>
      transaction.run('DELETE FROM scans WHERE id = ? AND status = ?', [id, status]),
    );
  }

  private async commitChange(change: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    this.scans = await this.database.runTransaction(async (transaction) => {
      await change(transaction);
      return listScans(transaction);
    });
    this.changes.emit();
  }
}

function insertScan(transaction: SqlExecutor, { id, isReplacement }: ScanTarget): Promise<void> {
  return transaction.run(
    "INSERT OR IGNORE INTO scans (id, status, is_replacement) VALUES (?, 'capturing', ?)",
    [id, Number(isReplacement)],
  );
}

async function beginCapture(transaction: SqlExecutor, target: ScanTarget): Promise<void> {
  await insertScan(transaction, target);
  await setStatus(transaction, target.id, 'capturing');
}

async function renewUploadIds(transaction: SqlExecutor, scanId: string): Promise<void> {
  const sql = 'SELECT position FROM scan_pages WHERE scan_id = ?';
  for (const { position } of await transaction.getAll<{ position: number }>(sql, [scanId])) {
    await transaction.run(
      'UPDATE scan_pages SET upload_id = ?, is_uploaded = 0 WHERE position = ?',
      [randomUUID(), position],
    );
  }
}

function setStatus(transaction: SqlExecutor, id: string, status: ScanStatus): Promise<void> {
  return transaction.run(
    'UPDATE scans SET status = ?, refusal_code = NULL, refused_upload_id = NULL WHERE id = ?',
    [status, id],
  );
}
