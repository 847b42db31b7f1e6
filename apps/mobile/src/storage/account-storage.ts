import type { KeyValueStorage } from '../dependencies/key-value-storage.ts';

export interface AccountStorage extends KeyValueStorage {
  /** Rejects every later write, so that a request still in flight cannot store data after sign-out. */
  close(): void;
  /** Closes the storage and removes all of its keys. */
  erase(): Promise<void>;
}

/** A view of `storage` that holds only the keys of one account. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `account/${userId}/`;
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
