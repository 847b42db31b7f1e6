import { EMPTY_NUTRITION, MINUTE_MS } from '@food-journal/core';
import { FAKE_RECOGNIZED_MEAL } from '@food-journal/fakes/server/meal-recognizer.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test, vi } from 'vitest';
import { recordAttempt } from '../../http/rate-limit.ts';
import { RECOGNITION_LIMIT } from './start-recognition.ts';

const server = setUpTestServer();

/** Replaces the recogniser with a spy that runs `duringCall` while the model call is in progress. */
function spyOnRecognizer(duringCall = async () => {}) {
  return vi.spyOn(server.dependencies.mealRecognizer, 'recognizeMeal').mockImplementation(async () => {
    await duringCall();
    return FAKE_RECOGNIZED_MEAL;
  });
}

async function createPendingMeal(fields = {}) {
  const user = await server.createUser();
  return { user, meal: await user.createPhotoMeal({ ...fields, recognize: true }) };
}

describe('status', () => {
  test('is pending after the upload', async () => {
    const { meal } = await createPendingMeal();

    expect(meal.recognitionStatus).toBe('pending');
  });

  test('is done, with the items and nutrition, after the job', async () => {
    const { user, meal } = await createPendingMeal();

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({
      ...FAKE_RECOGNIZED_MEAL,
      recognitionStatus: 'done',
    });
  });

  test('is done, without items, for a photo without food', async () => {
    const { user, meal } = await createPendingMeal();
    spyOnRecognizer().mockResolvedValue({ ...EMPTY_NUTRITION, items: [] });

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({ items: [], recognitionStatus: 'done' });
  });

  test('is failed, with the photo still stored, when the model fails', async () => {
    const { user, meal } = await createPendingMeal();
    spyOnRecognizer().mockRejectedValue(new Error('Model timeout'));

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({
      photoId: meal.photoId,
      recognitionStatus: 'failed',
    });
  });

  test('is failed 5 minutes after the upload when no worker runs', async () => {
    const { user, meal } = await createPendingMeal();

    server.clock.advanceTime(5 * MINUTE_MS);

    expect((await user.getEntry(meal.id)).recognitionStatus).toBe('failed');
  });
});

describe('a late result', () => {
  test('leaves the items that the user typed meanwhile', async () => {
    const { user, meal } = await createPendingMeal();
    const items = [{ name: 'Trout', portion: '' }];
    spyOnRecognizer(() => user.callEndpoint('updateEntry', { id: meal.id, items }));

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({ items, recognitionStatus: 'done' });
  });

  test('leaves the nutrition that the user typed meanwhile', async () => {
    const { user, meal } = await createPendingMeal();
    spyOnRecognizer(() => user.callEndpoint('updateEntry', { id: meal.id, kcal: 300 }));

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({ kcal: 300, items: FAKE_RECOGNIZED_MEAL.items });
  });

  test('is discarded when Smart Features were disabled meanwhile', async () => {
    const { user, meal } = await createPendingMeal();
    spyOnRecognizer(() => user.callEndpoint('updateProfile', { smartFeaturesEnabled: false }));

    await server.runJobs();

    expect(await user.getEntry(meal.id)).toMatchObject({ items: [], recognitionStatus: 'none' });
  });

  test('does not restore a meal that was deleted meanwhile', async () => {
    const { user, meal } = await createPendingMeal();
    spyOnRecognizer(() => user.callEndpoint('deleteEntry', { id: meal.id }));

    await server.runJobs();

    expect(await user.listEntries()).toEqual([]);
  });
});

describe('the model call', () => {
  test.each([{ smartFeaturesEnabled: false }, { hasAiConsent: false }])(
    'is not made with %o',
    async (profile) => {
      const user = await server.createUser(profile);
      const recognizeMeal = spyOnRecognizer();

      await user.createPhotoMeal({ recognize: true });
      await server.runJobs();

      expect(recognizeMeal).not.toHaveBeenCalled();
    },
  );

  test('is not made when Smart Features are disabled before the job runs', async () => {
    const { user } = await createPendingMeal();
    const recognizeMeal = spyOnRecognizer();

    await user.callEndpoint('updateProfile', { smartFeaturesEnabled: false });
    await server.runJobs();

    expect(recognizeMeal).not.toHaveBeenCalled();
  });

  test('is made once for a repeated upload', async () => {
    const { user, meal } = await createPendingMeal();
    const recognizeMeal = spyOnRecognizer();
    await server.runJobs();

    await user.uploadPhoto(meal.id, { recognize: true });
    await server.runJobs();

    expect(recognizeMeal).toHaveBeenCalledOnce();
  });
});

test('stores the photo unanalysed after 100 recognitions in a day', async () => {
  const user = await server.createUser();
  await Promise.all(
    Array.from({ length: 100 }, () => recordAttempt(server.dependencies, RECOGNITION_LIMIT, user.id)),
  );

  const meal = await user.createPhotoMeal({ recognize: true });

  expect(meal).toMatchObject({ photoUrl: expect.any(String), recognitionStatus: 'none' });
});

describe('Recognise now', () => {
  test('adds the recognised items to those that the user typed earlier', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal({ items: [{ name: 'quinoa', portion: '2 spoons' }] });

    await user.callEndpoint('requestRecognition', { id: meal.id });
    await server.runJobs();

    const { items } = await user.getEntry(meal.id);
    expect(items.map((item) => item.name)).toEqual(['quinoa', 'Herbed salmon', 'Broccoli']);
  });

  test('is refused with Smart Features off', async () => {
    const user = await server.createUser({ smartFeaturesEnabled: false });
    const meal = await user.createPhotoMeal();

    const response = await user.sendRequest('requestRecognition', { id: meal.id });

    expect(response.body.error.code).toBe('smart_features_off');
  });
});
