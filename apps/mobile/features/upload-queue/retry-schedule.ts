const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential backoff for each scan. It is not stored, because every launch retries at once. */
export class RetrySchedule {
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onDue: () => void) {}

  isDue(scanId: string): boolean {
    return !this.timers.has(scanId);
  }

  getFailureCount(scanId: string): number {
    return this.failureCounts.get(scanId) ?? 0;
  }

  recordFailure(scanId: string): void {
    const failureCount = this.getFailureCount(scanId);
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
    const timer = setTimeout(() => {
      this.timers.delete(scanId);
      this.onDue();
    }, delayMs);
    this.failureCounts.set(scanId, failureCount + 1);
    this.timers.set(scanId, timer);
  }

  /** Makes the scan due, without calling `onDue`. */
  resetScan(scanId: string): void {
    clearTimeout(this.timers.get(scanId));
    this.timers.delete(scanId);
    this.failureCounts.delete(scanId);
  }

  resetAllScans(): void {
    [...this.failureCounts.keys()].forEach((scanId) => this.resetScan(scanId));
  }
}
