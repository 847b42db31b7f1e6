import { buildNewEntry, TEST_WEEK } from '@food-journal/test/support/entries.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

describe('creating an entry', () => {
  test.each(['meal', 'mood', 'water', 'movement', 'sleep'])(
    'returns a %s as the journal lists it',
    async (type) => {
      const user = await server.createUser();

      const entry = await user.createEntry(type);

      expect(await user.listEntries()).toEqual([entry]);
    },
  );

  test('keeps the date on which the entry happened in another time zone', async () => {
    const user = await server.createUser({ timeZone: 'Europe/London' });

    const meal = await user.createEntry('meal', {
      occurredAt: '2027-01-13T21:00:00-05:00',
      utcOffsetMinutes: -300,
    });

    expect(meal).toMatchObject({ localDate: '2027-01-13', occurredAt: '2027-01-14T02:00:00.000Z' });
  });

  test('lists sleep on the date of waking', async () => {
    const user = await server.createUser();

    const sleep = await user.createEntry('sleep', {
      occurredAt: '2027-01-12T23:00:00Z',
      endedAt: '2027-01-13T07:00:00Z',
    });

    expect(sleep.localDate).toBe('2027-01-13');
  });

  test('stores one entry for concurrent requests with one id', async () => {
    const user = await server.createUser();
    const water = buildNewEntry('water');

    await Promise.all([1, 2, 3].map(() => user.callEndpoint('createEntry', water)));

    expect(await user.listEntries()).toHaveLength(1);
  });

  test('keeps a later edit when the create is repeated', async () => {
    const user = await server.createUser();
    const water = await user.createEntry('water', { volumeMl: 250 });
    await user.callEndpoint('updateEntry', { id: water.id, volumeMl: 500 });

    const repeatedWater = await user.createEntry('water', { id: water.id, volumeMl: 250 });

    expect(repeatedWater.volumeMl).toBe(500);
  });

  test('ignores fields that only the server sets', async () => {
    const user = await server.createUser();

    const meal = await user.createEntry('meal', {
      source: 'strap',
      recognitionStatus: 'done',
      photoId: 'other',
    });

    expect(meal).toMatchObject({ source: 'manual', recognitionStatus: 'none', photoId: null });
  });

  test('accepts a time within the clock tolerance', async () => {
    const user = await server.createUser();

    const response = await user.sendRequest(
      'createEntry',
      buildNewEntry('meal', { occurredAt: '2027-01-14T20:05:00Z' }),
    );

    expect(response.statusCode).toBe(200);
  });

  test.each([
    ['water', { volumeMl: 6000 }, 'volumeMl must be an integer from 1 to 5000'],
    ['water', { volumeMl: 0 }, 'volumeMl must be an integer from 1 to 5000'],
    ['movement', { durationMinutes: 601 }, 'durationMinutes must be an integer from 1 to 600'],
    ['mood', { moodRating: 6 }, 'moodRating must be an integer from 1 to 5'],
    ['sleep', { endedAt: '2027-01-13T23:00:00Z' }, 'endedAt must be after occurredAt'],
    ['sleep', { endedAt: '2027-01-14T15:01:00Z' }, 'by at most 960 minutes'],
    ['meal', { occurredAt: '2027-01-14T20:06:00Z' }, 'occurredAt must be at most 5 minutes in the future'],
    ['meal', { note: 'a'.repeat(4001) }, 'note must be at most 4000 characters'],
    ['meal', { items: Array(51).fill({ name: 'Pea' }) }, 'less than or equal to 50 items'],
    ['snack', {}, 'type must be one of meal, mood, water, movement, sleep'],
  ])('rejects an invalid %s (case %#)', async (type, fields, expectedMessage) => {
    const user = await server.createUser();

    const response = await user.sendRequest('createEntry', buildNewEntry(type, fields));

    expect(response).toMatchObject({
      statusCode: 400,
      body: { error: { message: expect.stringContaining(expectedMessage) } },
    });
  });
});

