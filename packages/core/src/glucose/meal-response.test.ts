import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time/duration.ts';
import { computeMealResponse, computeMealResponses, hasOtherMealInResponseWindow } from './meal-response.ts';

const EATEN_AT = '2026-03-10T12:00:00.000Z';

function getInstant(minutesAfterMeal: number): string {
  return new Date(Date.parse(EATEN_AT) + minutesAfterMeal * MINUTE_MS).toISOString();
}

function createReading(minutesAfterMeal: number, glucoseMgDl = 100) {
  return { measuredAt: getInstant(minutesAfterMeal), glucoseMgDl };
}

function createReadings(minutesAfterMeal: number[]) {
  return minutesAfterMeal.map((minutes) => createReading(minutes));
}

const responseReadings = createReadings([30, 60, 90, 120, 150, 180]);
const completeTrace = [createReading(-10), ...responseReadings];

describe('computeMealResponse', () => {
  test('takes the baseline from the 60 minutes before the meal', () => {
    const baselineReadings = [createReading(-61, 200), createReading(-60, 90), createReading(-5, 95)];

    const response = computeMealResponse([...baselineReadings, ...responseReadings], EATEN_AT);

    expect(response?.baselineMgDl).toBe(92.5);
  });

  test('takes the peak from the 180 minutes after the meal', () => {
    const readings = [...completeTrace, createReading(45, 140), createReading(181, 200)];

    expect(computeMealResponse(readings, EATEN_AT)).toMatchObject({ peakMgDl: 140, minutesToPeak: 45 });
  });

  test('reports the earliest of equal peaks, regardless of the order of the readings', () => {
    const readings = [createReading(70, 140), createReading(45, 140), ...completeTrace];

    expect(computeMealResponse(readings, EATEN_AT)?.minutesToPeak).toBe(45);
  });

  test.each([
    ['there are no readings', []],
    ['there is no baseline reading', [-61, 30, 60, 90, 120, 150, 180]],
    ['the readings end 30 minutes after the meal', [-10, 5, 15, 30]],
    ['the window starts with a gap of 31 minutes', [-10, 31, 60, 90, 120, 150, 180]],
    ['the window contains a gap of 31 minutes', [-10, 30, 60, 91, 120, 150, 180]],
    ['the window ends with a gap of 31 minutes', [-10, 30, 60, 90, 120, 149, 181]],
  ])('returns null when %s', (_description, minutesAfterMeal) => {
    expect(computeMealResponse(createReadings(minutesAfterMeal), EATEN_AT)).toBeNull();
  });
});

test('computeMealResponses omits the meals without a response', () => {
  const meals = [
    { id: 'lunch', occurredAt: EATEN_AT },
    { id: 'dinner', occurredAt: getInstant(400) },
  ];

  const responses = computeMealResponses(completeTrace, meals);

  expect([...responses]).toEqual([['lunch', computeMealResponse(completeTrace, EATEN_AT)]]);
});

test.each([
  [-1, false],
  [90, true],
  [180, true],
  [181, false],
])('hasOtherMealInResponseWindow for a meal %d minutes later is %s', (minutesAfterMeal, expected) => {
  const meal = { id: 'lunch', occurredAt: EATEN_AT };
  const otherMeal = { id: 'snack', occurredAt: getInstant(minutesAfterMeal) };

  expect(hasOtherMealInResponseWindow(meal, [meal, otherMeal])).toBe(expected);
});
