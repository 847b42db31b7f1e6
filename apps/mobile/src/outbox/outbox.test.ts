import { MINUTE_MS } from '@food-journal/core';
import { createMemoryStorage } from '@food-journal/test/support/phone/memory-storage.ts';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { RequestError } from '../api/request-error.ts';
import { MutationQueue } from './mutation-queue.ts';
import { readMutations } from './mutation-store.ts';
import { Outbox } from './outbox.ts';

const NETWORK_ERROR = new RequestError('network_error', 'No response');
const REJECTION = new RequestError('invalid_input', 'Invalid', { statusCode: 400 });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Starts an outbox whose requests for the ids in `errors` throw, and for the ids in `stalledIds` never end. */
async function startOutbox({ storage = createMemoryStorage(), errors = {}, stalledIds = [] } = {}) {
  const sentIds = [];
  async function send({ id }) {
    sentIds.push(id);
    if (stalledIds.includes(id)) await new Promise(() => {});
    if (errors[id]) throw errors[id];
  }
  const queue = new MutationQueue(storage, await readMutations(storage));
  const outbox = new Outbox(queue, () => ({
    updateEntry: { send },
    uploadPhoto: { send },
    unreadableRecord: { send },
  }));
  outbox.start();
  return { outbox, storage, errors, sentIds };
}

function buildDraft(id, fields = {}) {
  return { id, name: 'updateEntry', input: {}, orderingKeys: [id], ...fields };
}

function runPendingWork() {
  return vi.advanceTimersByTimeAsync(0);
}

describe('order', () => {
  test('queues a mutation after an earlier one with the same key', async () => {
    const { outbox, sentIds } = await startOutbox({ errors: { first: NETWORK_ERROR } });

    await outbox.enqueue(
      buildDraft('first'),
      buildDraft('second', { orderingKeys: ['first'] }),
      buildDraft('unrelated'),
    );
    await runPendingWork();

    expect(sentIds).toEqual(['first', 'unrelated']);
  });

  test('a preceding key delays no later mutation', async () => {
    const { outbox, sentIds } = await startOutbox({ stalledIds: ['upload'] });

    await outbox.enqueue(buildDraft('upload', { precedingKeys: ['profile'] }), buildDraft('profile'));

    expect(sentIds).toEqual(['upload', 'profile']);
  });

  test('slow uploads delay no other mutation', async () => {
    const uploadIds = ['a', 'b', 'c', 'd', 'e'];
    const { outbox, sentIds } = await startOutbox({ stalledIds: uploadIds });

    await outbox.enqueue(
      ...uploadIds.map((id) => buildDraft(id, { name: 'uploadPhoto' })),
      buildDraft('update'),
    );

    expect(sentIds).toEqual(['a', 'b', 'update']);
  });

  test('is kept across a restart', async () => {
    const ids = Array.from({ length: 12 }, (_, index) => `mutation-${12 - index}`);
    const { outbox, storage } = await startOutbox();
    outbox.stop();
    await Promise.all(ids.map((id) => outbox.enqueue(buildDraft(id, { orderingKeys: ['entry'] }))));

    const { sentIds } = await startOutbox({ storage });
    await runPendingWork();

    expect(sentIds).toEqual(ids);
  });
});

describe('retries', () => {
  test.each([
    NETWORK_ERROR,
    new RequestError('rate_limited', 'Status 429', { statusCode: 429 }),
    new RequestError('internal_error', 'Status 500', { statusCode: 500 }),
  ])('continue without limit after $message', async (error) => {
    const { outbox, errors } = await startOutbox({ errors: { update: error } });
    await outbox.enqueue(buildDraft('update'));
    await vi.advanceTimersByTimeAsync(120 * MINUTE_MS);
    expect(outbox.getMutations()).toHaveLength(1);

    delete errors.update;
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(outbox.getMutations()).toEqual([]);
  });

  test('back off', async () => {
    const { outbox, sentIds } = await startOutbox({ errors: { update: NETWORK_ERROR } });

    await outbox.enqueue(buildDraft('update'));
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sentIds.length).toBeLessThanOrEqual(7);
  });

  test('happen at once on retryNow', async () => {
    const { outbox, sentIds } = await startOutbox({ errors: { update: NETWORK_ERROR } });
    await outbox.enqueue(buildDraft('update'));
    await runPendingWork();

    outbox.retryNow();

    expect(sentIds).toEqual(['update', 'update']);
  });

  test('pause after a 401', async () => {
    const errors = { update: new RequestError('unauthenticated', 'Expired', { statusCode: 401 }) };
    const { outbox, sentIds } = await startOutbox({ errors });

    await outbox.enqueue(buildDraft('update'));
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(sentIds).toEqual(['update']);
  });
});

describe('a rejected mutation', () => {
  test('stays stored with its reason', async () => {
    const { outbox, storage } = await startOutbox({ errors: { update: REJECTION } });

    await outbox.enqueue(buildDraft('update'));
    await runPendingWork();

    expect(await readMutations(storage)).toMatchObject([{ id: 'update', rejectionCode: 'invalid_input' }]);
  });

  test('blocks only the mutations that require it', async () => {
    const { outbox, sentIds } = await startOutbox({ errors: { create: REJECTION } });

    await outbox.enqueue(
      buildDraft('create'),
      buildDraft('update', { orderingKeys: ['create'], requiredIds: ['create'] }),
      buildDraft('delete', { orderingKeys: ['create'] }),
    );
    await runPendingWork();

    expect(sentIds).toEqual(['create', 'delete']);
  });

  test('is discarded together with the mutations that require it', async () => {
    const { outbox } = await startOutbox({ errors: { create: REJECTION } });
    await outbox.enqueue(buildDraft('create'), buildDraft('upload', { requiredIds: ['create'] }));
    await runPendingWork();

    await outbox.discard('create');

    expect(outbox.getMutations()).toEqual([]);
  });
});

describe('undo', () => {
  test('removes a mutation inside its window, also after a reconnect', async () => {
    const { outbox, sentIds } = await startOutbox();
    await outbox.enqueueWithUndo(buildDraft('delete'), 5000);
    outbox.retryNow();

    await outbox.undo('delete');
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sentIds).toEqual([]);
  });

  test('is refused after the window', async () => {
    const { outbox } = await startOutbox({ errors: { delete: NETWORK_ERROR } });
    await outbox.enqueueWithUndo(buildDraft('delete'), 5000);

    await vi.advanceTimersByTimeAsync(5000);

    expect(await outbox.undo('delete')).toBe(false);
  });
});

describe('device storage', () => {
  test('when it fills up, enqueue rejects and stores none of its drafts', async () => {
    const { outbox, storage } = await startOutbox();
    const { setItem } = storage;
    storage.setItem = vi.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error('Disk full'));

    await expect(outbox.enqueue(buildDraft('create'), buildDraft('upload'))).rejects.toThrow('Disk full');

    expect(await readMutations(storage)).toEqual([]);
  });

  test('a corrupt record is reported as rejected', async () => {
    const storage = createMemoryStorage();
    await storage.setItem('outbox/corrupt', '{"id":"cor');

    const { outbox } = await startOutbox({ storage });

    expect(outbox.getMutations()).toMatchObject([{ id: 'corrupt', rejectionCode: 'unreadable_record' }]);
  });
});
