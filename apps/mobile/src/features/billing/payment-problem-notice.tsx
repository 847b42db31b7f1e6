import CreditCard from 'lucide-react-native/icons/credit-card';
import { Notice } from '../../ui/notice.tsx';
import { STORE_NAMES } from './labels.ts';
import { useEntitlement } from './queries.ts';
import { useActiveSubscription } from './use-active-subscription.ts';
import { useFormatDay } from './use-format-day.ts';
import { useOpenStoreSubscriptions } from './use-open-store-subscriptions.ts';

/** Renders nothing unless the store failed to take the last payment. */
export function PaymentProblemNotice() {
  const { subscription } = useEntitlement();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const formatDay = useFormatDay();
  const isActive = useActiveSubscription() !== null;
  if (subscription?.status !== 'grace_period' && subscription?.status !== 'on_hold') return null;

  const consequence = isActive
    ? `by ${formatDay(subscription.expiresAt)} to keep your subscription`
    : 'to restart your subscription';
  return (
    <Notice
      icon={CreditCard}
      tone="mood"
      title="Your last payment didn’t go through"
      message={`Update your payment method in ${STORE_NAMES[subscription.store]} ${consequence}.`}
      actions={[{ label: 'Update payment method', onPress: () => openStoreSubscriptions(subscription) }]}
    />
  );
}
