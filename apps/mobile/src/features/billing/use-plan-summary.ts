import {
  isStorePlan,
  TRIAL_DAY_COUNT,
  TRIAL_SEAT_COUNT,
  type Entitlement,
  type Subscription,
} from '@food-journal/core';
import { joinDetails } from '../../format/text.ts';
import { getProductName } from './labels.ts';
import { useEntitlement } from './queries.ts';
import { useFormatDay, type FormatDay } from './use-format-day.ts';

export interface PlanDescription {
  name: string;
  /** What happens next, starting in lower case. */
  detail?: string;
}

function describeNextEvent(
  { status, productId, renewalProductId, expiresAt }: Subscription,
  formatDay: FormatDay,
): string {
  const day = formatDay(expiresAt);
  if (status === 'grace_period') return `payment needed by ${day}`;
  if (renewalProductId === null) return `ends ${day}`;
  if (renewalProductId !== productId) return `changes to ${getProductName(renewalProductId)} on ${day}`;
  return status === 'trial' ? `free trial until ${day}` : `renews ${day}`;
}

function describePlan({ plan, seats, subscription }: Entitlement, formatDay: FormatDay): PlanDescription {
  if (plan === 'client') return { name: 'Covered by your coach' };
  if (subscription !== null && (plan !== 'none' || seats?.status === 'subscribed')) {
    const name = getProductName(subscription.productId);
    return {
      name: isStorePlan(subscription.productId) ? `${name} plan` : name,
      detail: describeNextEvent(subscription, formatDay),
    };
  }
  if (seats === null) return { name: 'No plan' };
  if (seats.status === 'expired') return { name: 'No seats' };
  return {
    name: `${TRIAL_SEAT_COUNT} trial seats`,
    detail:
      seats.endsAt === null
        ? `free for ${TRIAL_DAY_COUNT} days from your first invite`
        : `free until ${formatDay(seats.endsAt)}`,
  };
}

export function usePlanDescription(): PlanDescription {
  return describePlan(useEntitlement(), useFormatDay());
}

/** Returns, for example, "Coach plan · renews 3 February". */
export function usePlanSummary(): string {
  const { name, detail } = usePlanDescription();
  return joinDetails([name, detail]);
}
