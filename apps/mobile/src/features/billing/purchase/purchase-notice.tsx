import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { getErrorText } from '../../../api/error-text.ts';
import { RequestError } from '../../../api/request-error.ts';
import { Notice } from '../../../ui/notice.tsx';
import { isPurchaseUnconfirmed, type PurchaseMutation, type PurchaseOutcome } from './use-purchase.ts';

const OUTCOME_NOTICES: Record<
  Exclude<PurchaseOutcome, 'cancelled'>,
  { icon: LucideIcon; message: string }
> = {
  verified: { icon: Check, message: 'Thank you. Your subscription is up to date.' },
  pending: {
    icon: Hourglass,
    message: 'Your purchase is waiting for approval. It starts as soon as the store confirms it.',
  },
  nothing_to_restore: { icon: Info, message: 'We found no active subscription for this store account.' },
  wrong_store_account: {
    icon: Info,
    message: 'Sign in to the store account that bought your subscription to change it.',
  },
  unavailable: { icon: CircleAlert, message: 'This can’t be bought on this phone at the moment.' },
  failed: { icon: CircleAlert, message: 'The purchase didn’t go through. Please try again.' },
};

/** The outcome of the last purchase or restore. */
export function PurchaseNotice({ purchase }: { purchase: PurchaseMutation }) {
  const { data: outcome, error } = purchase;
  if (isPurchaseUnconfirmed(purchase)) {
    return (
      <Notice
        role="alert"
        icon={Hourglass}
        message="The store has your purchase, but we couldn’t confirm it yet. There’s no need to pay again."
        actions={[{ label: 'Try again', onPress: () => purchase.mutate({ type: 'restore' }) }]}
      />
    );
  }
  if (error !== null) {
    const message =
      error instanceof RequestError ? getErrorText(error) : 'We couldn’t reach the store. Please try again.';
    return <Notice role="alert" icon={CircleAlert} message={message} />;
  }
  return outcome === undefined || outcome === 'cancelled' ? null : (
    <Notice role="alert" {...OUTCOME_NOTICES[outcome]} />
  );
}
