import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

async function searchEntryIds(user, text) {
  return (await user.callEndpoint('searchEntries', { text })).entries.map((entry) => entry.id);
}

describe('search', () => {
  test.each([
    ['an item', 'meal', { items: [{ name: 'Tomato soup' }] }, 'soup'],
    ['a note', 'meal', { note: 'Picnic by the river' }, 'river'],
    ['a feeling', 'meal', { feelingAfter: 'Sleepy' }, 'sleepy'],
    ['a mood tag', 'mood', { tags: ['Focused'] }, 'FOCUSED'],
    ['the start of a word', 'meal', { note: 'Avocado toast' }, 'toa avo'],
    ['a word with accents', 'meal', { note: 'Crème brûlée' }, 'creme brulee'],
    ['a word without accents', 'meal', { note: 'Jalapeno' }, 'JALAPEÑO'],
    ['a letter that has no accent form', 'meal', { note: 'Smørrebrød' }, 'smorrebrod'],
    ['either apostrophe', 'meal', { note: 'Shepherd’s pie' }, "shepherd's"],
    ['text without spaces', 'meal', { note: '豆腐の味噌汁' }, '味噌'],
    ['text beside query operators', 'meal', { note: 'Fish & chips' }, "fish & !chips:* '"],
  ])('finds %s', async (_title, type, fields, text) => {
    const user = await server.createUser();
    const entry = await user.createEntry(type, fields);

    expect(await searchEntryIds(user, text)).toEqual([entry.id]);
  });

  test('requires every word', async () => {
    const user = await server.createUser();
    await user.createEntry('meal', { note: 'Tomato soup' });

    expect(await searchEntryIds(user, 'pumpkin soup')).toEqual([]);
  });

  test('no longer finds the text that an edit removed', async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal', { note: 'Soup' });

    await user.callEndpoint('updateEntry', { id: meal.id, note: 'Salad' });

    expect(await searchEntryIds(user, 'soup')).toEqual([]);
  });

  test('finds recognised items', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal({ recognize: true });

    await server.runJobs();

    expect(await searchEntryIds(user, 'salmon')).toEqual([meal.id]);
  });

  test('does not find the entries of another user', async () => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    await owner.createEntry('meal', { note: 'Soup' });

    expect(await searchEntryIds(otherUser, 'soup')).toEqual([]);
  });

  test('returns each of many simultaneous matches on exactly one page', async () => {
    const user = await server.createUser();
    const meals = await Promise.all(
      Array.from({ length: 35 }, () => user.createEntry('meal', { note: 'Soup' })),
    );

    const firstPage = await user.callEndpoint('searchEntries', { text: 'soup' });
    const secondPage = await user.callEndpoint('searchEntries', { text: 'soup', ...firstPage.nextCursor });

    const foundIds = [...firstPage.entries, ...secondPage.entries].map((entry) => entry.id);
    expect(foundIds.sort()).toEqual(meals.map((meal) => meal.id).sort());
  });
});

describe('calendar', () => {
  test('lists the days of the month that have entries', async () => {
    const user = await server.createUser();
    for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2026-12-31', '2027-01-01']) {
      await user.createEntry('water', { occurredAt: `${date}T12:00:00Z` });
    }

    const { days } = await user.callEndpoint('getCalendarMonth', { date: '2026-12-15' });

    expect(days).toEqual([
      { localDate: '2026-12-01', entryCount: 1, coverMeal: null },
      { localDate: '2026-12-31', entryCount: 2, coverMeal: null },
    ]);
  });

  test('shows the photo of the meal with the highest taste rating', async () => {
    const user = await server.createUser();
    await user.createEntry('meal', { tasteRating: 5 });
    await user.createPhotoMeal({ tasteRating: 2 });
    const expectedMeal = await user.createPhotoMeal({ tasteRating: 4 });

    const { days } = await user.callEndpoint('getCalendarMonth', { date: '2027-01-14' });

    expect(days[0].coverMeal.id).toBe(expectedMeal.id);
  });
});
