import { createWhoopRecord } from '@food-journal/test/mocks/whoop.ts';
import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import { buildNewMessage } from '@food-journal/test/support/server/ai-coach.ts';
import {
  createLinkedUsers,
  linkClient,
  listClients,
  sendMessage,
} from '@food-journal/test/support/server/coaching.ts';
import { createStrapUser } from '@food-journal/test/support/server/strap.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';
import { syncStrap } from '../strap/sync-strap.ts';

const server = setUpTestServer();

test.each(['createAiCoachMessage', 'listAiCoachMessages'])(
  'refuses %s to a client, even one with a store plan',
  async (endpointName) => {
    const { client } = await createLinkedUsers(server);

    const response = await client.sendRequest(endpointName, buildNewMessage());

    expect(response.body.error.code).toBe('plan_required');
  },
);

test('keeps the comment on a workout that syncs again', async () => {
  const { whoop, user, connectStrap } = await createStrapUser(server);
  const record = createWhoopRecord({
    start: '2027-01-13T18:00:00Z',
    end: '2027-01-13T18:45:00Z',
    sport_name: 'running',
  });
  whoop.workouts = [record];
  await connectStrap();
  const coach = await server.createUser({ isCoach: true });
  const link = await linkClient(coach, user);
  const [workout] = await user.listEntries();
  const comment = await sendMessage(coach, link.id, { entryId: workout.id });
  record.end = '2027-01-13T19:00:00Z';

  await syncStrap(server.dependencies, user.id);

  expect(await user.callEndpoint('getThread', { linkId: link.id })).toMatchObject({
    messages: [comment],
    entries: [{ id: workout.id, durationMinutes: 60 }],
  });
});

describe.each([
  { phase: 'before erasure', finishDeletion: () => Promise.resolve() },
  { phase: 'after erasure', finishDeletion: () => server.runJobs() },
])('deleting an account, $phase', ({ finishDeletion }) => {
  async function createCoachedClient() {
    const coach = await server.createUser({ isCoach: true });
    const client = await server.createUser({ productId: null });
    const link = await linkClient(coach, client);
    const meal = await client.createEntry('meal');
    await sendMessage(coach, link.id, { entryId: meal.id });
    await sendMessage(client, link.id);
    return { coach, client, meal };
  }

  async function deleteAccount(user) {
    await user.callEndpoint('deleteAccount');
    await finishDeletion();
  }

  test("removes the client from the coach's list and unread count", async () => {
    const { coach, client } = await createCoachedClient();

    await deleteAccount(client);

    expect(await listClients(coach)).toEqual([]);
    expect(await coach.callEndpoint('getUnreadMessageCount')).toEqual({ unreadMessageCount: 0 });
  });

  test("frees the client's seat", async () => {
    const { coach, client } = await createCoachedClient();

    await deleteAccount(client);

    expect(await coach.callEndpoint('getEntitlement')).toMatchObject({ seats: { usedSeatCount: 0 } });
  });

  test('leaves the client an entry that the coach commented on', async () => {
    const { coach, client, meal } = await createCoachedClient();

    await deleteAccount(coach);

    expect(await client.listEntries()).toEqual([meal]);
  });

  test('makes the client a journaler without a plan', async () => {
    const { coach, client } = await createCoachedClient();

    await deleteAccount(coach);

    expect(await client.callEndpoint('getProfile')).toMatchObject({ role: 'journaler' });
    expect(await client.callEndpoint('getEntitlement')).toMatchObject({ plan: 'none' });
  });

  test('lets the client join another coach', async () => {
    const { coach, client } = await createCoachedClient();
    await deleteAccount(coach);

    const link = await linkClient(await server.createUser({ isCoach: true }), client);

    expect(link.status).toBe('active');
  });

  test("invalidates the coach's open invites", async () => {
    const coach = await server.createUser({ isCoach: true });
    const { code } = await coach.callEndpoint('createInvite');

    await deleteAccount(coach);

    expect((await server.createClient().sendRequest('previewInvite', { code })).statusCode).toBe(404);
  });
});

describe("erasing the coach's account", () => {
  async function eraseAccount(user) {
    await user.callEndpoint('deleteAccount');
    await server.runJobs();
  }

  test("keeps only the client's own messages in the thread", async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    await sendMessage(coach, linkId);
    const ownMessage = await sendMessage(client, linkId);

    await eraseAccount(coach);

    expect(await client.callEndpoint('getThread', { linkId })).toMatchObject({
      linkStatus: 'revoked',
      messages: [ownMessage],
    });
  });

  test("removes the coach's name from the link", async () => {
    const { coach, client } = await createLinkedUsers(server);

    await eraseAccount(coach);

    expect((await client.callEndpoint('listCoachLinks')).links).toMatchObject([
      { coachName: 'Former coach' },
    ]);
  });

  test("removes the coach's comments and reactions", async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createEntry('meal');
    await sendMessage(coach, linkId, { entryId: meal.id });
    await coach.callEndpoint('addReaction', { linkId, entryId: meal.id });

    await eraseAccount(coach);

    const feedback = await client.callEndpoint('getCoachFeedback', { userId: client.id, ...TEST_WEEK });
    expect(feedback).toEqual({ comments: [], reactions: [] });
  });
});
