import { installFakeNetwork } from '@food-journal/test/support/phone/fake-network.ts';
import { createHeadlessPhone } from '@food-journal/test/support/phone/headless-phone.ts';
import { MEAL_PHOTO_PATH } from '@food-journal/test/support/server/test-client.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createPhotoMeal } from '../data/entry-actions.ts';

const NOON = { occurredAt: '2027-01-14T12:00:00.000Z', utcOffsetMinutes: 0 };

const server = setUpTestServer();

async function startOfflinePhone() {
  installFakeNetwork(server).setOnline(false);
  const phone = createHeadlessPhone({ apiUrl: 'http://localhost', clock: server.clock });
  await phone.signIn(await server.createUser());
  onTestFinished(() => phone.scope.close());
  return phone;
}

test('a restart deletes a photo that was imported and never queued', async () => {
  const phone = await startOfflinePhone();
  await phone.photoFiles.importPhoto(MEAL_PHOTO_PATH, 'unreferenced.jpg');

  await phone.restart();

  expect(phone.photoFiles.listFileNames()).toEqual([]);
});

test('a sign-in keeps the queued photo of another account', async () => {
  const phone = await startOfflinePhone();
  await createPhotoMeal(phone.scope, MEAL_PHOTO_PATH, NOON);

  await phone.signIn(await server.createUser());

  expect(phone.photoFiles.listFileNames()).toHaveLength(1);
});

test('a restart keeps every photo while an outbox record is unreadable', async () => {
  const phone = await startOfflinePhone();
  await phone.photoFiles.importPhoto(MEAL_PHOTO_PATH, 'queued.jpg');
  await phone.scope.storage.setItem('outbox/queued', '{"truncated');

  await phone.restart();

  expect(phone.photoFiles.listFileNames()).toEqual(['queued.jpg']);
});
