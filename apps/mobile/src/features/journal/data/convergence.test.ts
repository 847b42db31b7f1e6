import { setImmediate } from 'node:timers/promises';
import { installFakeNetwork } from '@food-journal/test/support/phone/fake-network.ts';
import { createHeadlessPhone } from '@food-journal/test/support/phone/headless-phone.ts';
import { MEAL_PHOTO_PATH } from '@food-journal/test/support/server/test-client.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEntry, createPhotoMeal, deleteEntry, repeatMeal, updateEntry } from './entry-actions.ts';

const DATES = ['2027-01-05', '2027-01-13'];
const RANGE = { from: '2027-01-04', to: '2027-01-17' };

const server = setUpTestServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['create', 'photograph', 'repeat', 'editNote', 'editNote', 'backdate', 'delete', 'deleteAndUndo'],
    ...['read', 'restart', 'reconnect', 'reconnect'],
  ),
  entryIndex: fc.nat(),
  date: fc.constantFrom(...DATES),
  note: fc.stringMatching(/^[a-z]{1,8}$/),
});
const outcomeArbitrary = fc.constantFrom('delivered', 'delivered', 'request_lost', 'response_lost');

function listPhoneEntries(phone) {
  return DATES.flatMap((date) => phone.listEntries(date));
}

/** Performs `step` on the phone, and records in `expected` (meal id to content) what the user then expects. */
async function performStep({ phone, network, expected }, { action, entryIndex, date, note }) {
  const { scope } = phone;
  const time = { occurredAt: `${date}T12:00:00.000Z`, utcOffsetMinutes: 0 };
  const mealId = [...expected.keys()][entryIndex % expected.size];
  const meal = listPhoneEntries(phone).find(({ id }) => id === mealId);

  if (action === 'create') {
    expected.set(await createEntry(scope, { ...time, type: 'meal', note }), {
      localDate: date,
      note,
      hasPhoto: false,
    });
  } else if (action === 'photograph') {
    expected.set(await createPhotoMeal(scope, MEAL_PHOTO_PATH, time), {
      localDate: date,
      note: null,
      hasPhoto: true,
    });
  } else if (action === 'read') {
    void phone.fetchWeek(date);
  } else if (action === 'restart') {
    await phone.restart();
  } else if (action === 'reconnect') {
    scope.outbox.retryNow();
    await setImmediate();
    await network.waitUntilIdle();
  } else if (mealId === undefined) {
    return;
  } else if (action === 'repeat') {
    expected.set(await repeatMeal(scope, meal, time), {
      ...expected.get(mealId),
      localDate: date,
      note: null,
    });
  } else if (action === 'editNote') {
    await updateEntry(scope, meal, { note });
    expected.get(mealId).note = note;
  } else if (action === 'backdate') {
    await updateEntry(scope, meal, time);
    expected.get(mealId).localDate = date;
  } else {
    const undo = await deleteEntry(scope, mealId);
    if (action === 'deleteAndUndo') await undo();
    else expected.delete(mealId);
  }
}

function describeMeals(meals) {
  return new Map(
    meals.map(({ id, localDate, note, photoId, queuedPhoto, syncStatus }) => [
      id,
      { localDate, note, hasPhoto: Boolean(photoId ?? queuedPhoto), ...(syncStatus && { syncStatus }) },
    ]),
  );
}

test('phone and server end equal after random edits, lost messages and restarts', async () => {
  const network = installFakeNetwork(server);
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' }),
    fc.infiniteStream(outcomeArbitrary),
    async (steps, outcomes) => {
      const user = await server.createUser({ smartFeaturesEnabled: false });
      const phone = createHeadlessPhone({ apiUrl: 'http://localhost', clock: server.clock });
      const expected = new Map();
      await phone.signIn(user);
      await Promise.all(DATES.map((date) => phone.fetchWeek(date)));

      network.getOutcome = () => outcomes.next().value;
      for (const step of steps) await performStep({ phone, network, expected }, step);
      network.setOnline(true);
      // A restart also ends each undo window.
      await phone.restart();
      await phone.waitForOutbox();
      await network.waitUntilIdle();

      const phoneMeals = describeMeals(listPhoneEntries(phone));
      phone.scope.close();
      expect({ phone: phoneMeals, server: describeMeals(await user.listEntries(RANGE)) }).toEqual({
        phone: expected,
        server: expected,
      });
    },
  );

  await fc.assert(property, { seed: 20270114, numRuns: 20, endOnFailure: true });
});
