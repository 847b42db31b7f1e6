import { DAY_MS } from '@food-journal/core';
import { startSession } from '@food-journal/server/features/auth/sessions.ts';
import { installFakeNetwork } from '@food-journal/test/support/phone/fake-network.ts';
import { createHeadlessPhone } from '@food-journal/test/support/phone/headless-phone.ts';
import { MEAL_PHOTO_PATH } from '@food-journal/test/support/server/test-client.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAccountStorage } from '../../../storage/account-storage.ts';
import { updateProfile } from '../../account/profile-cache.ts';
import { createEntry, createPhotoMeal, repeatMeal, undoCreateEntry, updateEntry } from './entry-actions.ts';

const TODAY = '2027-01-14';
const NOON = { occurredAt: `${TODAY}T12:00:00.000Z`, utcOffsetMinutes: 0 };
const WATER = { ...NOON, type: 'water', volumeMl: 250 };

const server = setUpTestServer();

async function startPhone(profile) {
  const network = installFakeNetwork(server);
  const user = await server.createUser(profile);
  const phone = createHeadlessPhone({ apiUrl: 'http://localhost', clock: server.clock });
  await phone.signIn(user);
  await Promise.all([phone.fetchProfile(), phone.fetchWeek(TODAY)]);
  onTestFinished(() => phone.scope.close());
  return { network, user, phone };
}

/** Resolves once the server has answered the read. The returned function delivers that response. */
async function startDelayedRead({ network, phone }, localDate) {
  let deliverResponse;
  network.delayResponse = vi.fn().mockReturnValueOnce(new Promise((resolve) => (deliverResponse = resolve)));
  const read = phone.fetchWeek(localDate);
  await vi.waitFor(() => expect(network.delayResponse).toHaveBeenCalled(), { timeout: 30_000 });
  return function finishRead() {
    deliverResponse();
    return read;
  };
}

function listUploadUrls(network) {
  return network.requests.filter((request) => request.method === 'PUT').map((request) => request.url);
}

function hasRejection(mutations) {
  return mutations.some((mutation) => mutation.rejectionCode);
}

describe('offline', () => {
  test('an entry is shown as pending, also after a restart', async () => {
    const { network, phone } = await startPhone();
    network.setOnline(false);

    await createEntry(phone.scope, WATER);
    await phone.restart();

    expect(phone.listEntries(TODAY)).toMatchObject([{ volumeMl: 250, syncStatus: 'pending' }]);
  });

  test('a backdated entry moves to its new week', async () => {
    const { network, phone, user } = await startPhone();
    const water = await user.createEntry('water');
    await phone.fetchWeek(TODAY);
    network.setOnline(false);

    await updateEntry(phone.scope, water, { occurredAt: '2027-01-05T12:00:00.000Z' });

    expect([phone.listEntries('2027-01-05'), phone.listEntries(TODAY)]).toMatchObject([
      [{ id: water.id }],
      [],
    ]);
  });

  test('15 queued photos upload once each after a restart', async () => {
    const { network, phone } = await startPhone();
    network.setOnline(false);
    for (let count = 0; count < 15; count += 1) await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON);
    await phone.restart();

    network.setOnline(true);
    await phone.waitForOutbox();

    expect(phone.listEntries(TODAY).filter((meal) => meal.photoUrl)).toHaveLength(15);
    expect(listUploadUrls(network)).toHaveLength(15);
  });

  test('a repeated meal keeps the photo of a source that is deleted afterwards', async () => {
    const { network, phone, user } = await startPhone();
    const source = await user.createPhotoMeal();
    network.setOnline(false);
    const copyId = await repeatMeal(phone.scope, source, NOON);
    await undoCreateEntry(phone.scope, source.id);

    network.setOnline(true);
    await phone.waitForOutbox();

    expect(await user.listEntries()).toMatchObject([{ id: copyId, photoId: source.photoId }]);
  });
});

describe('recognition of a queued photo', () => {
  test.each([
    { atCapture: true, atUpload: true, expected: 'pending' },
    { atCapture: true, atUpload: false, expected: 'none' },
    { atCapture: false, atUpload: true, expected: 'none' },
  ])(
    'is $expected with Smart Features $atCapture at capture and $atUpload at upload',
    async ({ atCapture, atUpload, expected }) => {
      const { network, phone, user } = await startPhone({ smartFeaturesEnabled: !atCapture });
      network.setOnline(false);
      await updateProfile(phone.scope, { smartFeaturesEnabled: atCapture });
      const mealId = await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON);
      await updateProfile(phone.scope, { smartFeaturesEnabled: atUpload });

      network.setOnline(true);
      await phone.waitForOutbox();

      expect((await user.getEntry(mealId)).recognitionStatus).toBe(expected);
    },
  );
});

describe('after a 401', () => {
  async function queueEntriesAndExpireSession() {
    const { network, phone, user } = await startPhone();
    server.clock.advanceTime(100 * DAY_MS);
    for (let count = 0; count < 3; count += 1) await createEntry(phone.scope, WATER);
    await network.waitUntilIdle();
    return { phone, user };
  }

  test('pending entries upload when the same account signs in', async () => {
    const { phone, user } = await queueEntriesAndExpireSession();
    const signedInUser = server.createClient(await startSession(server.dependencies, user.id));

    await phone.signIn(signedInUser);
    await phone.waitForOutbox();

    expect(await signedInUser.listEntries()).toHaveLength(3);
  });

  test('another account does not get them', async () => {
    const { phone } = await queueEntriesAndExpireSession();
    const otherUser = await server.createUser();

    await phone.signIn(otherUser);
    await phone.waitForOutbox();

    expect([...phone.listEntries(TODAY), ...(await otherUser.listEntries())]).toEqual([]);
  });

  test('the sign-in of another account removes the cache and keeps the pending entries', async () => {
    const { phone, user } = await queueEntriesAndExpireSession();

    await phone.signIn(await server.createUser());

    const keys = await createAccountStorage(phone.storage, user.id).getAllKeys();
    expect(keys.map((key) => key.split('/')[0])).toEqual(['outbox', 'outbox', 'outbox']);
  });
});

