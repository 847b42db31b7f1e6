import type { Clock } from '@food-journal/core';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { array, mixed, number, object } from 'yup';
import type { KeyValueStorage } from '../dependencies/key-value-storage.ts';
import { parseStoredJson } from './parse-stored-json.ts';

const PERSISTED_KEY_ROOT = 'persisted';
const STORAGE_KEY_PREFIX = 'cache/';
/** Increase it when a persisted response changes shape; records of another version are fetched again. */
const CACHE_VERSION = 1;
// Android gives AsyncStorage 6 MB in all, and the cache must never crowd out the outbox.
export const MAX_CACHE_BYTES = 3_000_000;

const recordSchema = object({
  version: number().oneOf([CACHE_VERSION]).required(),
  queryKey: array().required(),
  updatedAt: number().required(),
  data: mixed().defined().nullable(),
});

/** The result of a query with this key is stored on the phone, and is available offline after a restart. */
export function createPersistedKey<const Parts extends QueryKey>(...parts: Parts) {
  return [PERSISTED_KEY_ROOT, ...parts] as const;
}

interface StoredQuery {
  queryKey: QueryKey;
  byteCount: number;
  usedAtMs: number;
}

/** Mirrors the queries with a persisted key into storage, one key each, evicting the least recently used. */
export class QueryPersister {
  private readonly storedQueries = new Map<string, StoredQuery>();
  private pendingWrites = Promise.resolve();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {}

  /** Restores the stored queries, then stores each change until the returned function is called. */
  async start(): Promise<() => void> {
    this.queryClient.setQueryDefaults([PERSISTED_KEY_ROOT], { gcTime: Infinity });
    const storageKeys = await listStorageKeys(this.storage);
    await Promise.all(storageKeys.map((storageKey) => this.restoreQuery(storageKey)));
    // Marks them stale without a request; another device may have changed them while the app was closed.
    await this.queryClient.invalidateQueries({ queryKey: [PERSISTED_KEY_ROOT], refetchType: 'none' });

    return this.queryClient.getQueryCache().subscribe((event) => {
      const queryKey = event.query.queryKey as QueryKey;
      if (queryKey[0] !== PERSISTED_KEY_ROOT) return;
      if (event.type === 'updated' && event.action.type === 'success') {
        this.pendingWrites = this.pendingWrites.then(() => this.storeQuery(queryKey));
      }
      const storedQuery = this.storedQueries.get(getStorageKey(queryKey));
      if (storedQuery) storedQuery.usedAtMs = this.clock.getCurrentTime().getTime();
    });
  }

  /** Resolves when every change so far has been written. */
  flush(): Promise<void> {
    return this.pendingWrites;
  }

  private async restoreQuery(storageKey: string): Promise<void> {
    const text = await this.storage.getItem(storageKey).catch(reportCacheError);
    const record = parseStoredJson(text, recordSchema);
    if (text === null || record === null) {
      await this.storage.removeItem(storageKey).catch(reportCacheError);
      return;
    }
    const { queryKey, data, updatedAt } = record;
    this.queryClient.setQueryData(queryKey, data, { updatedAt });
    this.storedQueries.set(storageKey, { queryKey, byteCount: getByteCount(text), usedAtMs: updatedAt });
  }

  private async storeQuery(queryKey: QueryKey): Promise<void> {
    const state = this.queryClient.getQueryState(queryKey);
    if (state === undefined) return;
    const storageKey = getStorageKey(queryKey);
    const text = JSON.stringify({
      version: CACHE_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    });
    const usedAtMs = this.clock.getCurrentTime().getTime();
    this.storedQueries.set(storageKey, { queryKey, byteCount: getByteCount(text), usedAtMs });
    try {
      await this.evictQueries();
      if (this.storedQueries.has(storageKey)) await this.storage.setItem(storageKey, text);
    } catch (error) {
      reportCacheError(error);
    }
  }

  private async evictQueries(): Promise<void> {
    const leastRecentlyUsedFirst = [...this.storedQueries].sort(
      ([, first], [, second]) => first.usedAtMs - second.usedAtMs,
    );
    let totalByteCount = leastRecentlyUsedFirst.reduce((sum, [, query]) => sum + query.byteCount, 0);

    for (const [storageKey, { queryKey, byteCount }] of leastRecentlyUsedFirst) {
      if (totalByteCount <= MAX_CACHE_BYTES) return;
      // A query that a mounted screen reads, such as the profile, is in use now.
      if (this.queryClient.getQueryCache().find({ queryKey })?.isActive()) continue;
      this.storedQueries.delete(storageKey);
      this.queryClient.removeQueries({ queryKey, exact: true });
      await this.storage.removeItem(storageKey);
      totalByteCount -= byteCount;
    }
  }
}

/** Removes every stored query from `storage`, and leaves its other keys. */
export async function deleteStoredQueries(storage: KeyValueStorage): Promise<void> {
  for (const storageKey of await listStorageKeys(storage)) {
    await storage.removeItem(storageKey).catch(reportCacheError);
  }
}

async function listStorageKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
}

function getStorageKey(queryKey: QueryKey): string {
  return STORAGE_KEY_PREFIX + hashKey(queryKey);
}

function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

// The server has everything that the cache holds, so a storage failure costs only offline reading.
function reportCacheError(error: unknown): null {
  console.warn('Query cache storage failed', error);
  return null;
}
