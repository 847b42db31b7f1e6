import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { pressButton } from '@food-journal/test/support/phone/press-button.ts';
import { renderApp } from '@food-journal/test/support/phone/render-app.tsx';
import { createUser } from '@food-journal/test/support/phone/test-api.ts';
import { MEAL_PHOTO_PATH } from '@food-journal/test/support/server/test-client.ts';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

async function addPhotoMeal(optionName = 'Meal photo'): Promise<void> {
  await pressButton('Add entry');
  await pressButton(optionName);
  await screen.findByText('Your meal');
}

/** Returns dependencies whose photo uploads wait until `resumeUploads` is called. */
function createPausedUploads() {
  const dependencies = createTestDependencies();
  const { readPhoto } = dependencies.photoFiles;
  let resumeUploads = () => {};
  const gate = new Promise<void>((resolve) => (resumeUploads = resolve));
  dependencies.photoFiles.readPhoto = (fileName) => gate.then(() => readPhoto(fileName));
  return { dependencies, resumeUploads };
}

test('saves a recognised photo meal with its reflection', async () => {
  const { user } = await renderApp();

  await addPhotoMeal();
  await screen.findByRole('button', { name: /Quinoa/ });
  fireEvent.press(screen.getByRole('radio', { name: 'Hungry' }));
  fireEvent.press(screen.getByRole('radio', { name: '4' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Home' }));
  fireEvent.changeText(screen.getByLabelText('Something else'), 'Ready for a walk');
  await pressButton('Save');

  expect(await screen.findByText('Herbed salmon, quinoa, broccoli')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await user.listEntries()).toMatchObject([
      { reason: 'hungry', tasteRating: 4, location: 'home', feelingAfter: 'Ready for a walk' },
    ]),
  );
});

test('keeps the items that the user typed during recognition', async () => {
  const { dependencies, resumeUploads } = createPausedUploads();
  const { user } = await renderApp({ dependencies, user: await createUser({ showMacros: true }) });
  await addPhotoMeal();

  await pressButton('Add item');
  fireEvent.changeText(screen.getByLabelText('Item'), 'Trout');
  resumeUploads();
  await screen.findByText(/520 kcal/);
  await pressButton('Save');

  await waitFor(async () => expect(await user.listEntries()).toMatchObject([{ items: [{ name: 'Trout' }] }]));
});

test('says that the photo waits for a connection while offline', async () => {
  const { dependencies } = createPausedUploads();
  await renderApp({ dependencies });
  await addPhotoMeal();

  act(() => dependencies.connectivity.setOnline(false));

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  act(() => dependencies.connectivity.setOnline(true));
});

test('says that the photo waits for a connection while the API is unreachable', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Take a photo' });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await addPhotoMeal();

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  fetchSpy.mockRestore();
});

test('"Recognise now" names the items of an unanalysed photo', async () => {
  const user = await createUser();
  const meal = await user.createPhotoMeal();
  await renderApp({ user, path: `/meal?id=${meal.id}` });

  await pressButton('Recognise now');

  expect(await screen.findByRole('button', { name: /Quinoa/ })).toBeOnTheScreen();
});

test('uses the capture time of a library photo as the meal time', async () => {
  const { dependencies } = await renderApp();
  const captureTime = { occurredAt: '2027-01-14T12:40:00.000Z', utcOffsetMinutes: 0 };
  dependencies.photoPicker.result = { status: 'picked', photo: { uri: MEAL_PHOTO_PATH, captureTime } };

  await addPhotoMeal('From library');

  expect(screen.getByText('Today, 12:40')).toBeOnTheScreen();
});

test('releases the picked photo after importing it', async () => {
  const { dependencies } = await renderApp({ path: '/quick-add' });

  await pressButton('From library');

  await waitFor(() =>
    expect(dependencies.photoPicker.releasedPhotos).toMatchObject([{ uri: MEAL_PHOTO_PATH }]),
  );
});

test('opens above Today when Quick Add was dismissed during the import', async () => {
  const { dependencies } = await renderApp();
  const { importPhoto } = dependencies.photoFiles;
  let finishImport = () => {};
  const importGate = new Promise<void>((resolve) => (finishImport = resolve));
  dependencies.photoFiles.importPhoto = (...args) => importGate.then(() => importPhoto(...args));
  await pressButton('Add entry');
  await pressButton('Meal photo');

  act(() => router.back());
  finishImport();
  await screen.findByText('Your meal');

  expect(router.canGoBack()).toBe(true);
});

test('offers the system settings when camera access is denied', async () => {
  const { dependencies } = await renderApp();
  dependencies.photoPicker.result = { status: 'permission_denied' };

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(dependencies.openSystemSettings).toHaveBeenCalled();
});

test('stays open with its edits when the user declines to discard them', async () => {
  const { dependencies } = await renderApp();
  dependencies.dialogs.shouldConfirm = false;
  await pressButton('Add entry');
  await pressButton('Meal without photo');
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Toast');

  await pressButton('Close');

  expect(dependencies.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Toast');
});
