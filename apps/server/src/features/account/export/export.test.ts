import { ENTRY_TYPES, MINUTE_MS } from '@food-journal/core';
import { createLinkedUsers, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { glucoseReadings } from '../../glucose/tables.ts';

const server = setUpTestServer();

async function downloadJson(user) {
  return (await user.sendRaw({ url: '/v1/export' })).body;
}

test('requires a session', async () => {
  expect((await server.createClient().sendRaw({ url: '/v1/export' })).statusCode).toBe(401);
});

test.each(ENTRY_TYPES)('has both rows of a %s entry, also without a plan', async (type) => {
  const user = await server.createUser({ productId: null });
  const { id } = await user.createEntry(type);

  expect(await downloadJson(user)).toMatchObject({ entries: [{ id, type }], [`${type}Entries`]: [{ id }] });
});

test('has nothing of another user', async () => {
  const otherUser = await server.createUser();
  const otherMeal = await otherUser.createEntry('meal');

  const json = JSON.stringify(await downloadJson(await server.createUser()));

  expect(json).not.toContain(otherUser.id);
  expect(json).not.toContain(otherMeal.id);
});

test('has each row of a table that spans several pages exactly once', async () => {
  const user = await server.createUser();
  const readings = Array.from({ length: 4000 }, (_, index) => ({
    userId: user.id,
    measuredAt: new Date(Date.UTC(2027, 0, 1) + index * MINUTE_MS).toISOString(),
    localDate: '2027-01-01',
    utcOffsetMinutes: 0,
    glucoseMgDl: 100,
    externalId: String(index),
  }));
  await server.dependencies.database.insert(glucoseReadings).values(readings);

  expect((await downloadJson(user)).glucoseReadings).toEqual(readings);
});

test('gives a client the thread without the label that the coach chose', async () => {
  const { coach, client, linkId } = await createLinkedUsers(server, { label: 'Private label' });
  await sendMessage(coach, linkId, { body: 'Hello' });

  const json = await downloadJson(client);

  expect(json.coachMessages).toMatchObject([{ body: 'Hello' }]);
  expect(JSON.stringify(json)).not.toContain('Private label');
});

test('gives a coach none of the entries of a client', async () => {
  const { coach, client } = await createLinkedUsers(server);
  await client.createEntry('meal');

  expect(await downloadJson(coach)).toMatchObject({ entries: [], mealEntries: [] });
});

test('the ZIP has the JSON export and the stored image of a photo meal', async () => {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal();
  const jpeg = await server.dependencies.photoStorage.readPhoto({ userId: user.id, mealId: meal.id }, 'full');

  const files = unzipSync((await user.sendRaw({ url: '/v1/export.zip' })).body);

  expect(JSON.parse(strFromU8(files['journal.json']))).toEqual(await downloadJson(user));
  expect(jpeg.equals(files[`photos/${meal.id}.jpg`])).toBe(true);
});

test('aborts the ZIP response when a photo cannot be read', async () => {
  const user = await server.createUser();
  await user.createPhotoMeal();
  server.dependencies.photoStorage.readPhoto = () => Promise.reject(new Error('EIO'));

  await expect(user.sendRaw({ url: '/v1/export.zip' })).rejects.toThrow();
});
