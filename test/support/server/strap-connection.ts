import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { saveConnection } from '@food-journal/server/features/strap/queries.ts';

/** Stores the connection that remains after the provider has rejected the user's refresh token. */
export function insertRevokedStrapConnection(
  { database, clock }: ServerDependencies,
  userId: string,
): Promise<void> {
  const currentInstant = clock.getCurrentTime().toISOString();
  return saveConnection(database, {
    userId,
    encryptedTokens: null,
    isDisconnected: false,
    syncRequestedAt: currentInstant,
    lastSyncAt: currentInstant,
    isSyncPending: false,
  });
}
