import CreditCard from 'lucide-react-native/icons/credit-card';
import { Notice } from '../../ui/notice.tsx';
import { STORE_NAMES } from './labels.ts';
import { useEntitlement } from './queries.ts';
import { useOpenStoreSubscriptions } from './use-open-store-subscriptions.ts';

/** For a user who no longer needs their subscription. Renders nothing unless the store will charge for it again. */
export function StoreBillingNotice() {
  const { subscription } = useEntitlement();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  if (!subscription?.renewalProductId || subscription.status === 'expired') return null;

  return (
    <Notice
      icon={CreditCard}
      tone="mood"
      title="Your subscription still renews"
      message={`We can’t stop it for you. Cancel it in ${STORE_NAMES[subscription.store]} so that you aren’t charged again.`}
      actions={[{ label: 'Manage subscription', onPress: () => openStoreSubscriptions(subscription) }]}
    />
  );
}
