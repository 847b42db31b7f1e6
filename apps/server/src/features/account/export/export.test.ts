import { MINUTE_MS } from '@food-journal/core';
import { createLinkedUsers, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { glucoseReadings } from '../../glucose/tables.ts';

const server = setUpTestServer();

async function downloadJson(user) {
  return (await user.sendRaw({ url: '/v1/export' })).body;
}

async function downloadZip(user) {
  return unzipSync((await user.sendRaw({ url: '/v1/export.zip' })).body);
}

test('requires a session', async () => {
  expect((await server.createClient().sendRaw({ url: '/v1/export' })).statusCode).toBe(401);
});

test.each([
  ['meal', { note: 'By the river' }],
  ['mood', { moodRating: 4 }],
  ['water', { volumeMl: 330 }],
  ['movement', { durationMinutes: 25 }],
  ['sleep', { qualityRating: 2 }],
])('has a %s entry with the fields of its type, also without a plan', async (type, fields) => {
  const user = await server.createUser({ productId: null });
  const { id } = await user.createEntry(type, fields);

  expect((await downloadJson(user)).entries).toMatchObject([{ id, type, ...fields }]);
});

test('exports the date and time of an entry at its own UTC offset', async () => {
  const user = await server.createUser();
  await user.createEntry('meal', { occurredAt: '2027-01-14T02:00:00.000Z', utcOffsetMinutes: -300 });

  expect((await downloadJson(user)).entries).toMatchObject([{ localDate: '2027-01-13', localTime: '21:00' }]);
});

test('has entries that span several pages once each, oldest first', async () => {
  const user = await server.createUser();
  await server.pool.query(
    `with inserted as (
       insert into entries (id, user_id, type, occurred_at, utc_offset_minutes, local_date, is_private, source,
         revision, created_at, updated_at)
       select gen_random_uuid(), $1, 'water', '2027-01-01Z'::timestamptz + index * interval '1 microsecond',
         0, '2027-01-01', false, 'manual', index, now(), now()
       from generate_series(1, 450) as index
       returning id, revision)
     insert into water_entries (id, volume_ml) select id, revision from inserted`,
    [user.id],
  );

  const { entries } = await downloadJson(user);

  expect(entries.map(({ volumeMl }) => volumeMl)).toEqual(
    Array.from({ length: 450 }, (_, index) => index + 1),
  );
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

  expect((await downloadJson(coach)).entries).toEqual([]);
});

test('the ZIP has the JSON export', async () => {
  const user = await server.createUser();
  await user.createEntry('meal');

  const files = await downloadZip(user);

  expect(JSON.parse(strFromU8(files['journal.json']))).toEqual(await downloadJson(user));
});

test('the ZIP has the stored image of a photo meal', async () => {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal();
  const jpeg = await server.dependencies.photoStorage.readPhoto({ userId: user.id, mealId: meal.id }, 'full');

  const files = await downloadZip(user);

  expect(jpeg.equals(files[`photos/${meal.id}.jpg`])).toBe(true);
});

test('a photo meal names its file in the ZIP', async () => {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal();

  expect((await downloadJson(user)).entries).toMatchObject([{ photoPath: `photos/${meal.id}.jpg` }]);
});

test('aborts the ZIP response when a photo cannot be read', async () => {
  const user = await server.createUser();
  await user.createPhotoMeal();
  server.dependencies.photoStorage.readPhoto = () => Promise.reject(new Error('EIO'));

  await expect(user.sendRaw({ url: '/v1/export.zip' })).rejects.toThrow();
});
