import { MINUTE_MS } from '@food-journal/core';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';
import { getOwnerAccess } from '../journal/access.ts';
import { readMealResponses } from './read-meal-responses.ts';

const MEAL_TIME = '2027-01-13T00:30:00Z';
const server = setUpTestServer();

/** Stores readings of 90 mg/dL at the start of the baseline window, and of 120 every 30 minutes after the meal. */
async function createUserWithResponse() {
  const user = await server.createUser();
  const meal = await user.createEntry('meal', { occurredAt: MEAL_TIME });
  const readings = [-60, 30, 60, 90, 120, 150, 180].map((minutes) => ({
    externalId: String(minutes),
    measuredAt: new Date(Date.parse(MEAL_TIME) + minutes * MINUTE_MS).toISOString(),
    utcOffsetMinutes: 0,
    glucoseMgDl: minutes < 0 ? 90 : 120,
  }));
  await user.callEndpoint('importGlucoseReadings', { readings });
  return { user, meal };
}

async function readResponse(access, meal, surroundingMeals = []) {
  return (await readMealResponses(server.dependencies.database, access, [meal], surroundingMeals)).get(
    meal.id,
  );
}

test('computes a response whose baseline is on the previous date', async () => {
  const { user, meal } = await createUserWithResponse();

  expect(await readResponse(getOwnerAccess(user.id), meal)).toEqual({
    baselineMgDl: 90,
    peakMgDl: 120,
    minutesToPeak: 30,
    hasOtherMealInWindow: false,
  });
});

test('notes another meal in the response window', async () => {
  const { user, meal } = await createUserWithResponse();
  const laterMeal = await user.createEntry('meal', { occurredAt: '2027-01-13T02:00:00Z' });

  expect(await readResponse(getOwnerAccess(user.id), meal, [laterMeal])).toMatchObject({
    hasOtherMealInWindow: true,
  });
});

test('ignores a reading before the shared range', async () => {
  const { user, meal } = await createUserWithResponse();

  expect(await readResponse({ ...getOwnerAccess(user.id), sharedFrom: '2027-01-13' }, meal)).toBeUndefined();
});

test("ignores another user's readings", async () => {
  await createUserWithResponse();
  const user = await server.createUser();
  const meal = await user.createEntry('meal', { occurredAt: MEAL_TIME });

  expect(await readResponse(getOwnerAccess(user.id), meal)).toBeUndefined();
});
