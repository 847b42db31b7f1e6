import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, MAX_PHOTO_BYTES, MINUTE_MS } from '@food-journal/core';
import { MEAL_JPEG } from '@food-journal/test/support/server/test-client.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { deleteUnreferencedPhotosJob } from './jobs.ts';

const server = setUpTestServer();

const ORANGE = { r: 220, g: 110, b: 40 };
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: ORANGE } });
}

function downloadPhoto(url) {
  return server.createClient().sendRaw({ method: 'GET', url });
}

async function uploadAndDecode(image) {
  const user = await server.createUser();
  const meal = await user.createPhotoMeal({ jpeg: await image.jpeg({ quality: 95 }).toBuffer() });
  return sharp((await downloadPhoto(meal.photoUrl)).body);
}

function listFileNames(user) {
  return readdir(path.join(server.photoDirectory, user.id));
}

describe('upload', () => {
  test('stores a 4032 x 3024 photo with EXIF orientation 6 upright, at 960 x 1280', async () => {
    const photo = await uploadAndDecode(createImage(4032, 3024).withMetadata({ orientation: 6 }));

    expect(await photo.metadata()).toMatchObject({ width: 960, height: 1280 });
  });

  test('removes GPS data', async () => {
    const photo = await uploadAndDecode(createImage().withExif({ IFD3: { GPSLatitude: '39/1 3/1 4/1' } }));

    expect((await photo.metadata()).exif).toBeUndefined();
  });

  test.each(['cmyk', 'p3'])('converts the %s colour space to sRGB', async (profileName) => {
    const photo = await uploadAndDecode(createImage().withIccProfile(profileName));

    const [red, green, blue] = await photo.raw().toBuffer();
    expect(Math.hypot(red - ORANGE.r, green - ORANGE.g, blue - ORANGE.b)).toBeLessThan(12);
  });

  test('makes a thumbnail of 320 px on the short side', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal({ jpeg: await createImage(1280, 960).jpeg().toBuffer() });

    const thumbnail = sharp((await downloadPhoto(meal.thumbnailUrl)).body);

    expect(await thumbnail.metadata()).toMatchObject({ width: 427, height: 320 });
  });

  test.each([
    ['HEIC', () => HEIC_HEADER, 415, 'convert HEIC'],
    ['PNG', () => createImage().png().toBuffer(), 415, 'must be a JPEG'],
    ['a truncated JPEG', () => MEAL_JPEG.subarray(0, MEAL_JPEG.length / 2), 400, 'corrupt or truncated'],
    ['more than 10 MB', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, 'at most 10485760 bytes'],
    [
      'more than 25 megapixels',
      () => createImage(5001, 5000).jpeg().toBuffer(),
      413,
      'at most 25 megapixels',
    ],
  ])('refuses %s and names the cause', async (_title, createBody, statusCode, message) => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal');

    const response = await user.uploadPhoto(meal.id, { jpeg: await createBody() });

    expect(response).toMatchObject({
      statusCode,
      body: { error: { message: expect.stringContaining(message) } },
    });
  });

  test('returns 404 for the meal of another user', async () => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const meal = await owner.createEntry('meal');

    expect((await otherUser.uploadPhoto(meal.id)).statusCode).toBe(404);
  });

  test('returns a retryable error when the photo volume is not writable', async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal');
    await rm(server.photoDirectory, { recursive: true });
    await writeFile(server.photoDirectory, '');

    const response = await user.uploadPhoto(meal.id);

    expect(response).toMatchObject({ statusCode: 503, body: { error: { code: 'storage_unavailable' } } });
  });
});

describe('signed URL', () => {
  test('expires after 15 minutes', async () => {
    const meal = await (await server.createUser()).createPhotoMeal();

    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await downloadPhoto(meal.photoUrl)).statusCode).toBe(404);
  });

  test('changes when the photo is replaced', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal();

    await user.uploadPhoto(meal.id, { jpeg: await createImage().jpeg().toBuffer() });

    expect((await user.getEntry(meal.id)).photoUrl).not.toBe(meal.photoUrl);
  });

  test('is not valid for another meal', async () => {
    const user = await server.createUser();
    const [meal, otherMeal] = [await user.createPhotoMeal(), await user.createPhotoMeal()];

    expect((await downloadPhoto(meal.photoUrl.replace(meal.id, otherMeal.id))).statusCode).toBe(404);
  });

  test('stops working as soon as the meal is deleted', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal();

    await user.callEndpoint('deleteEntry', { id: meal.id });

    expect((await downloadPhoto(meal.photoUrl)).statusCode).toBe(404);
  });
});

describe('a repeated meal', () => {
  test('keeps its photo when the source meal is deleted', async () => {
    const user = await server.createUser();
    const source = await user.createPhotoMeal();
    const copy = await user.createEntry('meal', { photoSourceEntryId: source.id });

    await user.callEndpoint('deleteEntry', { id: source.id });
    await server.runJobs();

    expect((await downloadPhoto(copy.photoUrl)).statusCode).toBe(200);
  });

  test('cannot copy the photo of another user', async () => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const source = await owner.createPhotoMeal();

    const copy = await otherUser.createEntry('meal', { photoSourceEntryId: source.id });

    expect(copy.photoUrl).toBeNull();
  });
});

describe('cleanup', () => {
  test('deletes the files of a deleted meal', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal();

    await user.callEndpoint('deleteEntry', { id: meal.id });
    await server.runJobs();

    expect(await listFileNames(user)).toEqual([]);
  });

  test('the daily job deletes only unreferenced files that are over an hour old', async () => {
    const user = await server.createUser();
    const meal = await user.createPhotoMeal();
    const userDirectory = path.join(server.photoDirectory, user.id);
    const agesMs = { [`${meal.id}.jpg`]: 2 * HOUR_MS, 'old.tmp': 2 * HOUR_MS, 'recent.tmp': 0 };
    for (const [fileName, ageMs] of Object.entries(agesMs)) {
      const modifiedAt = new Date(server.clock.getCurrentTime().getTime() - ageMs);
      await writeFile(path.join(userDirectory, fileName), '');
      await utimes(path.join(userDirectory, fileName), modifiedAt, modifiedAt);
    }

    await deleteUnreferencedPhotosJob.run(server.dependencies);

    expect(await listFileNames(user)).toEqual([`${meal.id}.jpg`, `${meal.id}.thumbnail.jpg`, 'recent.tmp']);
  });
});