test('a create whose response is lost gives one entry', async () => {
  const { network, phone, user } = await startPhone();
  network.getOutcome = vi.fn().mockReturnValueOnce('response_lost').mockReturnValue('delivered');

  await createEntry(phone.scope, WATER);
  await phone.waitForOutbox();

  expect(await user.listEntries()).toHaveLength(1);
});

test('an older read does not overwrite the response to a write', async () => {
  const { network, phone } = await startPhone();
  const finishRead = await startDelayedRead({ network, phone }, TODAY);
  await createEntry(phone.scope, WATER);
  await phone.waitForOutbox();

  await finishRead();

  expect(phone.listEntries(TODAY)).toHaveLength(1);
});

test('a write does not cancel the read of another week', async () => {
  const { network, user, phone } = await startPhone();
  await user.createEntry('mood', { occurredAt: '2026-12-01T12:00:00.000Z' });
  const finishRead = await startDelayedRead({ network, phone }, '2026-12-01');
  await createEntry(phone.scope, WATER);
  await phone.waitForOutbox();

  await finishRead();

  expect(phone.listEntries('2026-12-01')).toHaveLength(1);
});

describe('a rejected create', () => {
  async function createFutureMeal() {
    const { phone, user } = await startPhone();
    await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, { ...NOON, occurredAt: `${TODAY}T23:00:00.000Z` });
    await phone.waitForOutbox(hasRejection);
    return { phone, user, meal: phone.listEntries(TODAY)[0] };
  }

  test('stays visible with its reason', async () => {
    const { meal } = await createFutureMeal();

    expect(meal).toMatchObject({ syncStatus: 'rejected', rejectionCode: 'entry_in_future' });
  });

  test('is sent with its photo once the user corrects it', async () => {
    const { phone, user, meal } = await createFutureMeal();

    await updateEntry(phone.scope, meal, NOON);
    await phone.waitForOutbox();

    expect(await user.listEntries()).toMatchObject([{ ...NOON, photoId: expect.any(String) }]);
  });

  test('leaves no photo file once the user deletes it', async () => {
    const { phone, meal } = await createFutureMeal();

    await undoCreateEntry(phone.scope, meal.id);
    await phone.waitForOutbox();

    expect(phone.photoFiles.listFileNames()).toEqual([]);
  });
});

test('a rejected update does not revert a later update of the same field', async () => {
  const { network, phone, user } = await startPhone();
  const water = await user.createEntry('water');
  network.setOnline(false);
  await updateEntry(phone.scope, water, { occurredAt: `${TODAY}T23:00:00.000Z`, volumeMl: 300 });
  await updateEntry(phone.scope, water, { volumeMl: 400 });

  network.setOnline(true);
  await phone.waitForOutbox((mutations) => mutations.every((mutation) => mutation.rejectionCode));

  expect(phone.listEntries(TODAY)).toMatchObject([{ volumeMl: 400, syncStatus: 'rejected' }]);
});

test('an entry that another device moved to a different week is found at its latest revision', async () => {
  const { phone, user } = await startPhone();
  const { id } = await user.createEntry('water');
  await phone.fetchWeek(TODAY);
  await user.callEndpoint('updateEntry', { id, occurredAt: '2027-01-05T12:00:00.000Z' });

  await phone.fetchWeek('2027-01-05');

  expect(phone.scope.journalCache.findEntry(id).localDate).toBe('2027-01-05');
});

test('an older read of the week to which another device moved an entry does not undo its deletion', async () => {
  const { network, phone, user } = await startPhone();
  const { id } = await user.createEntry('water');
  await phone.fetchWeek(TODAY);
  await user.callEndpoint('updateEntry', { id, occurredAt: '2027-01-05T12:00:00.000Z' });
  const finishRead = await startDelayedRead({ network, phone }, '2027-01-05');
  await undoCreateEntry(phone.scope, id);
  await phone.waitForOutbox();

  await finishRead();

  expect(phone.listEntries('2027-01-05')).toEqual([]);
});

test('a photo meal that cannot be stored leaves no photo file', async () => {
  const { phone } = await startPhone();
  vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON)).rejects.toThrow('Disk full');

  expect(phone.photoFiles.listFileNames()).toEqual([]);
});

test('erasing an account removes its keys when a photo file cannot be deleted', async () => {
  const { network, phone } = await startPhone();
  network.setOnline(false);
  await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON);
  vi.spyOn(phone.photoFiles, 'deletePhoto').mockRejectedValue(new Error('I/O error'));

  await expect(phone.scope.eraseData()).rejects.toThrow('I/O error');

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('erasing an account leaves nothing on the phone', async () => {
  const { network, phone } = await startPhone();
  network.setOnline(false);
  await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON);

  await phone.scope.eraseData();

  expect([...(await phone.storage.getAllKeys()), ...phone.photoFiles.listFileNames()]).toEqual([]);
});
