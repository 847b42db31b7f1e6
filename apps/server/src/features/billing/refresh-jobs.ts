import { enqueueJob, type Job, type ScheduledJob } from '../../worker/job.ts';
import { findSubscriptionById, selectOverdueSubscriptionIds } from './queries.ts';
import { syncSubscription } from './sync-subscription.ts';

export const refreshSubscriptionJob: Job<{ subscriptionId: string }> = {
  name: 'refresh_subscription',
  // The next scheduled run enqueues it again.
  maxAttemptCount: 1,
  async run(dependencies, { subscriptionId }) {
    const row = await findSubscriptionById(dependencies.database, subscriptionId);
    if (row !== undefined) await syncSubscription(dependencies, row);
  },
};

/** Recovers from a lost notification, which would otherwise leave a paying user on the Paywall. */
export const refreshOverdueSubscriptionsJob: ScheduledJob = {
  name: 'refresh_overdue_subscriptions',
  schedule: '20 * * * *',
  async run({ database, clock }) {
    for (const subscriptionId of await selectOverdueSubscriptionIds(database, clock.getCurrentTime())) {
      await enqueueJob(
        database,
        refreshSubscriptionJob,
        { subscriptionId },
        { jobKey: `refresh:${subscriptionId}` },
      );
    }
  },
};
