import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getButton } from '../support/browser/get-button.ts';
import { createTestImage } from '../support/images.ts';
import { expect, pickPhoto, test } from './fixtures.ts';

/** Adds `image` from the library, and returns the server's meal once it has the photo. */
async function addLibraryMeal(page, user, image: Buffer) {
  const imagePath = test.info().outputPath('library-photo');
  await writeFile(imagePath, image);
  await pickPhoto(getButton(page, 'From library'), imagePath);
  await expect.poll(() => user.listEntries()).toMatchObject([{ photoUrl: expect.any(String) }]);
  const [meal] = await user.listEntries();
  return meal;
}

async function downloadPhoto(meal) {
  const response = await fetch(meal.photoUrl);
  return sharp(await response.arrayBuffer());
}

test('stores a 4032 × 3024 photo with orientation 6 upright, at its capture time', async ({
  page,
  openApp,
}) => {
  const user = await openApp({ path: '/quick-add' });
  const image = await createTestImage(
    { DateTimeOriginal: '2027:01:14 12:40:00' },
    { width: 4032, height: 3024, orientation: 6 },
  );

  const meal = await addLibraryMeal(page, user, image);

  expect(meal.occurredAt).toBe('2027-01-14T12:40:00.000Z');
  expect(await (await downloadPhoto(meal)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 960,
    height: 1280,
  });
});
