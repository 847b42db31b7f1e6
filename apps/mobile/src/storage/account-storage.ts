import type { KeyValueStorage } from '../dependencies/key-value-storage.ts';

const ACCOUNT_KEY_ROOT = 'account';

export interface AccountStorage extends KeyValueStorage {
  /** Rejects every later write, so that a request still in flight cannot store data after sign-out. */
  close(): void;
  /** Closes the storage and removes all of its keys. */
  erase(): Promise<void>;
}

/** A view of `storage` that holds only the keys of one account. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `${ACCOUNT_KEY_ROOT}/${userId}/`;
  let isClosed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (isClosed) throw new Error(`Cannot write ${key}: the account storage is closed`);
      await storage.setItem(prefix + key, value);
    },
    close() {
      isClosed = true;
    },
    async erase() {
      isClosed = true;
      await Promise.all((await getAllKeys()).map((key) => storage.removeItem(prefix + key)));
    },
  };
}

/** Returns the id of each account that has a key in `storage`. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const userIds = (await storage.getAllKeys()).flatMap((key) => {
    const [root, userId] = key.split('/');
    return root === ACCOUNT_KEY_ROOT && userId !== undefined ? [userId] : [];
  });
  return [...new Set(userIds)];
}
