export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary start. Never decreases, but may pause while the device sleeps. */
  getMonotonicTime(): number;
}

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
