import { createMemoryStorage } from '@food-journal/test/support/phone/memory-storage.ts';
import { createTestClock } from '@food-journal/test/support/test-clock.ts';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createPersistedKey, MAX_CACHE_BYTES, QueryPersister } from './query-persister.ts';

const LARGE_DATA = 'a'.repeat(0.4 * MAX_CACHE_BYTES);

async function startPersister(storage = createMemoryStorage()) {
  const clock = createTestClock();
  const queryClient = new QueryClient();
  const persister = new QueryPersister(queryClient, storage, clock);
  await persister.start();

  async function storeData(queryKey, data) {
    clock.advanceTime(1);
    queryClient.setQueryData(queryKey, data);
    await persister.flush();
  }

  function observeQuery(queryKey) {
    clock.advanceTime(1);
    return new QueryObserver(queryClient, { queryKey, staleTime: Infinity }).subscribe(() => {});
  }

  return { storage, queryClient, storeData, observeQuery };
}

async function listRestoredNames(storage) {
  const { queryClient } = await startPersister(storage);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey.at(-1));
}

test('restores a query after a restart', async () => {
  const { storage, storeData } = await startPersister();
  await storeData(createPersistedKey('week'), { entries: [] });

  const { queryClient } = await startPersister(storage);

  expect(queryClient.getQueryData(createPersistedKey('week'))).toEqual({ entries: [] });
});

test('marks a restored query as stale', async () => {
  const { storage, storeData } = await startPersister();
  await storeData(createPersistedKey('week'), { entries: [] });

  const { queryClient } = await startPersister(storage);

  expect(queryClient.getQueryState(createPersistedKey('week')).isInvalidated).toBe(true);
});

test('does not store a query without a persisted key', async () => {
  const { storage, storeData } = await startPersister();

  await storeData(['client-journal'], { entries: [] });

  expect(await storage.getAllKeys()).toEqual([]);
});

test('evicts the least recently used query above 3 MB', async () => {
  const { storage, storeData, observeQuery } = await startPersister();
  await storeData(createPersistedKey('first'), LARGE_DATA);
  await storeData(createPersistedKey('second'), LARGE_DATA);
  const unsubscribe = observeQuery(createPersistedKey('first'));
  unsubscribe();

  await storeData(createPersistedKey('third'), LARGE_DATA);

  expect(await listRestoredNames(storage)).toEqual(['first', 'third']);
});

test('does not evict a query that a screen is reading', async () => {
  const { storage, storeData, observeQuery } = await startPersister();
  await storeData(createPersistedKey('first'), LARGE_DATA);
  observeQuery(createPersistedKey('first'));
  await storeData(createPersistedKey('second'), LARGE_DATA);

  await storeData(createPersistedKey('third'), LARGE_DATA);

  expect(await listRestoredNames(storage)).toEqual(['first', 'third']);
});

test('removes a corrupt record', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('cache/week', '{"version":1,"que');

  await startPersister(storage);

  expect(await storage.getAllKeys()).toEqual([]);
});
