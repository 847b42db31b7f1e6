import { generateJournal, storeJournal } from '@food-journal/demo/journal.ts';
import { createLinkedUsers } from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';

const server = setUpTestServer();

function getPatterns(viewer, owner = viewer) {
  return viewer.callEndpoint('getPatterns', { userId: owner.id });
}

async function storeGeneratedJournal(user, dayCount, fields = {}) {
  const entries = generateJournal(server.clock, user.id, dayCount).map((entry) => ({ ...entry, ...fields }));
  await storeJournal(server.dependencies, user.id, entries, new Map());
}

test('returns both kinds of card with Smart Features off', async () => {
  const user = await server.createUser({ smartFeaturesEnabled: false });
  await storeGeneratedJournal(user, 180);

  const report = await getPatterns(user);

  expect(report).toMatchObject({
    patterns: expect.arrayContaining([
      expect.objectContaining({ factor: 'sleepMinutes', outcome: 'energyRating' }),
    ]),
    descriptiveCards: expect.arrayContaining([expect.objectContaining({ type: 'favourite_meals' })]),
  });
});

test('covers the last 180 days only', async () => {
  const user = await server.createUser();
  await user.createEntry('mood', { occurredAt: '2026-07-18T12:00:00Z' });
  await user.createEntry('mood', { occurredAt: '2026-07-19T12:00:00Z' });

  expect((await getPatterns(user)).comparableDayCounts.mood).toBe(1);
});

test('counts a day as comparable only when it also has a mood', async () => {
  const user = await server.createUser();
  await user.createEntry('water', { occurredAt: '2027-01-12T12:00:00Z' });
  await user.createEntry('water', { occurredAt: '2027-01-13T12:00:00Z' });
  await user.createEntry('mood', { occurredAt: '2027-01-13T12:00:00Z' });

  expect((await getPatterns(user)).comparableDayCounts).toEqual({
    mood: 1,
    water: 1,
    sleep: 0,
    meal: 0,
    movement: 0,
  });
});

test('gives a coach the report of an empty journal when every entry is private', async () => {
  const { coach, client } = await createLinkedUsers(server);
  const emptyReport = await getPatterns(coach, client);

  await storeGeneratedJournal(client, 60, { isPrivate: true });

  expect(await getPatterns(coach, client)).toEqual(emptyReport);
});

test('returns 404 to another user', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];

  const response = await otherUser.sendRequest('getPatterns', { userId: user.id });

  expect(response.statusCode).toBe(404);
});
