import type { Role } from '../account/profile.ts';
import {
  isSeatProductId,
  isStorePlan,
  MONTHLY_MESSAGE_LIMITS,
  TRIAL_MESSAGE_LIMIT,
  type StorePlan,
} from './products.ts';
import { deriveSeats, hasActiveSeats, isLinkCovered, type SeatRecords, type Seats } from './seats.ts';
import { findCurrentSubscription, isSubscriptionActive, type Subscription } from './subscription.ts';

export type Plan = 'none' | StorePlan | 'client';

export interface AllowanceTerms {
  messageLimit: number;
  /** Monthly periods start here. It moves when a trial becomes paid, and stays on an upgrade or renewal. */
  periodAnchorAt: string;
}

export interface Entitlement {
  /** Always `none` for a health coach, who has `seats` instead. */
  plan: Plan;
  source: 'store' | 'coach' | null;
  trialEndsAt: string | null;
  /** The end of the store plan's current period. */
  expiresAt: string | null;
  /** `null` for an account without the AI coach: no plan, a client or a health coach. */
  allowanceTerms: AllowanceTerms | null;
  /** The account's own current subscription, even when it has lapsed or a coach covers the account. */
  subscription: Subscription | null;
  /** `null` unless the account is a health coach. */
  seats: (Seats & { usedSeatCount: number }) | null;
}

export interface CoachRecords extends SeatRecords {
  accountType: 'coach';
  /** The number of active links that cover billing. It exceeds the seat count after a downgrade. */
  usedSeatCount: number;
}

export interface JournalerRecords {
  accountType: 'journaler';
  subscriptions: Subscription[];
  /** The account's active coach link, if it covers billing. */
  coveringLink: { linkIndex: number; coach: SeatRecords } | null;
}

const EMPTY_ENTITLEMENT: Entitlement = {
  plan: 'none',
  source: null,
  trialEndsAt: null,
  expiresAt: null,
  allowanceTerms: null,
  subscription: null,
  seats: null,
};

/** The only function that decides what an account is entitled to. Nothing stores its result on the server. */
export function deriveEntitlement(records: CoachRecords | JournalerRecords, now: Date): Entitlement {
  if (records.accountType === 'coach') {
    return {
      ...EMPTY_ENTITLEMENT,
      subscription: findCurrentSubscription(records.subscriptions, isSeatProductId, now),
      seats: { ...deriveSeats(records, now), usedSeatCount: records.usedSeatCount },
    };
  }

  const { coveringLink } = records;
  const subscription = findCurrentSubscription(records.subscriptions, isStorePlan, now);
  if (coveringLink !== null && isLinkCovered(deriveSeats(coveringLink.coach, now), coveringLink.linkIndex)) {
    return { ...EMPTY_ENTITLEMENT, plan: 'client', source: 'coach', subscription };
  }
  if (subscription === null || !isSubscriptionActive(subscription, now)) {
    return { ...EMPTY_ENTITLEMENT, subscription };
  }

  const isTrial = subscription.status === 'trial';
  return {
    plan: subscription.productId,
    source: 'store',
    trialEndsAt: isTrial ? subscription.expiresAt : null,
    expiresAt: subscription.expiresAt,
    allowanceTerms: {
      messageLimit: isTrial ? TRIAL_MESSAGE_LIMIT : MONTHLY_MESSAGE_LIMITS[subscription.productId],
      periodAnchorAt: subscription.periodAnchorAt,
    },
    subscription,
    seats: null,
  };
}

/** Whether the account has a plan or, for a health coach, active seats. Recognition requires it. */
export function hasActivePlan({ plan, seats }: Entitlement): boolean {
  return seats === null ? plan !== 'none' : hasActiveSeats(seats);
}

/** A health coach never sees the Paywall. */
export function requiresPaywall({ plan, seats }: Entitlement): boolean {
  return seats === null && plan === 'none';
}

/** An account is a client only while a coach's seat covers it, so the role is derived, not stored. */
export function getRole(isCoach: boolean, plan: Plan): Role {
  if (isCoach) return 'coach';
  return plan === 'client' ? 'client' : 'journaler';
}
