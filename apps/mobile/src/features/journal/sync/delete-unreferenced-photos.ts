import type { AppDependencies } from '../../../dependencies/app-dependencies.ts';
import type { KeyValueStorage } from '../../../dependencies/key-value-storage.ts';
import { readMutations } from '../../../outbox/mutation-store.ts';
import { filterMutationsByName, type Mutation } from '../../../outbox/mutation.ts';
import { createAccountStorage, listStoredUserIds } from '../../../storage/account-storage.ts';

/**
 * Deletes the photo files that no account's outbox references. A crash leaves one between an import and
 * its enqueue, or between an upload and its release. No import may be in progress.
 */
export async function deleteUnreferencedPhotos({
  photoFiles,
  storage,
}: Pick<AppDependencies, 'photoFiles' | 'storage'>): Promise<void> {
  const fileNames = photoFiles.listFileNames();
  if (fileNames.length === 0) return;

  const mutations = await readMutationsOfAllAccounts(storage);
  // An unreadable record can reference any of the files.
  if (mutations.some(({ name }) => name === 'unreadableRecord')) return;

  const uploads = filterMutationsByName(mutations, 'uploadPhoto');
  const referencedNames = new Set(uploads.map(({ input }) => input.fileName));
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await photoFiles.deletePhoto(fileName);
  }
}

async function readMutationsOfAllAccounts(storage: KeyValueStorage): Promise<Mutation[]> {
  const userIds = await listStoredUserIds(storage);
  const outboxes = await Promise.all(
    userIds.map((userId) => readMutations(createAccountStorage(storage, userId))),
  );
  return outboxes.flat();
}
