import { createHash } from 'node:crypto';
import type { MealEntry } from '@food-journal/core';
import { runInTransaction } from '../../../database/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { reserveRecognition, startRecognition } from '../../recognition/start-recognition.ts';
import { findOwnEntry } from '../read-journal.ts';
import { lockMeal, saveEntry } from '../write-entries.ts';
import type { PhotoImages } from './photo-storage.ts';
import { processPhoto } from './process-photo.ts';
import { signMealPhoto } from './signed-urls.ts';

export interface PhotoUpload {
  mealId: string;
  jpeg: Buffer;
  shouldRecognize: boolean;
}

/** Stores or replaces a meal's photo. Repeating an upload changes nothing. */
export async function uploadMealPhoto(
  requestContext: RequestContext,
  { mealId, jpeg, shouldRecognize }: PhotoUpload,
): Promise<MealEntry> {
  const photoId = createHash('sha256').update(jpeg).digest('base64url');
  const images = await processPhoto(jpeg);

  return runInTransaction(requestContext, async (context) => {
    const meal = await lockMeal(context, context.userId, mealId);
    if (meal.photoId === photoId) return meal;

    const mealWithPhoto = await attachPhoto(context, meal, photoId, images);
    const canRecognize = shouldRecognize && (await reserveRecognition(context)) === null;
    return canRecognize ? startRecognition(context, mealWithPhoto) : mealWithPhoto;
  });
}

/** Gives a new meal its own copy of another meal's photo, provided that photo still exists. */
export async function copyMealPhoto(
  context: RequestContext,
  sourceMealId: string,
  mealId: string,
): Promise<MealEntry> {
  const { photoStorage, userId } = context;
  const meal = await lockMeal(context, userId, mealId);
  const source = await findOwnEntry(context, userId, sourceMealId);
  if (source?.type !== 'meal' || source.photoId === null) return meal;

  const full = await photoStorage.readPhoto({ userId, mealId: sourceMealId }, 'full');
  const thumbnail = await photoStorage.readPhoto({ userId, mealId: sourceMealId }, 'thumbnail');
  return full && thumbnail ? attachPhoto(context, meal, source.photoId, { full, thumbnail }) : meal;
}

// The caller holds the meal's lock, so a concurrent delete enqueues its cleanup after the files exist.
async function attachPhoto(
  context: RequestContext,
  meal: MealEntry,
  photoId: string,
  images: PhotoImages,
): Promise<MealEntry> {
  try {
    await context.photoStorage.writePhoto({ userId: context.userId, mealId: meal.id }, images);
  } catch (cause) {
    throw new ApiError('storage_unavailable', 'The photo volume is not writable; retry later', { cause });
  }
  const photo = signMealPhoto(context, context.userId, { id: meal.id, photoId });
  return saveEntry<MealEntry>(context, context.userId, { ...meal, ...photo, recognitionStatus: 'none' });
}
