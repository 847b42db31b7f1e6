import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { enqueueJob, type Job } from '../../../worker/job.ts';
import { users } from '../../auth/tables.ts';
import { deleteCredentials } from '../../auth/users.ts';
import { endCoachingOfUser } from '../../human-coaching/links/queries.ts';
import { revokeStrapAccess } from '../../strap/access-tokens.ts';

export const eraseAccountJob: Job<{ userId: string }> = {
  name: 'erase_account',
  async run(dependencies, { userId }) {
    const { database, logger, photoStorage } = dependencies;
    // A provider outage must not delay the erasure, which destroys the only copy of the tokens anyway.
    await revokeStrapAccess(dependencies, userId).catch((error: unknown) =>
      logger.warn({ err: error }, 'Strap tokens were erased without revocation'),
    );
    // Every table with user data cascades from users. Rows go first, so that no upload can commit a new file.
    await database.delete(users).where(eq(users.id, userId));
    await photoStorage.deleteUserPhotos(userId);
  },
};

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
