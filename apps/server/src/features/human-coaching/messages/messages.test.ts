import { THREAD_PAGE_SIZE } from '@food-journal/core';
import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import {
  buildNewMessage,
  createLinkedUsers,
  sendMessage,
} from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

describe('the thread', () => {
  test('lists the messages of both sides, newest first', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const question = await sendMessage(coach, linkId);
    const answer = await sendMessage(client, linkId);

    const thread = await client.callEndpoint('getThread', { linkId });

    expect(thread).toMatchObject({
      peer: { userId: coach.id, name: 'Dana' },
      messages: [answer, question],
      nextCursor: null,
    });
  });

  test('continues on the next page without a gap or a repeat', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const oldestMessage = await sendMessage(client, linkId);
    await Promise.all(Array.from({ length: THREAD_PAGE_SIZE }, () => sendMessage(client, linkId)));
    const { nextCursor } = await coach.callEndpoint('getThread', { linkId });

    const secondPage = await coach.callEndpoint('getThread', { linkId, cursor: nextCursor });

    expect(secondPage).toMatchObject({ peer: { name: 'Maya' }, messages: [oldestMessage], nextCursor: null });
  });

  test('stores a repeated message once', async () => {
    const { client, linkId } = await createLinkedUsers(server);
    const newMessage = buildNewMessage(linkId);
    await client.callEndpoint('createCoachMessage', newMessage);

    const repeatedMessage = await client.callEndpoint('createCoachMessage', newMessage);

    expect((await client.callEndpoint('getThread', { linkId })).messages).toEqual([repeatedMessage]);
  });

  test("does not return another thread's message for a reused id", async () => {
    const other = await createLinkedUsers(server);
    const { id } = await sendMessage(other.client, other.linkId);
    const { client, linkId } = await createLinkedUsers(server);

    const response = await client.sendRequest('createCoachMessage', buildNewMessage(linkId, { id }));

    expect(response.statusCode).toBe(404);
  });

  test.each([' ', 'x'.repeat(4001)])('rejects a blank or overlong body (%#)', async (body) => {
    const { client, linkId } = await createLinkedUsers(server);

    const response = await client.sendRequest('createCoachMessage', buildNewMessage(linkId, { body }));

    expect(response.statusCode).toBe(400);
  });
});

describe('read state', () => {
  test('leaves the messages after lastMessageId unread', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const seenMessage = await sendMessage(coach, linkId);
    await sendMessage(coach, linkId);

    await client.callEndpoint('markThreadRead', { linkId, lastMessageId: seenMessage.id });

    expect(await client.callEndpoint('getUnreadMessageCount')).toEqual({ unreadMessageCount: 1 });
  });

  test("does not mark the user's own messages", async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const message = await sendMessage(coach, linkId);

    await coach.callEndpoint('markThreadRead', { linkId, lastMessageId: message.id });

    expect(await client.callEndpoint('getUnreadMessageCount')).toEqual({ unreadMessageCount: 1 });
  });
});

describe('feedback on an entry', () => {
  async function createLinkedUsersWithMeal() {
    const users = await createLinkedUsers(server);
    const meal = await users.client.createEntry('meal');
    const getFeedback = () =>
      users.client.callEndpoint('getCoachFeedback', { userId: users.client.id, ...TEST_WEEK });
    return { ...users, meal, getFeedback };
  }

  test('shows a comment in the thread with its entry', async () => {
    const { coach, client, linkId, meal } = await createLinkedUsersWithMeal();

    const comment = await sendMessage(coach, linkId, { entryId: meal.id });

    expect(await client.callEndpoint('getThread', { linkId })).toMatchObject({
      messages: [comment],
      entries: [meal],
    });
  });

  test("shows a comment on the entry with the coach's name", async () => {
    const { coach, linkId, meal, getFeedback } = await createLinkedUsersWithMeal();

    await sendMessage(coach, linkId, { entryId: meal.id, body: 'So much colour' });

    expect((await getFeedback()).comments).toMatchObject([
      { entryId: meal.id, body: 'So much colour', coachName: 'Dana' },
    ]);
  });

  test('stores a repeated reaction once', async () => {
    const { coach, linkId, meal, getFeedback } = await createLinkedUsersWithMeal();

    await coach.callEndpoint('addReaction', { linkId, entryId: meal.id });
    await coach.callEndpoint('addReaction', { linkId, entryId: meal.id });

    expect((await getFeedback()).reactions).toEqual([{ entryId: meal.id, coachName: 'Dana' }]);
  });

  test('removes a reaction', async () => {
    const { coach, linkId, meal, getFeedback } = await createLinkedUsersWithMeal();
    await coach.callEndpoint('addReaction', { linkId, entryId: meal.id });

    await coach.callEndpoint('removeReaction', { linkId, entryId: meal.id });

    expect((await getFeedback()).reactions).toEqual([]);
  });

  test('deletes the comments with the entry', async () => {
    const { coach, client, linkId, meal } = await createLinkedUsersWithMeal();
    await sendMessage(coach, linkId, { entryId: meal.id });

    await client.callEndpoint('deleteEntry', { id: meal.id });

    expect((await client.callEndpoint('getThread', { linkId })).messages).toEqual([]);
  });

  test("rejects a comment on another user's entry", async () => {
    const { coach, linkId } = await createLinkedUsers(server);
    const { meal: otherMeal } = await createLinkedUsersWithMeal();

    const response = await coach.sendRequest(
      'createCoachMessage',
      buildNewMessage(linkId, { entryId: otherMeal.id }),
    );

    expect(response.statusCode).toBe(404);
  });
});