describe('updating an entry', () => {
  test('changes only the given fields', async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal', { note: 'Outside', tasteRating: 4, kcal: 300 });

    await user.callEndpoint('updateEntry', { id: meal.id, tasteRating: null });

    expect(await user.getEntry(meal.id)).toEqual({ ...meal, tasteRating: null, revision: 2 });
  });

  test('moves a backdated entry to its new date', async () => {
    const user = await server.createUser();
    const mood = await user.createEntry('mood');

    await user.callEndpoint('updateEntry', { id: mood.id, occurredAt: '2027-01-02T09:00:00Z' });

    expect(await user.listEntries({ from: '2027-01-02', to: '2027-01-02' })).toMatchObject([{ id: mood.id }]);
  });

  test('applies a repeated Idempotency-Key once', async () => {
    const user = await server.createUser();
    const { id } = await user.createEntry('water');
    await user.sendRequest('updateEntry', { id, volumeMl: 300 }, { 'idempotency-key': 'first' });
    await user.sendRequest('updateEntry', { id, volumeMl: 400 }, { 'idempotency-key': 'second' });

    await user.sendRequest('updateEntry', { id, volumeMl: 300 }, { 'idempotency-key': 'first' });

    expect((await user.getEntry(id)).volumeMl).toBe(400);
  });

  test('keeps both of two concurrent changes to different fields', async () => {
    const user = await server.createUser();
    const { id } = await user.createEntry('meal');

    await Promise.all([
      user.callEndpoint('updateEntry', { id, note: 'Outside' }),
      user.callEndpoint('updateEntry', { id, tasteRating: 5 }),
    ]);

    expect(await user.getEntry(id)).toMatchObject({ note: 'Outside', tasteRating: 5 });
  });

  test('checks a new bedtime against the stored wake time', async () => {
    const user = await server.createUser();
    const sleep = await user.createEntry('sleep', { endedAt: '2027-01-14T07:00:00Z' });

    const response = await user.sendRequest('updateEntry', {
      id: sleep.id,
      occurredAt: '2027-01-14T08:00:00Z',
    });

    expect(response.statusCode).toBe(400);
  });
});

describe('deleting an entry', () => {
  test('succeeds when repeated', async () => {
    const user = await server.createUser();
    const { id } = await user.createEntry('water');
    await user.callEndpoint('deleteEntry', { id });

    expect((await user.sendRequest('deleteEntry', { id })).statusCode).toBe(204);
  });

  test('is not undone by a late retry of the create', async () => {
    const user = await server.createUser();
    const { id } = await user.createEntry('water');
    await user.callEndpoint('deleteEntry', { id });

    await user.sendRequest('createEntry', buildNewEntry('water', { id }));

    expect(await user.listEntries()).toEqual([]);
  });
});

describe('reading a journal', () => {
  test('lists the newest entry first', async () => {
    const user = await server.createUser();
    await user.createEntry('water', { occurredAt: '2027-01-14T06:00:00Z' });
    await user.createEntry('meal', { occurredAt: '2027-01-14T12:00:00Z' });
    await user.createEntry('sleep', { endedAt: '2027-01-14T07:00:00Z' });

    expect((await user.listEntries()).map((entry) => entry.type)).toEqual(['meal', 'sleep', 'water']);
  });

  test('rejects a range of more than 42 days', async () => {
    const user = await server.createUser();

    const response = await user.sendRequest('getJournal', {
      userId: user.id,
      from: '2027-01-01',
      to: '2027-02-12',
    });

    expect(response.body.error.message).toBe('from and to must span 1 to 42 days');
  });
});

describe('repeatable meals', () => {
  const items = [{ name: 'Porridge', portion: '' }];

  test('include a meal from years ago', async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal', { items, occurredAt: '2024-03-01T08:00:00Z' });

    expect(await user.callEndpoint('listRepeatableMeals', {})).toEqual({ meals: [meal] });
  });

  test('exclude the meals of another user', async () => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    await owner.createEntry('meal', { items });

    expect(await otherUser.callEndpoint('listRepeatableMeals', {})).toEqual({ meals: [] });
  });
});

test.each(['getJournal', 'getEntry', 'createEntry', 'updateEntry', 'deleteEntry'])(
  '%s returns 404 for the record of another user',
  async (endpointName) => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const water = await owner.createEntry('water');

    const response = await otherUser.sendRequest(endpointName, { ...water, ...TEST_WEEK, userId: owner.id });

    expect(response.statusCode).toBe(404);
  },
);
