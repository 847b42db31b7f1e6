import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { getErrorText } from '../../../api/error-text.ts';
import { isPermanentFailure, RequestError } from '../../../api/request-error.ts';
import { Notice } from '../../../ui/notice.tsx';
import type { PurchaseMutation, PurchaseOutcome } from './use-purchase.ts';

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
export function PurchaseNotice({
  purchase: { data: outcome, error, mutate },
}: {
  purchase: PurchaseMutation;
}) {
  if (error === null) {
    if (outcome === undefined || outcome === 'cancelled') return null;
    return <Notice role="alert" {...OUTCOME_NOTICES[outcome]} />;
  }
  if (!(error instanceof RequestError)) {
    return (
      <Notice role="alert" icon={CircleAlert} message="We couldn’t reach the store. Please try again." />
    );
  }
  if (isPermanentFailure(error))
    return <Notice role="alert" icon={CircleAlert} message={getErrorText(error)} />;
  return (
    <Notice
      role="alert"
      icon={Hourglass}
      message="The store has your purchase, but we couldn’t confirm it yet. There’s no need to pay again."
      actions={[{ label: 'Try again', onPress: () => mutate({ type: 'restore' }) }]}
    />
  );
}
