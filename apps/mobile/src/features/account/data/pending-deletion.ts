import type { AccountScope } from '../scope/account-scope.ts';

/** Stored from a deletion request until its outcome is known, because a deleted account only answers 401. */
const STORAGE_KEY = 'pending-deletion';

export async function requestAccountDeletion({ api, storage }: AccountScope): Promise<void> {
  // Rejects when the phone is offline or the session has expired, neither of which may count as a deletion.
  await api.callEndpoint('getProfile', {});
  await storage.setItem(STORAGE_KEY, 'true').catch(reportStorageError);
  await api.callEndpoint('deleteAccount', {});
}

export async function hasPendingDeletion({ storage }: AccountScope): Promise<boolean> {
  return (await storage.getItem(STORAGE_KEY).catch(reportStorageError)) !== null;
}

/** Call it when a response shows that the account still exists. */
export async function clearPendingDeletion({ storage }: AccountScope): Promise<void> {
  await storage.removeItem(STORAGE_KEY).catch(reportStorageError);
}

// A storage failure must not prevent a deletion, a profile read or the end of a session.
function reportStorageError(error: unknown): null {
  console.warn(`Cannot access the storage key ${STORAGE_KEY}`, error);
  return null;
}
