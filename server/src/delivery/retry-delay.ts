const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30 * 60 * 1000;

/** The queue's own backoff grows to six hours and then gives up. This one does neither. */
export function retryDelayMs(earlierFailures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** earlierFailures, LONGEST_DELAY_MS);
}
