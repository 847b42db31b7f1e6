import { expect, test } from 'vitest';
import { buildEntry } from '../journal/entry-rules.ts';
import type { MealEntry } from '../journal/entry.ts';
import { summarizeDays } from './daily-summary.ts';

function createEntryBase(time: string) {
  return { id: time, occurredAt: `2027-01-14T${time}:00Z`, utcOffsetMinutes: 0 };
}

function createMeal(time: string, fields: Partial<Pick<MealEntry, 'location' | 'reason'>> = {}) {
  return buildEntry({ ...createEntryBase(time), type: 'meal', ...fields });
}

test('averages the mood entries of a date and omits every other figure', () => {
  const entries = [
    buildEntry({ ...createEntryBase('09:00'), type: 'mood', moodRating: 2, energyRating: 3 }),
    buildEntry({ ...createEntryBase('18:00'), type: 'mood', moodRating: 5, energyRating: 5 }),
  ];

  expect(summarizeDays(entries)).toStrictEqual([
    { localDate: '2027-01-14', moodRating: 3.5, energyRating: 4 },
  ]);
});

test('gives only a count for one meal without a reflection', () => {
  expect(summarizeDays([createMeal('19:00')])).toStrictEqual([{ localDate: '2027-01-14', mealCount: 1 }]);
});

test('does not take a meal shortly after midnight as the first meal', () => {
  const [day] = summarizeDays([createMeal('00:30'), createMeal('08:00'), createMeal('19:00')]);

  expect(day).toMatchObject({ firstMealMinuteOfDay: 8 * 60, lastMealMinuteOfDay: 19 * 60 });
});

test('counts zero meals at home when every located meal was elsewhere', () => {
  const [day] = summarizeDays([createMeal('12:00', { location: 'work' }), createMeal('19:00')]);

  expect(day?.homeMealCount).toBe(0);
});

test('counts stress and boredom together', () => {
  const meals = (['stress', 'bored', 'hungry'] as const).map((reason) => createMeal('12:00', { reason }));

  expect(summarizeDays(meals)[0]?.stressOrBoredomMealCount).toBe(2);
});

test('does not add a nap to the night', () => {
  const entries = [
    buildEntry({ ...createEntryBase('00:00'), type: 'sleep', endedAt: '2027-01-14T05:00:00Z' }),
    buildEntry({ ...createEntryBase('14:00'), type: 'sleep', endedAt: '2027-01-14T16:00:00Z' }),
  ];

  expect(summarizeDays(entries)).toMatchObject([{ sleepMinutes: 5 * 60 }]);
});
