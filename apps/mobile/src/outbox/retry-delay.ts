import { MINUTE_MS, SECOND_MS } from '@food-journal/core';

/** Doubles from 1 s to 1 min. The random half keeps phones from retrying together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MINUTE_MS, SECOND_MS * 2 ** (failureCount - 1));
  return maxDelayMs * (0.5 + Math.random() / 2);
}
