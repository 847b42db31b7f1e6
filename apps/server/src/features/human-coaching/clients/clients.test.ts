import { DAY_MS, MINUTE_MS } from '@food-journal/core';
import {
  createLinkedUsers,
  linkClient,
  listClients,
  sendMessage,
} from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = setUpTestServer();

describe('the client list', () => {
  test("summarises a client's last entry, new entries, unread messages and photos", async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createPhotoMeal({ occurredAt: '2027-01-14T12:00:00Z' });
    await client.createEntry('mood', { occurredAt: '2027-01-14T19:25:00Z' });
    await sendMessage(client, linkId);
    await sendMessage(coach, linkId);

    expect(await listClients(coach)).toMatchObject([
      {
        linkId,
        userId: client.id,
        name: 'Maya',
        linkedAt: '2027-01-14T20:00:00.000Z',
        unreadMessageCount: 1,
        newEntryCount: 2,
        lastEntry: { occurredAt: '2027-01-14T19:25:00.000Z', utcOffsetMinutes: 0, localDate: '2027-01-14' },
        recentPhotos: [{ photoId: meal.photoId }],
      },
    ]);
  });

  test("uses the invite's label for a client without a name", async () => {
    const coach = await server.createUser({ isCoach: true });

    await linkClient(coach, await server.createUser(), { label: 'Jonas' });

    expect(await listClients(coach)).toMatchObject([{ name: 'Jonas', lastEntry: null, newEntryCount: 0 }]);
  });

  test('runs the same number of queries for 1 and for 3 clients', async () => {
    const { coach } = await createLinkedUsers(server);
    const querySpy = vi.spyOn(server.pool, 'query');
    onTestFinished(() => querySpy.mockRestore());
    async function countQueries() {
      querySpy.mockClear();
      await listClients(coach);
      return querySpy.mock.calls.length;
    }
    const queryCountForOneClient = await countQueries();

    await linkClient(coach, await server.createUser());
    await linkClient(coach, await server.createUser());

    expect(await countQueries()).toBe(queryCountForOneClient);
  });
});

describe('reviewing a client', () => {
  test('groups the new entries by date, including a backdated one', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createEntry('meal');
    const backdatedMeal = await client.createEntry('meal', { occurredAt: '2026-12-01T12:00:00Z' });

    expect((await coach.callEndpoint('getClientReview', { linkId })).days).toEqual([
      { localDate: '2027-01-14', newEntryIds: [meal.id] },
      { localDate: '2026-12-01', newEntryIds: [backdatedMeal.id] },
    ]);
  });

  test('leaves an entry new when it arrived after the reviewed snapshot', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    await client.createEntry('meal');
    const { snapshotAt } = await coach.callEndpoint('getClientReview', { linkId });
    server.clock.advanceTime(MINUTE_MS);
    const laterMeal = await client.createEntry('meal');

    await coach.callEndpoint('markClientReviewed', { linkId, snapshotAt });

    expect((await coach.callEndpoint('getClientReview', { linkId })).days).toMatchObject([
      { newEntryIds: [laterMeal.id] },
    ]);
  });

  test.each([
    { change: 'sharing a private entry', isPrivate: true, changes: { isPrivate: false }, newEntryCount: 1 },
    { change: 'editing a reviewed entry', isPrivate: false, changes: { note: 'Edited' }, newEntryCount: 0 },
  ])('counts $newEntryCount new after $change', async ({ isPrivate, changes, newEntryCount }) => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createEntry('meal', { isPrivate });
    await coach.callEndpoint('markClientReviewed', {
      linkId,
      snapshotAt: server.clock.getCurrentTime().toISOString(),
    });
    server.clock.advanceTime(MINUTE_MS);

    await client.callEndpoint('updateEntry', { id: meal.id, ...changes });

    expect(await listClients(coach)).toMatchObject([{ newEntryCount }]);
  });

  test('does not mark later entries as reviewed when snapshotAt is in the future', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    await coach.callEndpoint('markClientReviewed', { linkId, snapshotAt: '2030-01-01T00:00:00Z' });
    server.clock.advanceTime(DAY_MS);

    await client.createEntry('meal');

    expect(await listClients(coach)).toMatchObject([{ newEntryCount: 1 }]);
  });
});
