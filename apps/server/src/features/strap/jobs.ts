import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { enqueueJob, type Job } from '../../worker/job.ts';
import { revokeStrapAccess } from './access-tokens.ts';
import {
  deleteDisconnectedConnection,
  findConnection,
  findRateLimitReset,
  saveRateLimitReset,
} from './queries.ts';
import { StrapRateLimitError, StrapRequestError } from './strap-source.ts';
import { syncStrap } from './sync-strap.ts';

type StrapJob = Job<{ userId: string }>;

export const syncStrapJob: StrapJob = {
  name: 'sync_strap',
  // About 30 minutes of retries; the app's next sync request starts anew.
  maxAttemptCount: 8,
  async run(dependencies, { userId }) {
    try {
      await runWithinRateLimit(dependencies, syncStrapJob, userId, () => syncStrap(dependencies, userId));
    } catch (error) {
      if (!(error instanceof StrapRequestError)) throw error;
      dependencies.logger.error({ err: error, userId }, 'Strap sync failed and is not retried');
    }
  },
};

export const revokeStrapAccessJob: StrapJob = {
  name: 'revoke_strap_access',
  async run(dependencies, { userId }) {
    // After a reconnection, revoking would withdraw the new grant.
    const connection = await findConnection(dependencies.database, userId);
    if (!connection?.isDisconnected) return;
    await runWithinRateLimit(dependencies, revokeStrapAccessJob, userId, async () => {
      await revokeStrapAccess(dependencies, userId);
      await deleteDisconnectedConnection(dependencies.database, userId);
    });
  },
};

export function enqueueStrapJob(
  database: Database,
  job: StrapJob,
  userId: string,
  runAt?: Date,
): Promise<void> {
  return enqueueJob(database, job, { userId }, { runAt, jobKey: `${job.name}:${userId}` });
}

/** Runs `operation`, or postpones `job` while the quota that all users share is exhausted. */
async function runWithinRateLimit(
  dependencies: ServerDependencies,
  job: StrapJob,
  userId: string,
  operation: () => Promise<void>,
): Promise<void> {
  const { database, clock } = dependencies;
  const knownResetTime = await findRateLimitReset(dependencies);
  if (knownResetTime !== undefined) return enqueueStrapJob(database, job, userId, knownResetTime);
  try {
    await operation();
  } catch (error) {
    if (!(error instanceof StrapRateLimitError)) throw error;
    const resetTime = new Date(clock.getCurrentTime().getTime() + error.retryAfterMs);
    await saveRateLimitReset(database, resetTime);
    await enqueueStrapJob(database, job, userId, resetTime);
  }
}
