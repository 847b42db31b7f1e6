import { expect, test } from 'vitest';
import { locateMeals } from './locate-meals.ts';

const DATE = '2027-03-28';

function buildReading(time: string, utcOffsetMinutes: number) {
  return { measuredAt: `${DATE}T${time}:00Z`, utcOffsetMinutes, glucoseMgDl: 100 };
}

test('locates a meal at the readings of its instant when they have another UTC offset', () => {
  const meal = { occurredAt: `${DATE}T12:00:00Z`, utcOffsetMinutes: -5 * 60 };

  expect(locateMeals([meal], [buildReading('11:55', 60)], DATE)).toEqual([{ meal, minutes: 13 * 60 }]);
});

test('locates the meals on each side of a clock change at their wall-clock times', () => {
  const meals = [
    { occurredAt: `${DATE}T00:30:00Z`, utcOffsetMinutes: 0 },
    { occurredAt: `${DATE}T07:00:00Z`, utcOffsetMinutes: 60 },
  ];
  const readings = [buildReading('00:55', 0), buildReading('01:00', 60)];

  expect(locateMeals(meals, readings, DATE)).toMatchObject([{ minutes: 30 }, { minutes: 8 * 60 }]);
});

test('omits a meal of another date', () => {
  const meal = { occurredAt: '2027-03-27T23:59:00Z', utcOffsetMinutes: 0 };

  expect(locateMeals([meal], [buildReading('00:00', 0)], DATE)).toEqual([]);
});
