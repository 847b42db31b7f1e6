import { isSubscriptionActive, type Subscription } from '@food-journal/core';
import { useTimeSelector } from '../../dependencies/use-time-selector.ts';
import { useEntitlement } from './queries.ts';

/** The account's own subscription while it is active, even if a coach also covers the account. */
export function useActiveSubscription(): Subscription | null {
  const { subscription } = useEntitlement();
  const isActive = useTimeSelector((now) => subscription !== null && isSubscriptionActive(subscription, now));
  return isActive ? subscription : null;
}
