import { RENEWAL_REPORT_TOLERANCE_MS, type Subscription } from '@food-journal/core';
import type { StoreSubscription } from './receipt-verifier.ts';

/** Returns the instant from which allowance periods are counted once `next` follows `previous`. */
export function getPeriodAnchor(previous: Subscription | null, next: StoreSubscription, now: Date): string {
  const isContinuous =
    previous !== null &&
    Date.parse(next.startedAt) <= Date.parse(previous.expiresAt) + RENEWAL_REPORT_TOLERANCE_MS;
  if (!isContinuous) return next.startedAt;

  const hasTrialEnded = previous.status === 'trial' && next.status !== 'trial';
  if (!hasTrialEnded) return previous.periodAnchorAt;
  // An upgrade can end the trial early.
  return new Date(Math.min(Date.parse(previous.expiresAt), now.getTime())).toISOString();
}
