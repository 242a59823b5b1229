import type { Clock } from '@/services/clock';

export class FakeClock implements Clock {
  private time = Date.parse('2026-03-16T09:00:00Z');
  private monotonicTime = 0;

  getTime(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
    this.monotonicTime += durationMs;
  }

  /** Changes only the wall clock, as the device's date setting does. */
  setTime(time: number): void {
    this.time = time;
  }
}
