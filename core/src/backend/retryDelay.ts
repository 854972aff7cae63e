const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000];
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Returns the delay after `failureCount` consecutive failures: 5 s, 30 s, then 5 min each. */
export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
