const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps phones from retrying together after an outage. */
export function getBackoffDelayMs(previousFailureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** previousFailureCount,
    MAX_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
