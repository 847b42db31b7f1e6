import { buildEntry } from '@food-journal/core';
import { buildNewEntry } from '@food-journal/test/support/entries.ts';
import { expect, test } from 'vitest';
import { buildDescriptiveCards } from './descriptive-cards.ts';

const TODAY = '2027-01-14';

function createMeal(occurredAt, name, fields = {}) {
  return buildEntry(buildNewEntry('meal', { occurredAt, items: [{ name, portion: '' }], ...fields }));
}

function createResponse(riseMgDl, { hasOtherMealInWindow = false } = {}) {
  return { baselineMgDl: 90, peakMgDl: 90 + riseMgDl, minutesToPeak: 45, hasOtherMealInWindow };
}

/** `responses` belong to the entries at the same indexes. */
function findCard(type, entries, responses = []) {
  const responsesByMealId = new Map(responses.map((response, index) => [entries[index].id, response]));
  return buildDescriptiveCards(entries, responsesByMealId, TODAY).find((card) => card.type === type);
}

test('gives no card for an empty journal', () => {
  expect(buildDescriptiveCards([], new Map(), TODAY)).toEqual([]);
});

test('names the location of most of the top-rated meals', () => {
  const meals = [
    createMeal('2027-01-10T12:00Z', 'Soup', { tasteRating: 5, location: 'home' }),
    createMeal('2027-01-11T12:00Z', 'Curry', { tasteRating: 5, location: 'home' }),
    createMeal('2027-01-12T12:00Z', 'Pizza', { tasteRating: 5, location: 'restaurant' }),
    createMeal('2027-01-13T12:00Z', 'Salad', { tasteRating: 4, location: 'work' }),
  ];

  expect(findCard('favourite_meals', meals)).toMatchObject({
    tasteRating: 5,
    mealCount: 3,
    majorityLocation: { location: 'home', mealCount: 2 },
  });
});

test('lists repeated meals, ignoring case, when none is rated highly', () => {
  const meals = ['Soup', 'soup', 'Curry'].map((name) => createMeal('2027-01-10T12:00Z', name));

  expect(findCard('favourite_meals', meals)).toMatchObject({ tasteRating: null, groups: [{ mealCount: 2 }] });
});

test('does not take meals without items as repeats of each other', () => {
  const meals = [buildEntry(buildNewEntry('meal')), buildEntry(buildNewEntry('meal'))];

  expect(findCard('favourite_meals', meals)).toBeUndefined();
});

test('orders the reasons by frequency', () => {
  const meals = ['habit', 'hungry', 'hungry'].map((reason) =>
    createMeal('2027-01-10T12:00Z', 'Soup', { reason }),
  );

  expect(findCard('usual_reasons', meals).reasons).toEqual([
    { reason: 'hungry', mealCount: 2 },
    { reason: 'habit', mealCount: 1 },
  ]);
});

test('gives the first and last meal times after one complete day', () => {
  const meals = [createMeal('2027-01-13T08:00Z', 'Porridge'), createMeal('2027-01-13T19:30Z', 'Curry')];

  expect(findCard('meal_timing', meals)).toMatchObject({
    medianFirstMealMinuteOfDay: 8 * 60,
    medianLastMealMinuteOfDay: 19 * 60 + 30,
    dayCount: 1,
  });
});

test("leaves today's incomplete total out of the water average", () => {
  const entries = [
    buildEntry(buildNewEntry('water', { occurredAt: '2027-01-13T12:00Z', volumeMl: 2000 })),
    buildEntry(buildNewEntry('water', { occurredAt: `${TODAY}T08:00Z`, volumeMl: 250 })),
  ];

  expect(findCard('water', entries).waterMl).toEqual({ mean: 2000, dayCount: 1 });
});

test('gives the median glucose rise of a repeated meal', () => {
  const meals = ['10', '11', '12'].map((day) => createMeal(`2027-01-${day}T12:00Z`, 'Soup'));
  const responses = [20, 30, 100].map((riseMgDl) => createResponse(riseMgDl));

  expect(findCard('glucose_rise', meals, responses).groups).toMatchObject([
    { mealCount: 3, medianRiseMgDl: 30 },
  ]);
});

test('ignores the glucose response of a meal that another meal follows', () => {
  const soups = ['10', '11'].map((day) => createMeal(`2027-01-${day}T12:00Z`, 'Soup'));
  const responses = [createResponse(30), createResponse(30, { hasOtherMealInWindow: true })];

  expect(findCard('glucose_rise', soups, responses)).toBeUndefined();
});
