import { DAY_MS } from '../time/duration.ts';
import { isSeatProductId, SEAT_COUNTS, TRIAL_DAY_COUNT, TRIAL_SEAT_COUNT } from './products.ts';
import { findCurrentSubscription, isSubscriptionActive, type Subscription } from './subscription.ts';

const SEAT_WARNING_DAY_COUNT = 3;

export interface SeatRecords {
  subscriptions: Subscription[];
  /** When the coach created the first invite, which starts the free trial. */
  trialStartedAt: string | null;
}

export interface Seats {
  status: 'trial_available' | 'trial' | 'subscribed' | 'expired';
  /** The number of clients that the coach can cover; 0 when expired. */
  seatCount: number;
  /** When the seats end unless the coach acts; `null` when they renew, have not started or have ended. */
  endsAt: string | null;
}

export function deriveSeats({ subscriptions, trialStartedAt }: SeatRecords, now: Date): Seats {
  const subscription = findCurrentSubscription(subscriptions, isSeatProductId, now);
  if (subscription !== null && isSubscriptionActive(subscription, now)) {
    const isEnding = subscription.renewalProductId === null || subscription.status === 'grace_period';
    return {
      status: 'subscribed',
      seatCount: SEAT_COUNTS[subscription.productId],
      endsAt: isEnding ? subscription.expiresAt : null,
    };
  }
  if (trialStartedAt === null)
    return { status: 'trial_available', seatCount: TRIAL_SEAT_COUNT, endsAt: null };

  const trialEnd = new Date(Date.parse(trialStartedAt) + TRIAL_DAY_COUNT * DAY_MS);
  return now < trialEnd
    ? { status: 'trial', seatCount: TRIAL_SEAT_COUNT, endsAt: trialEnd.toISOString() }
    : { status: 'expired', seatCount: 0, endsAt: null };
}

export function hasActiveSeats({ status }: Seats): boolean {
  return status === 'trial' || status === 'subscribed';
}

/** `linkIndex` is the link's position among the coach's active links that cover billing, oldest first. */
export function isLinkCovered(seats: Seats, linkIndex: number): boolean {
  return hasActiveSeats(seats) && linkIndex < seats.seatCount;
}

export function shouldWarnOfSeatExpiry({ endsAt }: Seats, now: Date): boolean {
  return endsAt !== null && Date.parse(endsAt) - now.getTime() <= SEAT_WARNING_DAY_COUNT * DAY_MS;
}
