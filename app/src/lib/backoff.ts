const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients do not all retry at once after an outage. */
export function getBackoffMs(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (ceiling * (1 + Math.random())) / 2;
}
