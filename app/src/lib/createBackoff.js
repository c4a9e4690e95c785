/** Retry delays that double from `firstDelayMs` up to `maxDelayMs`, less a random jitter of up to 25%. */
export function createBackoff({firstDelayMs, maxDelayMs = Infinity}) {
  let failureCount = 0;
  return {
    getFailureCount: () => failureCount,
    /** Counts a failure and returns the delay before the next attempt. */
    takeDelayMs: () =>
      Math.min(maxDelayMs, firstDelayMs * 2 ** failureCount++) * (1 - Math.random() / 4),
    resetDelay() {
      failureCount = 0;
    },
  };
}
