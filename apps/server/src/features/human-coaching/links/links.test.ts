import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import {
  buildNewMessage,
  createLinkedUsers,
  linkClient,
  listClients,
  sendMessage,
} from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

async function createRedemption() {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana' });
  const { code } = await coach.callEndpoint('createInvite');
  return { coach, redemption: { code, sharingScope: 'all_history' } };
}

describe('redeeming a code', () => {
  test('links the user to the coach', async () => {
    const { redemption } = await createRedemption();
    const user = await server.createUser();

    await user.callEndpoint('createCoachLink', redemption);

    expect((await user.callEndpoint('listCoachLinks')).links).toMatchObject([
      { coachName: 'Dana', status: 'active', coversBilling: true, sharedFrom: null },
    ]);
  });

  test("shares from the current date in the user's time zone", async () => {
    const coach = await server.createUser({ isCoach: true });
    const user = await server.createUser({ timeZone: 'Pacific/Auckland' });

    const link = await linkClient(coach, user, { sharingScope: 'from_today' });

    expect(link.sharedFrom).toBe('2027-01-15');
  });

  test('returns the same link to a retry', async () => {
    const { redemption } = await createRedemption();
    const user = await server.createUser();
    const link = await user.callEndpoint('createCoachLink', redemption);

    expect(await user.callEndpoint('createCoachLink', redemption)).toEqual(link);
  });

  test('succeeds for one of two users who redeem it at once', async () => {
    const { redemption } = await createRedemption();
    const users = [await server.createUser(), await server.createUser()];

    const responses = await Promise.all(users.map((user) => user.sendRequest('createCoachLink', redemption)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 404]);
  });

  test("succeeds for one of two coaches' codes that a user redeems at once", async () => {
    const invitations = [await createRedemption(), await createRedemption()];
    const user = await server.createUser();

    const responses = await Promise.all(
      invitations.map(({ redemption }) => user.sendRequest('createCoachLink', redemption)),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  test('leaves the code usable when the user already has a coach', async () => {
    const { client } = await createLinkedUsers(server);
    const { coach, redemption } = await createRedemption();

    const response = await client.sendRequest('createCoachLink', redemption);

    expect(response.body.error.code).toBe('already_linked');
    expect((await coach.callEndpoint('listInvites')).invites).toHaveLength(1);
  });

  test('refuses a coach account', async () => {
    const { coach, redemption } = await createRedemption();

    const response = await coach.sendRequest('createCoachLink', redemption);

    expect(response.body.error.code).toBe('coach_cannot_join');
  });
});

describe('ending a link', () => {
  test.each(['coach', 'client'] as const)("by the %s ends the coach's access", async (side) => {
    const users = await createLinkedUsers(server);

    await users[side].callEndpoint('endCoachLink', { linkId: users.linkId });

    const response = await users.coach.sendRequest('getJournal', { userId: users.client.id, ...TEST_WEEK });
    expect(response.statusCode).toBe(404);
    expect(await listClients(users.coach)).toEqual([]);
  });

  test('leaves the former client the thread', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const message = await sendMessage(coach, linkId);

    await coach.callEndpoint('endCoachLink', { linkId });

    expect(await client.callEndpoint('getThread', { linkId })).toMatchObject({
      linkStatus: 'revoked',
      messages: [message],
    });
  });

  test('leaves the former client the comments', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createEntry('meal');
    const comment = await sendMessage(coach, linkId, { entryId: meal.id });

    await coach.callEndpoint('endCoachLink', { linkId });

    expect(await client.callEndpoint('getCoachFeedback', { userId: client.id, ...TEST_WEEK })).toMatchObject({
      comments: [comment],
    });
  });

  test('makes the thread read-only', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    await coach.callEndpoint('endCoachLink', { linkId });

    const response = await client.sendRequest('createCoachMessage', buildNewMessage(linkId));

    expect(response.body.error.code).toBe('link_ended');
  });

  test("hides the former coach's feedback from the next coach", async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const meal = await client.createEntry('meal');
    await sendMessage(coach, linkId, { entryId: meal.id });
    await coach.callEndpoint('addReaction', { linkId, entryId: meal.id });
    await client.callEndpoint('endCoachLink', { linkId });
    const nextCoach = await server.createUser({ isCoach: true });

    await linkClient(nextCoach, client);

    const feedback = await nextCoach.callEndpoint('getCoachFeedback', { userId: client.id, ...TEST_WEEK });
    expect(feedback).toEqual({ comments: [], reactions: [] });
  });
});
