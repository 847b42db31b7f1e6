import type { Session } from '@food-journal/core';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../../../api/api-client.ts';
import { createQueryClient } from '../../../api/query-client.ts';
import type { AppDependencies } from '../../../dependencies/app-dependencies.ts';
import type { KeyValueStorage } from '../../../dependencies/key-value-storage.ts';
import { MutationQueue } from '../../../outbox/mutation-queue.ts';
import { readMutations } from '../../../outbox/mutation-store.ts';
import { Outbox } from '../../../outbox/outbox.ts';
import { createAccountStorage, listStoredUserIds } from '../../../storage/account-storage.ts';
import { deleteStoredQueries, QueryPersister } from '../../../storage/query-persister.ts';
import { JournalCache } from '../../journal/data/journal-cache.ts';
import { deleteUnreferencedPhotos } from '../../journal/sync/delete-unreferenced-photos.ts';
import { createMutationHandlers } from './mutation-handlers.ts';

export type AccountScopeDependencies = Pick<
  AppDependencies,
  'apiUrl' | 'clock' | 'generateId' | 'photoFiles' | 'storage'
>;

/** The requests, caches and stored data of one signed-in account. Nothing in it is shared with another. */
export interface AccountScope extends Pick<AppDependencies, 'generateId' | 'photoFiles'> {
  userId: string;
  api: ApiClient;
  journalCache: JournalCache;
  outbox: Outbox;
  queryClient: QueryClient;
  /** Holds this account's keys only; `eraseData` removes them. */
  storage: KeyValueStorage;
  /** Resolves when the query cache is stored. A mutation handler awaits it before it finishes. */
  flushCache: () => Promise<void>;
  /** Stops sending and storing. Unsent mutations stay on the phone for the account's next session. */
  close: () => void;
  /** Removes everything of this account from the phone, unsent mutations and photos included. */
  eraseData: () => Promise<void>;
}

/** Restores the account's cache and outbox, and starts sending. */
export async function openAccountScope(
  dependencies: AccountScopeDependencies,
  { token, userId }: Session,
  onUnauthenticated: () => void,
): Promise<AccountScope> {
  const { apiUrl, clock, generateId, photoFiles } = dependencies;
  await deleteOtherAccountCaches(dependencies.storage, userId);
  // A failure must not lock the user out, and the next start tries again.
  await deleteUnreferencedPhotos(dependencies).catch((error: unknown) =>
    console.warn('Cannot delete unreferenced photos', error),
  );
  const storage = createAccountStorage(dependencies.storage, userId);
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, storage, clock);
  const [stopPersister, mutations] = await Promise.all([persister.start(), readMutations(storage)]);
  const outbox: Outbox = new Outbox(new MutationQueue(storage, mutations), () =>
    createMutationHandlers(scope),
  );

  const scope: AccountScope = {
    userId,
    generateId,
    photoFiles,
    api: createApiClient({ apiUrl, token, onUnauthenticated }),
    journalCache: new JournalCache(queryClient, userId),
    outbox,
    queryClient,
    storage,
    flushCache: () => persister.flush(),
    close() {
      outbox.stop();
      stopPersister();
      storage.close();
      queryClient.clear();
    },
    async eraseData() {
      outbox.stop();
      stopPersister();
      try {
        for (const { id } of outbox.getMutations()) await outbox.discard(id);
      } finally {
        await storage.erase();
      }
    },
  };
  outbox.start();
  return scope;
}

/** An expired account keeps its unsent mutations, but two caches could fill the device's storage quota. */
async function deleteOtherAccountCaches(storage: KeyValueStorage, currentUserId: string): Promise<void> {
  for (const userId of await listStoredUserIds(storage)) {
    if (userId !== currentUserId) await deleteStoredQueries(createAccountStorage(storage, userId));
  }
}
