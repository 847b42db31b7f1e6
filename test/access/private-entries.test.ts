import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TEST_WEEK } from '../support/entries.ts';
import { buildNewMessage, createLinkedUsers, sendMessage } from '../support/server/coaching.ts';
import { setUpTestServer } from '../support/server/test-server.ts';

const server = setUpTestServer();

/** Everything that the server tells a coach about a client. The clock is stopped, so signed URLs repeat. */
async function readAsCoach({ coach, client, linkId }) {
  const journalQuery = { userId: client.id, ...TEST_WEEK };
  return {
    clients: await coach.callEndpoint('listClients'),
    review: await coach.callEndpoint('getClientReview', { linkId }),
    journal: await coach.callEndpoint('getJournal', journalQuery),
    feedback: await coach.callEndpoint('getCoachFeedback', journalQuery),
    patterns: await coach.callEndpoint('getPatterns', journalQuery),
    challenges: await coach.callEndpoint('listChallenges', journalQuery),
    thread: await coach.callEndpoint('getThread', { linkId }),
    unreadCount: await coach.callEndpoint('getUnreadMessageCount'),
    export: (await coach.sendRaw({ method: 'GET', url: '/v1/export' })).body,
  };
}

/** Links a client with a challenge, a shared meal, and a glucose reading just before the week. */
async function createClientWithJournal(options = {}) {
  const users = await createLinkedUsers(server, options);
  const challenge = await users.client.callEndpoint('startChallenge', {
    id: randomUUID(),
    template: 'home_cooking',
    title: 'Challenge',
    startedOn: '2027-01-11',
  });
  await users.client.createPhotoMeal({
    items: [{ name: 'Soup', portion: '' }],
    challengeMarks: [{ challengeId: challenge.id, mark: 'on' }],
  });
  await users.client.callEndpoint('importGlucoseReadings', {
    readings: [
      { externalId: 'reading', measuredAt: '2027-01-10T23:45:00Z', utcOffsetMinutes: 0, glucoseMgDl: 100 },
    ],
  });

  function createMeal(fields) {
    return users.client.createPhotoMeal({
      items: [{ name: 'Soup', portion: '' }],
      reason: 'stress',
      kcal: 400,
      challengeMarks: [{ challengeId: challenge.id, mark: 'off' }],
      ...fields,
    });
  }
  return { ...users, createMeal };
}

function downloadPhoto(photoUrl: string) {
  return server.createClient().sendRaw({ method: 'GET', url: photoUrl });
}

describe('no response to the coach changes', () => {
  test('when the client adds private entries', async () => {
    const users = await createClientWithJournal();
    const responsesBefore = await readAsCoach(users);

    // The first meal's glucose window reaches the reading before the week; the second is the last entry.
    await users.createMeal({ isPrivate: true, occurredAt: '2027-01-11T00:15:00Z' });
    await users.createMeal({ isPrivate: true, occurredAt: '2027-01-14T19:00:00Z' });
    await users.client.createEntry('mood', { isPrivate: true });

    expect(await readAsCoach(users)).toEqual(responsesBefore);
  });

  test('when an entry with a comment and a reaction becomes private', async () => {
    const users = await createClientWithJournal();
    const responsesBefore = await readAsCoach(users);
    const meal = await users.createMeal({ occurredAt: '2027-01-14T19:00:00Z' });
    await sendMessage(users.coach, users.linkId, { entryId: meal.id });
    await users.coach.callEndpoint('addReaction', { linkId: users.linkId, entryId: meal.id });

    await users.client.callEndpoint('updateEntry', { id: meal.id, isPrivate: true });

    expect(await readAsCoach(users)).toEqual(responsesBefore);
  });

  test('when the client adds an entry before the first shared date', async () => {
    const users = await createClientWithJournal({ sharingScope: 'from_today' });
    const responsesBefore = await readAsCoach(users);

    await users.createMeal({ occurredAt: '2027-01-13T12:00:00Z' });

    expect(await readAsCoach(users)).toEqual(responsesBefore);
  });
});

test('a comment on a private entry gets the same answer as one on a missing entry', async () => {
  const { coach, client, linkId } = await createLinkedUsers(server);
  const meal = await client.createEntry('meal', { isPrivate: true });
  const sendComment = (entryId: string) =>
    coach.sendRequest('createCoachMessage', buildNewMessage(linkId, { entryId }));

  const [privateResponse, missingResponse] = [await sendComment(meal.id), await sendComment(randomUUID())];

  expect(privateResponse.body).toEqual(missingResponse.body);
});

test('the client keeps the comment on an entry that became private', async () => {
  const { coach, client, linkId } = await createLinkedUsers(server);
  const meal = await client.createEntry('meal');
  const comment = await sendMessage(coach, linkId, { entryId: meal.id });

  await client.callEndpoint('updateEntry', { id: meal.id, isPrivate: true });

  expect((await client.callEndpoint('getThread', { linkId })).messages).toEqual([comment]);
});

describe("the coach's photo URL", () => {
  async function readSharedMeal() {
    const users = await createLinkedUsers(server);
    await users.client.createPhotoMeal();
    const { entries } = await users.coach.callEndpoint('getJournal', {
      userId: users.client.id,
      ...TEST_WEEK,
    });
    return { ...users, meal: entries[0] };
  }

  test('gives the photo of a shared meal', async () => {
    const { meal } = await readSharedMeal();

    expect((await downloadPhoto(meal.photoUrl)).statusCode).toBe(200);
  });

  test('stops working when the meal becomes private', async () => {
    const { client, meal } = await readSharedMeal();

    await client.callEndpoint('updateEntry', { id: meal.id, isPrivate: true });

    expect((await downloadPhoto(meal.photoUrl)).statusCode).toBe(404);
  });

  test('stops working when the link ends', async () => {
    const { client, linkId, meal } = await readSharedMeal();

    await client.callEndpoint('endCoachLink', { linkId });

    expect((await downloadPhoto(meal.photoUrl)).statusCode).toBe(404);
  });
});
