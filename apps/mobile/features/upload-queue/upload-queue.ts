import type { AxiosInstance } from 'axios';
import { isConnectionError } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import { Emitter } from '@/lib/emitter';
import { getRefusal } from './refusals';
import { RetrySchedule } from './retry-schedule';
import type { Scan } from './scan';
import type { ScanStore } from './scan-store';
import { deleteDraft, uploadScan, type UploadContext, type UploadProgress } from './upload-scan';

// A stalled scan blocks no other, and a long queue does not split a weak connection many ways.
const MAX_PARALLEL_ATTEMPTS = 2;

interface Attempt {
  scan: Scan;
  abortController: AbortController;
}

type ProgressByScanId = Readonly<Partial<Record<string, UploadProgress>>>;

/** Sends the queued scans of a store to the server, and deletes each one once it has arrived. */
export class UploadQueue {
  private readonly attempts = new Map<string, Attempt>();
  private readonly retrySchedule = new RetrySchedule(() => this.startDueAttempts());
  /** Scans whose latest attempt did not reach the server at all. */
  private readonly offlineScanIds = new Set<string>();
  private readonly progressChanges = new Emitter();
  private readonly completions = new Emitter<Schemas['Invoice']>();
  private progressByScanId: ProgressByScanId = {};
  private isRunning = false;

  constructor(
    private readonly store: ScanStore,
    private readonly apiClient: AxiosInstance,
  ) {}

  readonly subscribeToProgress = this.progressChanges.subscribe;

  /** The listener is called just before the scan leaves the store. */
  readonly subscribeToCompletions = this.completions.subscribe;

  readonly getProgress = (): ProgressByScanId => this.progressByScanId;

  /** Returns the function that stops the queue and aborts its requests. */
  start(): () => void {
    const unsubscribe = this.store.subscribe(() => {
      this.abortOutdatedAttempts();
      this.startDueAttempts();
    });
    this.isRunning = true;
    this.startDueAttempts();

    return () => {
      this.isRunning = false;
      unsubscribe();
      this.retrySchedule.resetAllScans();
      this.attempts.forEach(({ abortController }) => abortController.abort());
    };
  }

  retryAllScans(): void {
    this.retrySchedule.resetAllScans();
    this.startDueAttempts();
  }

  /** Other scans keep their backoff: their own first request would trigger this again and again. */
  retryOfflineScans(): void {
    this.offlineScanIds.forEach((scanId) => this.retrySchedule.resetScan(scanId));
    this.startDueAttempts();
  }

  private abortOutdatedAttempts(): void {
    for (const { scan, abortController } of this.attempts.values()) {
      if (this.store.findScan(scan.id)?.status !== scan.status) {
        abortController.abort();
      }
    }
  }

  private startDueAttempts(): void {
    if (!this.isRunning) {
      return;
    }
    const { attempts, retrySchedule } = this;
    const dueScans = (this.store.getScans() ?? [])
      .filter(({ status }) => status === 'queued' || status === 'discarded')
      .filter(({ id }) => !attempts.has(id) && retrySchedule.isDue(id))
      .sort((a, b) => retrySchedule.getFailureCount(a.id) - retrySchedule.getFailureCount(b.id));
    for (const scan of dueScans.slice(0, MAX_PARALLEL_ATTEMPTS - attempts.size)) {
      void this.runAttempt(scan);
    }
  }

  private async runAttempt(scan: Scan): Promise<void> {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.attempts.set(scan.id, { scan, abortController });
    this.offlineScanIds.delete(scan.id);
    try {
      await this.processScan({
        apiClient: this.apiClient,
        store: this.store,
        scan,
        signal,
        onProgress: (progress) => !signal.aborted && this.setProgress(scan.id, progress),
      });
    } catch (error) {
      if (!signal.aborted) {
        this.scheduleRetry(scan.id, error);
      }
    }
    // axios throttles its progress events, so one can arrive after its request has ended.
    abortController.abort();
    this.attempts.delete(scan.id);
    this.setProgress(scan.id, undefined);
    this.startDueAttempts();
  }

  private async processScan(context: UploadContext): Promise<void> {
    const { scan } = context;
    try {
      if (scan.status === 'discarded') {
        await deleteDraft(context);
      } else {
        this.completions.emit(await uploadScan(context));
      }
      await this.store.deleteScan(scan);
    } catch (error) {
      const refusal = scan.status === 'queued' && getRefusal(error);
      if (!refusal) {
        throw error;
      }
      await this.store.markScanRefused(scan.id, refusal);
    }
  }

  private scheduleRetry(scanId: string, error: unknown): void {
    this.retrySchedule.recordFailure(scanId);
    if (isConnectionError(error) && this.progressByScanId[scanId]?.step === 'connecting') {
      this.offlineScanIds.add(scanId);
    }
  }

  private setProgress(scanId: string, progress: UploadProgress | undefined): void {
    this.progressByScanId = { ...this.progressByScanId, [scanId]: progress };
    this.progressChanges.emit();
  }
}
