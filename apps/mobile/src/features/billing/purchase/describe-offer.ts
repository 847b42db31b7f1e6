import { compareProductTiers, TRIAL_DAY_COUNT, type Subscription } from '@food-journal/core';
import type { StoreProduct } from '../../../dependencies/billing-provider.ts';
import { preventLineBreaks } from '../../../format/text.ts';
import { getProductName } from '../labels.ts';
import type { FormatDay } from '../use-format-day.ts';

export interface Offer {
  /** `manage` opens the store's subscription page. */
  action: 'buy' | 'manage';
  label: string;
  terms: string;
}

const RENEWAL_TERMS = `Renews ${preventLineBreaks('until you cancel.')}`;

/** Returns the main button and its terms for the selected product. `current` is the active subscription. */
export function describeOffer(
  { id, displayPrice, hasFreeTrial }: StoreProduct,
  current: Subscription | null,
  formatDay: FormatDay,
): Offer {
  const price = `${displayPrice} a month`;
  if (current === null) {
    return hasFreeTrial
      ? {
          action: 'buy',
          label: `Start ${TRIAL_DAY_COUNT}-day free trial`,
          terms: `Then ${price}. ${RENEWAL_TERMS}`,
        }
      : { action: 'buy', label: `Subscribe for ${price}`, terms: RENEWAL_TERMS };
  }

  const name = getProductName(id);
  const renewalDay = formatDay(current.expiresAt);
  if (id === current.renewalProductId) {
    const nextPayment = `Your ${current.status === 'trial' ? 'first' : 'next'} payment is on ${renewalDay}.`;
    return {
      action: 'manage',
      label: 'Manage subscription',
      terms: current.status === 'grace_period' ? RENEWAL_TERMS : nextPayment,
    };
  }
  if (id === current.productId) {
    const outcome =
      current.renewalProductId === null ? 'ends' : `changes to ${getProductName(current.renewalProductId)}`;
    return { action: 'manage', label: `Keep ${name}`, terms: `Otherwise it ${outcome} on ${renewalDay}.` };
  }
  if (compareProductTiers(id, current.productId) < 0) {
    return {
      action: 'buy',
      label: `Switch to ${name}`,
      terms: `${price} from ${renewalDay}. ${RENEWAL_TERMS}`,
    };
  }
  const start = current.status === 'trial' ? 'from today, which ends your free trial' : 'from today';
  return { action: 'buy', label: `Upgrade to ${name}`, terms: `${price} ${start}. ${RENEWAL_TERMS}` };
}
