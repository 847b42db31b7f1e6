import { DAY_MS } from '@food-journal/core';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { enqueueJob, type Job } from '../../../worker/job.ts';
import { users } from '../../auth/tables.ts';
import { deleteCredentials, readUser } from '../../auth/users.ts';
import { endCoachingOfUser } from '../../human-coaching/links/queries.ts';
import { revokeStrapAccess } from '../../strap/access-tokens.ts';

const REVOCATION_RETRY_PERIOD_MS = DAY_MS;

export const eraseAccountJob: Job<{ userId: string }> = {
  name: 'erase_account',
  async run(dependencies, { userId }) {
    const { database, photoStorage } = dependencies;
    await revokeStrapAccessBeforeErasure(dependencies, userId);
    // Every table with user data cascades from users. Rows go first, so that no upload can commit a new file.
    await database.delete(users).where(eq(users.id, userId));
    await photoStorage.deleteUserPhotos(userId);
  },
};

/**
 * The erasure destroys the only copy of the tokens, so a failure rejects and the job is retried. After
 * `REVOCATION_RETRY_PERIOD_MS` it is only logged, so that a provider cannot block the erasure.
 */
async function revokeStrapAccessBeforeErasure(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const { clock, database, logger } = dependencies;
  try {
    await revokeStrapAccess(dependencies, userId);
  } catch (error) {
    const { closedAt } = await readUser(database, userId);
    const currentTimeMs = clock.getCurrentTime().getTime();
    if (closedAt !== null && currentTimeMs - Date.parse(closedAt) < REVOCATION_RETRY_PERIOD_MS) throw error;
    logger.warn({ err: error }, 'Strap tokens are erased without revocation');
  }
}

/** Ends all access to the account at once and enqueues the erasure of its data. */
export function closeAccount(dependencies: ServerDependencies, userId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const closedAt = transaction.clock.getCurrentTime().toISOString();
    await transaction.database.update(users).set({ closedAt }).where(eq(users.id, userId));
    await deleteCredentials(transaction.database, userId);
    await endCoachingOfUser(transaction, userId);
    await enqueueJob(transaction.database, eraseAccountJob, { userId });
  });
}
