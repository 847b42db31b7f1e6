import type { Job } from '../../worker/job.ts';
import { findSubscriptionById } from './queries.ts';
import { requireVerifier } from './receipt-verifier.ts';

/** Google Play refunds a purchase that is not acknowledged within 3 days; the default retries span that long. */
export const acknowledgeSubscriptionJob: Job<{ subscriptionId: string }> = {
  name: 'acknowledge_subscription',
  async run({ database, receiptVerifiers }, { subscriptionId }) {
    const row = await findSubscriptionById(database, subscriptionId);
    if (row === undefined) return;

    // Read again, because the app or an earlier attempt can have acknowledged it.
    const verifier = requireVerifier(receiptVerifiers, row.store);
    const subscription = await verifier.fetchSubscription(row);
    if (subscription?.needsAcknowledgement) await verifier.acknowledgeSubscription?.(row, subscription);
  },
};
