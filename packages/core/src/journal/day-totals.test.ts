import { expect, test } from 'vitest';
import { computeDayTotals, computeNutritionTotals } from './day-totals.ts';
import { EMPTY_NUTRITION } from './entry-rules.ts';

test('counts overlapping sleep records as one night', () => {
  const entries = ['00:05', '03:40', '06:05'].map((wakeTime) => ({
    type: 'sleep',
    occurredAt: '2027-01-13T23:00:00Z',
    endedAt: `2027-01-14T${wakeTime}:00Z`,
  }));

  expect(computeDayTotals(entries).sleepMinutes).toBe(7 * 60 + 5);
});

test('counts a workout that two sources recorded once', () => {
  const entries = [
    { type: 'movement', occurredAt: '2027-01-14T18:02:00Z', durationMinutes: 43 },
    { type: 'movement', occurredAt: '2027-01-14T18:00:00Z', durationMinutes: 45 },
  ];

  expect(computeDayTotals(entries).movementMinutes).toBe(45);
});

test('adds separate workouts', () => {
  const entries = [
    { type: 'movement', occurredAt: '2027-01-14T07:00:00Z', durationMinutes: 20 },
    { type: 'movement', occurredAt: '2027-01-14T18:00:00Z', durationMinutes: 45 },
  ];

  expect(computeDayTotals(entries).movementMinutes).toBe(65);
});

test('gives null, not zero, for a type without entries', () => {
  const entries = [{ type: 'water', volumeMl: 250 }];

  expect(computeDayTotals(entries)).toEqual({ waterMl: 250, sleepMinutes: null, movementMinutes: null });
});

test('sums the nutrition values that are present and counts their meals', () => {
  const entries = [{ kcal: 520, proteinGrams: 38 }, { kcal: 300 }, {}].map((nutrition) => ({
    type: 'meal',
    ...EMPTY_NUTRITION,
    ...nutrition,
  }));

  expect(computeNutritionTotals(entries)).toEqual({
    kcal: 820,
    proteinGrams: 38,
    carbsGrams: null,
    fatGrams: null,
    coveredMealCount: 2,
    mealCount: 3,
  });
});
