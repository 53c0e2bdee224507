const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  return (
    Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.75 + Math.random() / 2)
  );
}
